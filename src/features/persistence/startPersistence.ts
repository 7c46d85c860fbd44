import type { AppStore } from '../../app/store';
import type { Services } from '../../services/services';
import { FileSynchronizer } from './fileSynchronizer';
import { preferencesFile } from './preferencesFile';
import { readingsFile } from './readingsFile';

/** Loads both files into `store` and saves its changes. Returns the function that stops. */
export function startPersistence(store: AppStore, services: Services): () => void {
  const stopPreferences = new FileSynchronizer(store, services, preferencesFile).start();
  const stopReadings = new FileSynchronizer(store, services, readingsFile).start();
  return () => {
    stopPreferences();
    stopReadings();
  };
}
