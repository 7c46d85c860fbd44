import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControls } from '../../../test/pressControls';
import { renderApp } from '../../../test/renderApp';
import { createFakeServices } from '../../../test/standIns/fakeServices';

let services: ReturnType<typeof createFakeServices>;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await renderApp(createFakeServices());
});

function feedClicks(bpm: number, durationSeconds: number) {
  act(() => services.audioInput.feedClicks(bpm, durationSeconds));
}

function feedSilence(durationSeconds: number) {
  act(() => services.audioInput.feedSilence(durationSeconds));
}

function getReadoutLabel(): string {
  return screen.getByTestId('live-readout').props.accessibilityLabel;
}

test('shows no number while buffering', async () => {
  await pressControls('live-toggle');
  feedClicks(128, 2.5);
  expect(getReadoutLabel()).toBe('No reading');
  expect(screen.getByText('Finding the beat…')).toBeVisible();
});

test('shows a confident tempo with one decimal', async () => {
  await pressControls('live-toggle');
  feedClicks(128, 8);
  expect(getReadoutLabel()).toMatch(/^128\.0 beats per minute/);
});

test('disables Send until there is a number', async () => {
  expect(screen.getByTestId('live-send')).toBeDisabled();
  await pressControls('live-toggle');
  feedClicks(128, 5);
  expect(screen.getByTestId('live-send')).toBeEnabled();
});

test('Send rounds the number shown, not the estimate behind it', async () => {
  await pressControls('live-toggle');
  feedClicks(127.475, 20);
  expect(getReadoutLabel()).toMatch(/^127\.5 /);
  await pressControls('live-send');
  expect(screen.getByTestId('metronome-readout')).toHaveAccessibleName(/^128 /);
});

describe('after the double of 87.5 is chosen', () => {
  beforeEach(async () => {
    await pressControls('live-toggle');
    feedClicks(87.5, 20);
    fireEvent.press(screen.getByText('175.0'));
  });

  test('Save stores 175.0', async () => {
    await pressControls('live-save', 'label-done', 'open-saved');
    expect(screen.getByTestId('reading-row')).toHaveAccessibleName(/^175\.0 /);
  });

  test('Send sets the metronome to 175', async () => {
    await pressControls('live-send');
    expect(screen.getByTestId('metronome-readout')).toHaveAccessibleName(/^175 /);
  });
});

test('Stop freezes the number', async () => {
  await pressControls('live-toggle');
  feedClicks(128, 8);
  await pressControls('live-toggle');
  feedClicks(90, 8);
  expect(getReadoutLabel()).toMatch(/^128\.0 /);
});

test('keeps the last confident reading, marked, beside the quiet notice', async () => {
  await pressControls('live-toggle');
  feedClicks(128, 8);
  feedSilence(4);
  expect(screen.getByText("Can't hear music. Move closer or try Tap.")).toBeVisible();
  expect(getReadoutLabel()).toMatch(/^128\.0 beats per minute, Last/);
});

test('says why an interruption stopped it', async () => {
  await pressControls('live-toggle');
  await act(async () => services.audioInput.emitInterruption());
  expect(screen.getByTestId('live-status')).toHaveTextContent('Stopped by a call or other audio.');
});

test.each([
  ['noMicrophone', 'No microphone found'],
  ['microphoneBusy', 'The microphone is in use'],
  ['captureFailed', 'The microphone stopped working'],
] as const)('explains the error %s', async (error, expectedTitle) => {
  services.audioInput.startError = error;
  await pressControls('live-toggle');
  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('offers the system settings after a denial', async () => {
  services.audioInput.permission = 'denied';
  await pressControls('live-toggle');
  await pressControls('live-open-settings');
  expect(services.device.settingsOpenCount).toBe(1);
});

test('shows how to allow the microphone where there is no settings page', async () => {
  services.audioInput.permission = 'denied';
  services.device.hasSettingsPage = false;
  await pressControls('live-toggle');
  await pressControls('live-open-settings');
  expect(screen.getByText('Allow the microphone')).toBeOnTheScreen();
});
