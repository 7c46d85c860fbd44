import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

let services: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await renderApp();
  await act(async () => fireEvent.press(screen.getByTestId('live-toggle')));
});

function playRecord(bpm: number) {
  act(() => services.audioInput.feedClicks(bpm, 14));
}

function getStoredReadings() {
  return JSON.parse(services.fileStore.disk.files.get('readings.json')!).readings;
}

test('Save is disabled until there is a number', () => {
  expect(screen.getByTestId('live-save')).toBeDisabled();
});

test('a double press stores one reading, before any label is given', async () => {
  playRecord(128);
  const saveButton = screen.getByTestId('live-save');
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  expect(getStoredReadings()).toMatchObject([{ bpm: 128, source: 'live', label: '' }]);
});

test('Live keeps listening while one record after another is saved', async () => {
  for (const bpm of [100, 140]) {
    playRecord(bpm);
    await act(async () => fireEvent.press(screen.getByTestId('live-save')));
    fireEvent.changeText(screen.getByTestId('label-input'), `Record ${bpm}`);
    await act(async () => fireEvent(screen.getByTestId('label-input'), 'submitEditing'));
  }
  expect(getStoredReadings()).toMatchObject([
    { bpm: expect.closeTo(140, 0), label: 'Record 140' },
    { bpm: expect.closeTo(100, 0), label: 'Record 100' },
  ]);
});
