import type { Device } from '../../src/services/device';

export const subscribeToKeyActivity: Device['subscribeToKeyActivity'] = (listener) => {
  const abortController = new AbortController();
  // Capturing at the window precedes every handler that stops propagation.
  const options = { signal: abortController.signal, capture: true };
  for (const eventName of ['keydown', 'keyup', 'blur']) {
    window.addEventListener(eventName, () => listener(eventName === 'keydown'), options);
  }
  return () => abortController.abort();
};
