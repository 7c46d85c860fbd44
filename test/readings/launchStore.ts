import { createAppStore } from '../../src/app/store';
import { selectNotice } from '../../src/features/persistence/persistenceSlice';
import { startPersistence } from '../../src/features/persistence/startPersistence';
import { selectAllReadings } from '../../src/features/readings/readingsSlice';
import { FakeFileStore, type FakeDisk } from '../standIns/fakeFileStore';
import { createFakeServices } from '../standIns/fakeServices';

type FileStoreOptions = Partial<
  Pick<FakeFileStore, 'isDiskFull' | 'isUnreadable' | 'stepLimit' | 'journalStore'>
>;

/** Runs pending promises. Requires Jest's fake timers. */
export async function waitForSync(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts one instance of the app's store on `disk`, without waiting for it to load. */
export function startStore(disk: FakeDisk, options: FileStoreOptions = {}) {
  const fileStore = Object.assign(new FakeFileStore(disk), options);
  const services = { ...createFakeServices(), fileStore };
  const store = createAppStore(services);
  const stopPersistence = startPersistence(store, services);
  return {
    ...services,
    ...store,
    stopPersistence,
    getLabels: () => selectAllReadings(store.getState()).map(({ label }) => label),
    getReadingsNotice: () => selectNotice(store.getState(), 'readings'),
  };
}

export async function launchStore(disk: FakeDisk, options?: FileStoreOptions) {
  const app = startStore(disk, options);
  await waitForSync();
  return app;
}

export type LaunchedStore = ReturnType<typeof startStore>;
