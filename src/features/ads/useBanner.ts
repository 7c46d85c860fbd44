import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import type { Banner, BannerTab } from '../../services/adService';
import { useServices } from '../../services/ServicesContext';
import { selectConsentChoice } from '../settings/settingsSlice';
import { checkConsent, selectIsConsentResolved } from './consent';

const BANNER_TIMEOUT_MS = 5000;

/** The stored status counts only after this launch's check: the region may have changed. */
function useIsConsentResolved(): boolean {
  const dispatch = useAppDispatch();
  const [isChecked, setIsChecked] = useState(false);
  useEffect(() => {
    void dispatch(checkConsent()).then(() => setIsChecked(true));
  }, [dispatch]);
  return useAppSelector(selectIsConsentResolved) && isChecked;
}

/** The banner to show, or null: before consent, after an error or a timeout, and offline. */
export function useBanner(openTab: BannerTab): Banner | null {
  const { adService } = useServices();
  const isConsentResolved = useIsConsentResolved();
  const tab = useAppSelector(selectConsentChoice) === 'accepted' ? openTab : null;
  const [banner, setBanner] = useState<Banner | null>(null);
  // Undefined until the first change, so that going online after an offline launch is a change too.
  const [isConnected, setIsConnected] = useState<boolean>();
  const isEnabled = isConsentResolved && isConnected !== false;

  useEffect(() => adService.subscribeToConnectivity(setIsConnected), [adService]);

  useEffect(() => {
    if (!isEnabled) return;
    let isPending = true;
    const timeout = setTimeout(() => settleRequest(null), BANNER_TIMEOUT_MS);

    function cancelRequest() {
      isPending = false;
      clearTimeout(timeout);
    }

    function settleRequest(loadedBanner: Banner | null) {
      if (isPending) setBanner(loadedBanner);
      cancelRequest();
    }

    void adService.loadBanner({ tab }).unwrapOr(null).then(settleRequest);
    return cancelRequest;
  }, [adService, isEnabled, isConnected, tab]);

  if (banner && !isEnabled) setBanner(null);
  return banner;
}
