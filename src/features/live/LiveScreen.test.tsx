import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { generateClickTrack } from '../../../test/sound/clickTrack';
import { createFakeServices } from '../../../test/standIns/fakeServices';

const SAMPLE_RATE = 11_025;

let services: ReturnType<typeof createFakeServices>;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await renderApp(createFakeServices());
});

async function pressControl(testId: string) {
  await act(async () => fireEvent.press(screen.getByTestId(testId)));
}

function feedClicks(bpm: number, durationSeconds: number) {
  const samples = generateClickTrack({ bpm, durationSeconds, sampleRate: SAMPLE_RATE });
  act(() => services.audioInput.feedSamples(samples, SAMPLE_RATE));
}

function feedSilence(durationSeconds: number) {
  const samples = new Float32Array(durationSeconds * SAMPLE_RATE);
  act(() => services.audioInput.feedSamples(samples, SAMPLE_RATE));
}

function getReadoutLabel(): string {
  return screen.getByTestId('live-readout').props.accessibilityLabel;
}

test('shows no number while buffering', async () => {
  await pressControl('live-toggle');
  feedClicks(128, 2.5);
  expect(getReadoutLabel()).toBe('No reading');
  expect(screen.getByText('Finding the beat…')).toBeVisible();
});

test('shows a confident tempo with one decimal', async () => {
  await pressControl('live-toggle');
  feedClicks(128, 8);
  expect(getReadoutLabel()).toMatch(/^128\.0 beats per minute/);
});

test('disables Send until there is a number', async () => {
  expect(screen.getByTestId('live-send')).toBeDisabled();
  await pressControl('live-toggle');
  feedClicks(128, 5);
  expect(screen.getByTestId('live-send')).toBeEnabled();
});

test('Stop freezes the number', async () => {
  await pressControl('live-toggle');
  feedClicks(128, 8);
  await pressControl('live-toggle');
  feedClicks(90, 8);
  expect(getReadoutLabel()).toMatch(/^128\.0 /);
});

test('keeps the last confident reading, marked, beside the quiet notice', async () => {
  await pressControl('live-toggle');
  feedClicks(128, 8);
  feedSilence(4);
  expect(screen.getByText("Can't hear music. Move closer or try Tap.")).toBeVisible();
  expect(getReadoutLabel()).toMatch(/^128\.0 beats per minute, Last/);
});

test('says why an interruption stopped it', async () => {
  await pressControl('live-toggle');
  await act(async () => services.audioInput.emitInterruption());
  expect(screen.getByTestId('live-status')).toHaveTextContent('Stopped by a call or other audio.');
});

test.each([
  ['noMicrophone', 'No microphone found'],
  ['microphoneBusy', 'The microphone is in use'],
  ['captureFailed', 'The microphone stopped working'],
] as const)('explains the error %s', async (error, expectedTitle) => {
  services.audioInput.startError = error;
  await pressControl('live-toggle');
  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('offers the system settings after a denial', async () => {
  services.audioInput.permission = 'denied';
  await pressControl('live-toggle');
  await pressControl('live-open-settings');
  expect(services.device.settingsOpenCount).toBe(1);
});

test('shows how to allow the microphone where there is no settings page', async () => {
  services.audioInput.permission = 'denied';
  services.device.hasSettingsPage = false;
  await pressControl('live-toggle');
  await pressControl('live-open-settings');
  expect(screen.getByText('Allow the microphone')).toBeOnTheScreen();
});
