import type { ResultAsync } from 'neverthrow';

export const CONSENT_STATUSES = ['unknown', 'required', 'obtained', 'notRequired'] as const;
export const CONSENT_CHOICES = ['accepted', 'rejected'] as const;

/** `obtained` means that the user has answered, with either choice. */
export type ConsentStatus = (typeof CONSENT_STATUSES)[number];
export type ConsentChoice = (typeof CONSENT_CHOICES)[number];

export type ConsentFormError = 'dismissed' | 'unavailable';
export type BannerError = 'offline' | 'unavailable';

export type BannerTab = 'Live' | 'Tap' | 'Metronome';

export interface BannerRequest {
  /** The open tab, or null unless the user has accepted ads that match it. */
  tab: BannerTab | null;
}

export interface Banner {
  headline: string;
  body: string;
  /** The screen that a press opens. */
  destination: BannerTab | 'Saved' | 'Settings';
}

/** The app stores the consent choice in its preferences and passes it to each consent call. */
export interface AdService {
  getConsentStatus(storedChoice: ConsentChoice | null): ResultAsync<ConsentStatus, 'unavailable'>;
  /** Settles when the form closes. Aborting `signal` dismisses it. */
  showConsentForm(
    storedChoice: ConsentChoice | null,
    signal?: AbortSignal,
  ): ResultAsync<ConsentChoice, ConsentFormError>;
  /** Called only while the status is `obtained` or `notRequired`. */
  loadBanner(request: BannerRequest): ResultAsync<Banner, BannerError>;
  /** Reports when the device goes offline or online. Returns the function that unsubscribes. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
}
