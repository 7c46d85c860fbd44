import { err, errAsync, ok, okAsync, ResultAsync, type Result } from 'neverthrow';
import type {
  AdService,
  Banner,
  BannerError,
  BannerRequest,
  ConsentChoice,
  ConsentFormError,
  ConsentStatus,
} from '../../src/services/adService';

const FAKE_BANNER: Banner = {
  headline: 'Test banner',
  body: 'Supplied by the stand-in',
  destination: 'Settings',
};

/** An AdService whose answers the test sets. `noAnswer` leaves the call pending. */
export class FakeAdService implements AdService {
  consentStatus: ConsentStatus | 'error' | 'noAnswer' = 'notRequired';
  bannerResult: 'success' | 'error' | 'noAnswer' = 'error';
  consentFormCount = 0;
  readonly bannerRequests: BannerRequest[] = [];
  private resolveConsentForm?: (result: Result<ConsentChoice, ConsentFormError>) => void;
  private readonly pendingBanners: ((result: Result<Banner, BannerError>) => void)[] = [];
  private readonly connectivityListeners = new Set<(isConnected: boolean) => void>();

  getConsentStatus(): ReturnType<AdService['getConsentStatus']> {
    if (this.consentStatus === 'noAnswer') return new ResultAsync(new Promise(() => {}));
    return this.consentStatus === 'error' ? errAsync('unavailable') : okAsync(this.consentStatus);
  }

  showConsentForm(): ReturnType<AdService['showConsentForm']> {
    this.consentFormCount += 1;
    return new ResultAsync(new Promise((resolve) => (this.resolveConsentForm = resolve)));
  }

  loadBanner(request: BannerRequest) {
    this.bannerRequests.push(request);
    const result = new ResultAsync<Banner, BannerError>(
      new Promise((resolve) => this.pendingBanners.push(resolve)),
    );
    if (this.bannerResult !== 'noAnswer') this.answerBannerRequests(this.bannerResult);
    return result;
  }

  subscribeToConnectivity(listener: (isConnected: boolean) => void) {
    this.connectivityListeners.add(listener);
    return () => void this.connectivityListeners.delete(listener);
  }

  answerConsentForm(answer: ConsentChoice | ConsentFormError) {
    const isChoice = answer === 'accepted' || answer === 'rejected';
    this.resolveConsentForm!(isChoice ? ok(answer) : err(answer));
  }

  answerBannerRequests(answer: 'success' | 'error') {
    const result = answer === 'success' ? ok(FAKE_BANNER) : err('unavailable' as const);
    for (const resolve of this.pendingBanners.splice(0)) resolve(result);
  }

  setConnected(isConnected: boolean) {
    for (const listener of this.connectivityListeners) listener(isConnected);
  }
}
