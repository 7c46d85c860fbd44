import { createReading, formatReadingsFile } from '../../../test/readings/createReadings';
import {
  launchStore,
  startStore,
  waitForSync,
  type LaunchedStore,
} from '../../../test/readings/launchStore';
import { FakeDisk } from '../../../test/standIns/fakeFileStore';
import { readingDeleted, readingSaved } from '../readings/readingsSlice';
import { noticeDismissed, selectIsLoaded } from './persistenceSlice';

const added = createReading(0, { label: 'Added' });
const storedText = formatReadingsFile([createReading(1, { label: 'Stored' })]);

let disk: FakeDisk;

beforeEach(() => {
  jest.useFakeTimers();
  disk = new FakeDisk({ 'readings.json': storedText });
});

async function getLabelsAfterRestart(): Promise<string[]> {
  return (await launchStore(disk)).getLabels();
}

test('a launch without changes writes nothing', async () => {
  const app = await launchStore(disk);
  app.device.setForeground(false);
  await waitForSync();
  expect(app.fileStore.stepCount).toBe(0);
});

test('a save keeps the previous file', async () => {
  const app = await launchStore(disk);
  app.dispatch(readingSaved(added));
  await waitForSync();
  expect(disk.files.get('readings.previous.json')).toBe(storedText);
});

test('a reading saved before loading ends joins the stored ones', async () => {
  startStore(disk).dispatch(readingSaved(added));
  await waitForSync();
  expect(await getLabelsAfterRestart()).toEqual(['Added', 'Stored']);
});

test('a burst of changes is written once', async () => {
  const app = await launchStore(disk);
  const writeText = jest.spyOn(app.fileStore, 'writeText');
  for (let index = 2; index < 20; index += 1) app.dispatch(readingSaved(createReading(index)));
  await waitForSync();
  expect(writeText).toHaveBeenCalledTimes(1);
});

describe('after a failed read', () => {
  let app: LaunchedStore;

  beforeEach(async () => {
    app = await launchStore(disk, { isUnreadable: true });
    app.dispatch(readingSaved(added));
    await waitForSync();
  });

  test('the list counts as not loaded, with a notice', () => {
    expect(selectIsLoaded(app.getState(), 'readings')).toBe(false);
    expect(app.getReadingsNotice()).toBe('readFailed');
  });

  test('nothing is written', () => {
    expect(app.fileStore.stepCount).toBe(0);
  });

  test('a retry merges the stored readings with those saved meanwhile', async () => {
    app.fileStore.isUnreadable = false;
    await jest.advanceTimersByTimeAsync(15_000);
    expect(app.getLabels()).toEqual(['Added', 'Stored']);
    expect(await getLabelsAfterRestart()).toEqual(['Added', 'Stored']);
  });
});

describe('after a write to a full disk', () => {
  let app: LaunchedStore;

  beforeEach(async () => {
    app = await launchStore(disk, { isDiskFull: true });
    app.dispatch(readingSaved(added));
    await waitForSync();
  });

  test('the reading stays in memory, with a notice', () => {
    expect(app.getLabels()).toEqual(['Added', 'Stored']);
    expect(app.getReadingsNotice()).toBe('writeFailed');
  });

  test('the stored file is intact', () => {
    expect(disk.files.get('readings.json')).toBe(storedText);
  });

  test('a screen reader is told once, not at each retry', async () => {
    await jest.advanceTimersByTimeAsync(60_000);
    expect(app.device.announcements).toEqual([expect.stringContaining('storage')]);
  });

  test('a retry saves the reading and removes the notice', async () => {
    await jest.advanceTimersByTimeAsync(120_000);
    app.fileStore.isDiskFull = false;
    await jest.advanceTimersByTimeAsync(15_000);
    expect(app.getReadingsNotice()).toBeNull();
    expect(await getLabelsAfterRestart()).toEqual(['Added', 'Stored']);
  });

  test('going to the background retries at once', async () => {
    app.fileStore.isDiskFull = false;
    app.device.setForeground(false);
    await waitForSync();
    expect(await getLabelsAfterRestart()).toEqual(['Added', 'Stored']);
  });

  test('a dismissed notice returns with the next saved reading, not with a retry', async () => {
    app.dispatch(noticeDismissed({ fileName: 'readings' }));
    await jest.advanceTimersByTimeAsync(15_000);
    expect(app.getReadingsNotice()).toBeNull();
    app.dispatch(readingSaved(createReading(2)));
    expect(app.getReadingsNotice()).toBe('writeFailed');
  });
});

test('a reading deleted after its save failed at the last move stays deleted', async () => {
  const app = await launchStore(disk, { stepLimit: 6 });
  app.dispatch(readingSaved(added));
  await waitForSync();
  expect([...disk.files.keys()].sort()).toEqual(['readings.previous.json', 'readings.tmp']);
  Object.assign(app.fileStore, { isKilled: false, stepLimit: Infinity });
  app.dispatch(readingDeleted(added.id));
  await waitForSync();
  expect(await getLabelsAfterRestart()).toEqual(['Stored']);
});
