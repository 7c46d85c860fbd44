import type { UnknownAction } from '@reduxjs/toolkit';
import { createReadings, formatReadingsFile } from '../../../test/readings/createReadings';
import { launchStore, waitForSync } from '../../../test/readings/launchStore';
import { createFakeJournalStore, FakeDisk } from '../../../test/standIns/fakeFileStore';
import type { JournalStore } from '../../services/fileStore';
import { labelEdited, readingDeleted, readingSaved } from '../readings/readingsSlice';
import {
  preferredRangeChosen,
  selectSettings,
  selectSkinId,
  skinChosen,
} from '../settings/settingsSlice';

const [added, edited, deleted, untouched] = createReadings([
  'Added',
  'Old',
  'Deleted',
  'Untouched',
]);

let disk: FakeDisk;
let journalStore: JournalStore;

beforeEach(() => {
  jest.useFakeTimers();
  disk = new FakeDisk({ 'readings.json': formatReadingsFile([edited, deleted, untouched]) });
  journalStore = createFakeJournalStore();
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'changes survive a kill after %d steps of their save',
  async (stepLimit) => {
    const app = await launchStore(disk, { journalStore, stepLimit });
    app.dispatch(readingSaved(added));
    app.dispatch(labelEdited({ id: edited.id, label: 'Edited' }));
    app.dispatch(readingDeleted(deleted.id));
    await waitForSync();
    expect(app.fileStore.isKilled).toBe(true);
    await launchStore(disk, { journalStore });
    expect((await launchStore(disk)).getLabels()).toEqual(['Added', 'Edited', 'Untouched']);
  },
);

test('a preference survives a kill before its save', async () => {
  (await launchStore(disk, { journalStore, stepLimit: 0 })).dispatch(skinChosen('dark'));
  expect(selectSkinId((await launchStore(disk, { journalStore })).getState())).toBe('dark');
});

test('the journal holds only the readings that changed', async () => {
  (await launchStore(disk, { journalStore })).dispatch(readingSaved(added));
  expect(JSON.parse(journalStore.readEntry('readings')!)).toEqual({
    version: 1,
    changes: [{ key: added.id, value: added }],
  });
});

test('a finished save empties the journal', async () => {
  (await launchStore(disk, { journalStore })).dispatch(readingSaved(added));
  await waitForSync();
  expect(journalStore.readEntry('readings')).toBeNull();
});

test('a launch that cannot load leaves the journal for the next', async () => {
  (await launchStore(disk, { journalStore, stepLimit: 0 })).dispatch(readingSaved(added));
  (await launchStore(disk, { journalStore, isUnreadable: true })).dispatch(readingSaved(untouched));
  expect((await launchStore(disk, { journalStore })).getLabels()).toContain('Added');
});

test('a damaged journal is ignored', async () => {
  journalStore.writeEntry('readings', '{"version":1,"changes":');
  const app = await launchStore(disk, { journalStore });
  expect(app.getLabels()).toEqual(['Old', 'Deleted', 'Untouched']);
});

test('an invalid record in the journal is ignored', async () => {
  journalStore.writeEntry('readings', '{"version":1,"changes":[{"key":"1","value":null}]}');
  const app = await launchStore(disk, { journalStore });
  expect(app.getLabels()).toEqual(['Old', 'Deleted', 'Untouched']);
});

describe('with a second instance open', () => {
  /** One instance is killed before it saves `unsavedAction`; the other then saves `laterAction`. */
  async function relaunchAfter(unsavedAction: UnknownAction, laterAction: UnknownAction) {
    const openApp = await launchStore(disk, { journalStore });
    (await launchStore(disk, { journalStore, stepLimit: 0 })).dispatch(unsavedAction);
    openApp.dispatch(laterAction);
    await waitForSync();
    return launchStore(disk, { journalStore });
  }

  test("its save keeps the killed instance's reading", async () => {
    const app = await relaunchAfter(readingSaved(added), readingDeleted(deleted.id));
    expect(app.getLabels()).toEqual(['Added', 'Old', 'Untouched']);
  });

  test("its save keeps the killed instance's preference", async () => {
    const app = await relaunchAfter(skinChosen('dark'), preferredRangeChosen('90-180'));
    expect(selectSettings(app.getState())).toMatchObject({
      skinId: 'dark',
      preferredRangeId: '90-180',
    });
  });

  test('its later change to the same record wins', async () => {
    const app = await relaunchAfter(skinChosen('dark'), skinChosen('risograph'));
    expect(selectSkinId(app.getState())).toBe('risograph');
  });
});
