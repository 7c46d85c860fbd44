import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advanceTime';
import { pressControls } from '../../../test/pressControls';
import { createReadings, formatReadingsFile } from '../../../test/readings/createReadings';
import { renderApp } from '../../../test/renderApp';
import { createFakeServices } from '../../../test/standIns/fakeServices';

let services: ReturnType<typeof createFakeServices>;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
});

async function openSavedScreen(labels: string[]) {
  services.fileStore.disk.files.set('readings.json', formatReadingsFile(createReadings(labels)));
  await renderApp(services);
  await pressControls('open-saved');
}

function getStoredLabels(): string[] {
  const { readings } = JSON.parse(services.fileStore.disk.files.get('readings.json')!);
  return readings.map(({ label }: { label: string }) => label);
}

test('a row is named by its tempo, label, source and date', async () => {
  await openSavedScreen(['Warmup']);
  expect(screen.getByTestId('reading-row')).toHaveAccessibleName(
    /^80\.0 beats per minute, Warmup, from Tap, .*\d/,
  );
});

test('a failed read does not show the empty state', async () => {
  services.fileStore.isUnreadable = true;
  await openSavedScreen(['Warmup']);
  expect(screen.queryByText('No saved tempos yet')).toBeNull();
  expect(screen.getByTestId('readings-notice')).toHaveTextContent(/Couldn't open/);
});

test("a screen reader's action deletes a row", async () => {
  await openSavedScreen(['Warmup']);
  const event = { nativeEvent: { actionName: 'delete' } };
  await act(async () => fireEvent(screen.getByTestId('reading-row'), 'accessibilityAction', event));
  expect(getStoredLabels()).toEqual([]);
});

test('a search without a match offers the whole list', async () => {
  await openSavedScreen(['A', 'B']);
  fireEvent.changeText(screen.getByTestId('saved-search'), 'polka');
  fireEvent.press(screen.getByText('Show all readings'));
  expect(screen.getAllByTestId('reading-row')).toHaveLength(2);
});

describe('a label being typed', () => {
  beforeEach(async () => {
    await openSavedScreen(['Warmup']);
    await pressControls('reading-row');
    fireEvent.changeText(screen.getByTestId('label-input'), ' Encore ');
  });

  test.each(['label-done', 'sheet-close', 'reading-send'])('is stored by %s', async (testId) => {
    await pressControls(testId);
    expect(getStoredLabels()).toEqual(['Encore']);
  });

  test('is stored when the app goes to the background', async () => {
    await act(async () => services.device.setForeground(false));
    expect(getStoredLabels()).toEqual(['Encore']);
  });

  test('is stored at a pause', async () => {
    await advanceTime(1000);
    expect(getStoredLabels()).toEqual(['Encore']);
  });

  test('returns with Undo after Delete', async () => {
    await pressControls('reading-delete');
    expect(getStoredLabels()).toEqual([]);
    await pressControls('undo-delete');
    expect(getStoredLabels()).toEqual(['Encore']);
  });
});

test.each([
  ['clear-cancel', ['A', 'B']],
  ['clear-confirm', []],
])('Clear all, then %s, leaves %j', async (testId, expectedLabels) => {
  await openSavedScreen(['A', 'B']);
  await pressControls('saved-clear');
  await pressControls(testId);
  expect(getStoredLabels()).toEqual(expectedLabels);
});

test('Export shares the whole list, also during a search', async () => {
  await openSavedScreen(['Warmup', 'Encore']);
  fireEvent.changeText(screen.getByTestId('saved-search'), 'Encore');
  await pressControls('saved-export');
  expect(services.fileTransfer.sharedFiles).toEqual([
    { fileName: 'tempo-readings.csv', text: expect.stringMatching(/\nWarmup,.*\r\nEncore,/) },
  ]);
});

test.each([
  ['saved-export', /Couldn't export/],
  ['saved-import', /Couldn't open that file/],
])('a failure of %s is explained', async (testId, message) => {
  services.fileTransfer.isFailing = true;
  await openSavedScreen(['A']);
  await pressControls(testId);
  expect(screen.getByTestId('transfer-report')).toHaveTextContent(message);
});

test('the Clear all sheet offers no deletion once the list is empty', async () => {
  await openSavedScreen(['Warmup']);
  await pressControls('saved-clear');
  services.fileStore.disk.files.set('readings.json', formatReadingsFile([]));
  await act(async () => services.fileStore.emitMove('readings.json'));
  expect(screen.getByTestId('clear-sheet')).toHaveTextContent(/^No saved tempos yet/);
});
