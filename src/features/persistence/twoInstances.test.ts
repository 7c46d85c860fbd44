import fc from 'fast-check';
import {
  createReading,
  createReadings,
  formatReadingsFile,
} from '../../../test/readings/createReadings';
import { launchStore, waitForSync } from '../../../test/readings/launchStore';
import { FakeDisk } from '../../../test/standIns/fakeFileStore';
import { selectMetronomeSettings, tempoSent } from '../metronome/metronomeSlice';
import {
  labelEdited,
  readingDeleted,
  readingSaved,
  readingsCleared,
  selectAllReadings,
} from '../readings/readingsSlice';
import { preferredRangeChosen, selectSettings, skinChosen } from '../settings/settingsSlice';

const [newest, newer, shared] = createReadings(['Newest', 'Newer', 'Shared']);

beforeEach(() => jest.useFakeTimers());

async function launchTwoInstances() {
  const disk = new FakeDisk({ 'readings.json': formatReadingsFile([shared]) });
  async function restartApp() {
    await waitForSync();
    return launchStore(disk);
  }
  return { first: await launchStore(disk), second: await launchStore(disk), restartApp };
}

test('simultaneous saves are both kept', async () => {
  const { first, second, restartApp } = await launchTwoInstances();
  first.dispatch(readingSaved(newest));
  second.dispatch(readingSaved(newer));
  expect((await restartApp()).getLabels()).toEqual(['Newest', 'Newer', 'Shared']);
});

test("a save keeps the other instance's label edit", async () => {
  const { first, second, restartApp } = await launchTwoInstances();
  first.dispatch(labelEdited({ id: shared.id, label: 'Edited' }));
  second.dispatch(readingSaved(newer));
  expect((await restartApp()).getLabels()).toEqual(['Newer', 'Edited']);
});

test('Clear all removes only the readings that its instance had loaded', async () => {
  const { first, second, restartApp } = await launchTwoInstances();
  first.dispatch(readingSaved(newest));
  second.dispatch(readingsCleared());
  expect((await restartApp()).getLabels()).toEqual(['Newest']);
});

test("an instance loads the other's save without writing", async () => {
  const { first, second } = await launchTwoInstances();
  first.dispatch(readingSaved(newest));
  second.fileStore.emitMove('readings.json');
  await waitForSync();
  expect(second.getLabels()).toEqual(['Newest', 'Shared']);
  expect(second.fileStore.stepCount).toBe(0);
});

test('changes to different preferences are all kept', async () => {
  const { first, second, restartApp } = await launchTwoInstances();
  first.dispatch(skinChosen('dark'));
  first.dispatch(tempoSent(96));
  second.dispatch(preferredRangeChosen('90-180'));
  const state = (await restartApp()).getState();
  expect(selectSettings(state)).toMatchObject({ skinId: 'dark', preferredRangeId: '90-180' });
  expect(selectMetronomeSettings(state).bpm).toBe(96);
});

test('any interleaving stores exactly the readings that were saved and not deleted', async () => {
  const step = fc.record({
    instanceName: fc.constantFrom('first', 'second'),
    operation: fc.constantFrom('save', 'delete', 'sync'),
    microtaskCount: fc.nat(40),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 20, size: 'max' }), async (steps) => {
      const instances = await launchTwoInstances();
      const expectedLabels = new Set([shared.label]);
      for (const [index, { instanceName, operation, microtaskCount }] of steps.entries()) {
        const app = instances[instanceName];
        const [topReading] = selectAllReadings(app.getState());
        if (operation === 'save') {
          const reading = createReading(100 - index);
          app.dispatch(readingSaved(reading));
          expectedLabels.add(reading.label);
        } else if (operation === 'delete' && topReading) {
          app.dispatch(readingDeleted(topReading.id));
          expectedLabels.delete(topReading.label);
        } else {
          app.fileStore.emitMove('readings.json');
        }
        // The next operation then falls inside a running load or save.
        for (let count = 0; count < microtaskCount; count += 1) await Promise.resolve();
      }
      expect(new Set((await instances.restartApp()).getLabels())).toEqual(expectedLabels);
    }),
    { seed: 1 },
  );
});
