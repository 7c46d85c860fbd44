import type { RootState } from '../../app/rootReducer';
import type { AppThunk } from '../../app/storeTypes';
import type { AdService } from '../../services/adService';
import {
  consentChosen,
  consentStatusReceived,
  selectConsentChoice,
  selectConsentStatus,
} from '../settings/settingsSlice';

export function selectDoesConsentApply(state: RootState): boolean {
  const status = selectConsentStatus(state);
  return status === 'required' || status === 'obtained';
}

export function selectIsConsentResolved(state: RootState): boolean {
  const status = selectConsentStatus(state);
  return status === 'obtained' || status === 'notRequired';
}

/** Shows the consent form and stores the answer. A dismissed form changes nothing. */
export function requestConsent(
  signal?: AbortSignal,
): AppThunk<ReturnType<AdService['showConsentForm']>> {
  return (dispatch, getState, { adService }) =>
    adService
      .showConsentForm(selectConsentChoice(getState()), signal)
      .andTee((choice) => dispatch(consentChosen(choice)));
}

/** Replaces the stored status with the current one, then asks the user where that is required. */
export function checkConsent(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adService }) => {
    const storedChoice = selectConsentChoice(getState());
    const status = await adService.getConsentStatus(storedChoice).unwrapOr('unknown' as const);
    dispatch(consentStatusReceived(status));
    if (status === 'required') await dispatch(requestConsent());
  };
}
