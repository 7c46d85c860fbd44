import preferencesV1 from '../../../test/fixtures/preferences-v1.json';
import readingsV1 from '../../../test/fixtures/readings-v1.json';
import { launchStore, waitForSync } from '../../../test/readings/launchStore';
import { FakeDisk } from '../../../test/standIns/fakeFileStore';
import { clickRequested } from '../../app/audioEvents';
import { DEFAULT_METRONOME_SETTINGS } from '../metronome/metronomeSettings';
import { readingsImported, selectAllReadings } from '../readings/readingsSlice';
import { selectNotice } from './persistenceSlice';
import { preferencesFile } from './preferencesFile';

beforeEach(() => jest.useFakeTimers());

async function loadPreferences(json: unknown) {
  const app = await launchStore(new FakeDisk({ 'preferences.json': JSON.stringify(json) }));
  const state = app.getState();
  return { ...preferencesFile.selectContent(state), notice: selectNotice(state, 'preferences') };
}

test('the version 1 readings file opens whole', async () => {
  const app = await launchStore(new FakeDisk({ 'readings.json': JSON.stringify(readingsV1) }));
  expect(selectAllReadings(app.getState())).toMatchObject(readingsV1.readings);
});

test('readings are written in the version 1 format', async () => {
  const source = await launchStore(new FakeDisk({ 'readings.json': JSON.stringify(readingsV1) }));
  const disk = new FakeDisk();
  (await launchStore(disk)).dispatch(readingsImported(selectAllReadings(source.getState())));
  await waitForSync();
  expect(disk.files.get('readings.json')).toBe(JSON.stringify(readingsV1));
});

test('the version 1 preferences file opens whole', async () => {
  const { settings, metronome } = preferencesV1;
  expect(await loadPreferences(preferencesV1)).toMatchObject({ settings, metronome, notice: null });
});

test('preferences that the file lacks take their defaults, without a notice', async () => {
  expect(await loadPreferences({ version: 1, settings: { skinId: 'dark' } })).toMatchObject({
    settings: { skinId: 'dark', preferredRangeId: 'auto' },
    metronome: DEFAULT_METRONOME_SETTINGS,
    notice: null,
  });
});

test('an invalid preference takes its default and the others are kept', async () => {
  const metronome = { ...preferencesV1.metronome, bpm: 9000 };
  expect(await loadPreferences({ ...preferencesV1, metronome })).toMatchObject({
    settings: preferencesV1.settings,
    metronome: { ...preferencesV1.metronome, bpm: 120 },
    notice: 'salvaged',
  });
});

test('playing the metronome is not stored', async () => {
  const app = await launchStore(new FakeDisk());
  app.dispatch(clickRequested());
  await waitForSync();
  expect(app.fileStore.stepCount).toBe(0);
});

test('every preference is a record of its own', async () => {
  const { settings, metronome } = await loadPreferences(preferencesV1);
  const recordKeys = [...preferencesFile.splitContent({ settings, metronome }).keys()];
  expect(recordKeys).toEqual([...Object.keys(settings), ...Object.keys(metronome)]);
});
