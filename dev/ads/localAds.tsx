import * as Localization from 'expo-localization';
import * as Network from 'expo-network';
import { useSyncExternalStore } from 'react';
import { createConsentFormStore, type ConsentFormStore } from './consentFormStore';
import { ConsentScreen } from './ConsentScreen';
import { createLocalAdService } from './localAdService';

function ConsentFormHost({ store }: { store: ConsentFormStore }) {
  const request = useSyncExternalStore(store.subscribe, store.getOpenRequest);
  return request && <ConsentScreen {...request} />;
}

/** An entry point hands `adService` in as a service, and `consentForm` as a child of the app. */
export function createLocalAds() {
  const store = createConsentFormStore();
  return {
    adService: createLocalAdService({
      localization: Localization,
      network: Network,
      showConsentForm: store.showForm,
    }),
    consentForm: <ConsentFormHost store={store} />,
  };
}
