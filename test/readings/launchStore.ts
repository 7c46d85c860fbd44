import { createAppStore } from '../../src/app/store';
import { selectNotice } from '../../src/features/persistence/persistenceSlice';
import { startPersistence } from '../../src/features/persistence/startPersistence';
import { selectAllReadings } from '../../src/features/readings/readingsSlice';
import { FakeFileStore, type FakeDisk } from '../standIns/fakeFileStore';
import { createFakeServices } from '../standIns/fakeServices';

type Faults = Partial<Pick<FakeFileStore, 'isDiskFull' | 'isUnreadable' | 'stepLimit'>>;

/** Runs pending promises. Requires Jest's fake timers. */
export async function waitForSync(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts one instance of the app's store on `disk`, without waiting for it to load. */
export function startStore(disk: FakeDisk, faults: Faults = {}) {
  const fileStore = Object.assign(new FakeFileStore(disk), faults);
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

export async function launchStore(disk: FakeDisk, faults?: Faults) {
  const app = startStore(disk, faults);
  await waitForSync();
  return app;
}

export type LaunchedStore = ReturnType<typeof startStore>;
