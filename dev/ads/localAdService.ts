import type * as Localization from 'expo-localization';
import type * as Network from 'expo-network';
import { err, ok, okAsync, ResultAsync } from 'neverthrow';
import type { AdService } from '../../src/services/adService';
import { isConsentRegion } from './consentRegions';
import { getHouseBanner } from './houseBanners';

interface LocalAdServiceDependencies {
  localization: Pick<typeof Localization, 'getLocales'>;
  /** Both functions read the system's own connection state and send no request. */
  network: Pick<typeof Network, 'getNetworkStateAsync' | 'addNetworkStateListener'>;
  showConsentForm: AdService['showConsentForm'];
}

export function createLocalAdService({
  localization,
  network,
  showConsentForm,
}: LocalAdServiceDependencies): AdService {
  return {
    getConsentStatus(storedChoice) {
      const [{ regionCode }] = localization.getLocales();
      // A stored choice stays in force, and can be withdrawn, in any region.
      if (storedChoice) return okAsync('obtained');
      return okAsync(isConsentRegion(regionCode) ? 'required' : 'notRequired');
    },
    showConsentForm,
    loadBanner: (request) =>
      ResultAsync.fromPromise(network.getNetworkStateAsync(), () => 'unavailable' as const).andThen(
        ({ isConnected }) =>
          isConnected ? ok(getHouseBanner(request, new Date())) : err('offline' as const),
      ),
    subscribeToConnectivity(listener) {
      const subscription = network.addNetworkStateListener(({ isConnected = false }) =>
        listener(isConnected),
      );
      return () => subscription.remove();
    },
  };
}
