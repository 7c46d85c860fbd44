import type * as KeepAwake from 'expo-keep-awake';
import type { Device } from '../../src/services/device';

type KeepAwakeLibrary = Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>;

const KEEP_AWAKE_TAG = 'audio';

export function createKeepAwakeSetter(library: KeepAwakeLibrary): Device['setKeepAwake'] {
  // Calls are queued: deactivating before an activation has resolved would leave the lock held.
  let queue = Promise.resolve();
  return (isEnabled) => {
    const applyState = isEnabled ? library.activateKeepAwakeAsync : library.deactivateKeepAwake;
    // The system may refuse the lock, as in battery saver mode; the screen then sleeps as usual.
    queue = queue.then(() => applyState(KEEP_AWAKE_TAG)).catch(() => undefined);
  };
}
