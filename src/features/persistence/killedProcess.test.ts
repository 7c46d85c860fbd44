import { createReading, formatReadingsFile } from '../../../test/readings/createReadings';
import { launchStore, waitForSync, type LaunchedStore } from '../../../test/readings/launchStore';
import { FakeDisk } from '../../../test/standIns/fakeFileStore';
import { readingSaved } from '../readings/readingsSlice';
import { selectSkinId, skinChosen } from '../settings/settingsSlice';

const added = createReading(0, { label: 'Added' });
const recent = createReading(1, { label: 'Recent' });
const oldest = createReading(2, { label: 'Oldest' });
const mainText = formatReadingsFile([recent, oldest]);
const previousText = formatReadingsFile([oldest]);
const truncatedText = mainText.slice(0, 90);
const partlyValidText = formatReadingsFile([recent, { bpm: 'fast' }, oldest]);

const SCENARIOS: { name: string; files: Record<string, string>; labels: string[] }[] = [
  { name: 'no file', files: {}, labels: [] },
  { name: 'one file', files: { 'readings.json': mainText }, labels: ['Recent', 'Oldest'] },
  {
    name: 'a file and its predecessor',
    files: { 'readings.json': mainText, 'readings.previous.json': previousText },
    labels: ['Recent', 'Oldest'],
  },
  {
    name: 'only a temporary file',
    files: { 'readings.tmp': mainText },
    labels: ['Recent', 'Oldest'],
  },
  {
    name: 'a truncated file',
    files: { 'readings.json': truncatedText, 'readings.previous.json': previousText },
    labels: ['Oldest'],
  },
  {
    name: 'a partly valid file',
    files: { 'readings.json': partlyValidText, 'readings.previous.json': previousText },
    labels: ['Recent', 'Oldest'],
  },
];

beforeEach(() => jest.useFakeTimers());

function copyDisk(disk: FakeDisk): FakeDisk {
  return new FakeDisk(Object.fromEntries(disk.files));
}

/** The disk after a kill at each step of a launch with `changeState`; the last run is complete. */
async function killAtEachStep(initialDisk: FakeDisk, changeState: (app: LaunchedStore) => unknown) {
  const disks: FakeDisk[] = [];
  for (let stepLimit = 0; ; stepLimit += 1) {
    const disk = copyDisk(initialDisk);
    const app = await launchStore(disk, { stepLimit });
    changeState(app);
    await waitForSync();
    app.stopPersistence();
    disks.push(disk);
    if (!app.fileStore.isKilled) return disks;
  }
}

const saveAddedReading = (app: LaunchedStore) => app.dispatch(readingSaved(added));

describe.each(SCENARIOS)('starting from $name', ({ files, labels }) => {
  test('a kill at any step of loading and saving leaves the old list or the new', async () => {
    const outcomes = new Set<string>();
    for (const disk of await killAtEachStep(new FakeDisk(files), saveAddedReading)) {
      outcomes.add((await launchStore(disk)).getLabels().join());
    }
    expect([...outcomes]).toEqual([labels.join(), ['Added', ...labels].join()]);
  });

  test('a second kill, during the recovery or the next save, loses nothing more', async () => {
    const latest = createReading(3, { label: 'Latest', createdAt: '2026-04-01T00:00:00.000Z' });
    const saveLatestReading = (app: LaunchedStore) => app.dispatch(readingSaved(latest));
    for (const firstDisk of await killAtEachStep(new FakeDisk(files), saveAddedReading)) {
      const recoveredLabels = (await launchStore(copyDisk(firstDisk))).getLabels();
      for (const disk of await killAtEachStep(firstDisk, saveLatestReading)) {
        const finalLabels = (await launchStore(disk)).getLabels();
        expect([recoveredLabels, ['Latest', ...recoveredLabels]]).toContainEqual(finalLabels);
      }
    }
  });
});

test.each([
  ['truncated', truncatedText],
  ['partly valid', partlyValidText],
])('a %s file survives a kill at any step', async (_name, damagedText) => {
  const files = { 'readings.json': damagedText, 'readings.previous.json': previousText };
  for (const disk of await killAtEachStep(new FakeDisk(files), saveAddedReading)) {
    await launchStore(disk);
    expect([...disk.files.values()]).toContain(damagedText);
  }
});

test('an interrupted save is not reported as damage', async () => {
  const files = { 'readings.json': mainText, 'readings.previous.json': previousText };
  for (const disk of await killAtEachStep(new FakeDisk(files), saveAddedReading)) {
    expect((await launchStore(disk)).getReadingsNotice()).toBeNull();
  }
});

test('a kill at any step of saving preferences leaves the old skin or the new', async () => {
  const files = { 'preferences.json': '{"version":1,"settings":{"skinId":"dark"}}' };
  const chooseSkin = (app: LaunchedStore) => app.dispatch(skinChosen('risograph'));
  const skinIds = new Set<string>();
  for (const disk of await killAtEachStep(new FakeDisk(files), chooseSkin)) {
    skinIds.add(selectSkinId((await launchStore(disk)).getState()));
  }
  expect([...skinIds]).toEqual(['dark', 'risograph']);
});
