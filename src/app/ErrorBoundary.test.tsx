import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { pressControls } from '../../test/pressControls';
import { createFakeServices } from '../../test/standIns/fakeServices';
import { skins } from '../skins/skins';
import { App } from './App';

let services: ReturnType<typeof createFakeServices>;

function ThrowingView(): never {
  throw new Error('ThrowingView failed to render.');
}

function createApp({ hasError }: { hasError: boolean }) {
  return <App services={services}>{hasError && <ThrowingView />}</App>;
}

async function launchApp({ hasError } = { hasError: false }) {
  render(createApp({ hasError }));
  await screen.findByTestId(/^(live-toggle|error-screen)$/, {}, { timeout: 120_000 });
}

async function failOneRender() {
  await act(async () => screen.rerender(createApp({ hasError: true })));
  await act(async () => screen.rerender(createApp({ hasError: false })));
}

async function readTempo(bpm: number) {
  await pressControls('live-toggle');
  act(() => services.audioInput.feedClicks(bpm, 8));
}

beforeEach(() => {
  jest.useFakeTimers();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  services = createFakeServices();
});

test('releases the microphone', async () => {
  await launchApp();
  await pressControls('live-toggle');
  expect(services.audioInput.listeners.size).toBe(1);
  await failOneRender();
  expect(services.audioInput.listeners.size).toBe(0);
});

test('stops the click', async () => {
  await launchApp();
  await pressControls('tab-metronome', 'metronome-toggle');
  expect(services.clickPlayer.isOpen).toBe(true);
  await failOneRender();
  expect(services.clickPlayer.isOpen).toBe(false);
});

test('explains the error in the chosen skin', async () => {
  await launchApp();
  await pressControls('open-settings', 'skin-risograph');
  await failOneRender();
  const { fontFamily } = skins.risograph.text.heading;
  expect(screen.getByText('Something went wrong')).toHaveStyle({ fontFamily });
});

test('returns to the Live tab with the unsaved reading', async () => {
  await launchApp();
  await readTempo(128);
  await pressControls('open-settings');
  await failOneRender();
  await pressControls('error-retry');
  expect(screen.getByTestId('live-readout')).toHaveAccessibleName(/^128/);
});

test('stores the label that was being typed', async () => {
  await launchApp();
  await readTempo(128);
  await pressControls('live-save');
  fireEvent.changeText(screen.getByTestId('label-input'), 'Warmup');
  await failOneRender();
  screen.unmount();

  await launchApp();
  await pressControls('open-saved');
  expect(screen.getByText('Warmup')).toBeOnTheScreen();
});

test('catches an error that recurs from the first render on', async () => {
  await launchApp({ hasError: true });
  await pressControls('error-retry');
  expect(screen.getByTestId('error-screen')).toBeOnTheScreen();
});
