import {
  createReading,
  createReadings,
  formatReadingsFile,
} from '../../../test/readings/createReadings';
import { launchStore, waitForSync } from '../../../test/readings/launchStore';
import { FakeDisk } from '../../../test/standIns/fakeFileStore';
import { readingSaved } from '../readings/readingsSlice';

const previousText = formatReadingsFile(createReadings(['Previous']));

beforeEach(() => jest.useFakeTimers());

describe.each([
  ['empty', ''],
  ['truncated', '{"version":1,"readings":[{"id":"a'],
  ['zero-filled', '\0'.repeat(64)],
  ['null', 'null'],
  ['unversioned', '{"readings":[]}'],
  ['wholly invalid', formatReadingsFile([{ bpm: 120 }])],
])('a readings file that is %s', (_name, damagedText) => {
  test('is replaced by the previous file, with a notice', async () => {
    const app = await launchStore(
      new FakeDisk({ 'readings.json': damagedText, 'readings.previous.json': previousText }),
    );
    expect(app.getLabels()).toEqual(['Previous']);
    expect(app.getReadingsNotice()).toBe('restored');
  });

  test('is quarantined, with a notice, when there is no previous file', async () => {
    const disk = new FakeDisk({ 'readings.json': damagedText });
    const app = await launchStore(disk);
    expect(Object.fromEntries(disk.files)).toEqual({ 'readings.damaged-1.json': damagedText });
    expect(app.getReadingsNotice()).toBe('reset');
  });
});

test.each([
  ['a BPM out of range', createReading(5, { bpm: 999 })],
  ['an invalid date', createReading(5, { createdAt: 'yesterday' })],
  ['a repeated id', createReading(0, { label: 'First' })],
  ['null', null],
])('the valid readings load beside an entry with %s', async (_name, invalidEntry) => {
  const [first, second] = createReadings(['First', 'Second']);
  const app = await launchStore(
    new FakeDisk({ 'readings.json': formatReadingsFile([first, invalidEntry, second]) }),
  );
  expect(app.getLabels()).toEqual(['First', 'Second']);
  expect(app.getReadingsNotice()).toBe('salvaged');
});

test('no quarantined file replaces another', async () => {
  const disk = new FakeDisk({
    'readings.json': 'third',
    'readings.previous.json': 'second',
    'readings.damaged-1.json': 'first',
  });
  await launchStore(disk);
  expect([...disk.files.values()].sort()).toEqual(['first', 'second', 'third']);
});

test('the notice does not return at the next launch', async () => {
  const disk = new FakeDisk({ 'readings.json': '', 'readings.previous.json': previousText });
  await launchStore(disk);
  expect((await launchStore(disk)).getReadingsNotice()).toBeNull();
});

test('damage while the app runs is repaired from memory', async () => {
  const [third, second, first] = createReadings(['Third', 'Second', 'First']);
  const disk = new FakeDisk({ 'readings.json': formatReadingsFile([first]) });
  const app = await launchStore(disk);
  app.dispatch(readingSaved(second));
  await waitForSync();
  disk.files.set('readings.json', '');
  app.dispatch(readingSaved(third));
  await waitForSync();
  expect((await launchStore(disk)).getLabels()).toEqual(['Third', 'Second', 'First']);
});

test.each(['readings.json', 'readings.tmp', 'readings.previous.json'])(
  '%s from a newer version is left untouched, with a notice',
  async (name) => {
    const files = { [name]: '{"version":2,"setLists":[]}' };
    const disk = new FakeDisk(files);
    const app = await launchStore(disk);
    app.dispatch(readingSaved(createReading(0)));
    await jest.advanceTimersByTimeAsync(60_000);
    expect(Object.fromEntries(disk.files)).toEqual(files);
    expect(app.getReadingsNotice()).toBe('newerVersion');
  },
);
