import { err, ok, ResultAsync } from 'neverthrow';
import type { AdService, ConsentChoice } from '../../src/services/adService';

export interface ConsentFormRequest {
  storedChoice: ConsentChoice | null;
  onChoose: (choice: ConsentChoice) => void;
  onDismiss: () => void;
}

/** Connects `AdService.showConsentForm` to the view that draws the form. */
export function createConsentFormStore() {
  const listeners = new Set<() => void>();
  let openRequest: ConsentFormRequest | null = null;

  function setOpenRequest(request: ConsentFormRequest | null) {
    openRequest = request;
    for (const listener of listeners) listener();
  }

  const showForm: AdService['showConsentForm'] = (storedChoice, signal) => {
    const answer = new Promise<ConsentChoice | null>((resolve) => {
      const onDismiss = () => resolve(null);
      signal?.addEventListener('abort', onDismiss);
      setOpenRequest({ storedChoice, onChoose: resolve, onDismiss });
    });
    return ResultAsync.fromSafePromise(answer)
      .andTee(() => setOpenRequest(null))
      .andThen((choice) => (choice ? ok(choice) : err('dismissed' as const)));
  };

  return {
    showForm,
    getOpenRequest: () => openRequest,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type ConsentFormStore = ReturnType<typeof createConsentFormStore>;
