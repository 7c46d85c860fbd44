import { screen } from '@testing-library/react-native';
import { pressControls } from '../../test/pressControls';
import { renderApp } from '../../test/renderApp';

beforeEach(() => jest.useFakeTimers());

test('the Live tab shows a lamp from another tab', async () => {
  await renderApp();
  await pressControls('live-toggle', 'tab-tap');
  expect(screen.getByTestId('tab-live-running')).toBeOnTheScreen();
});

test.each([
  [['live-toggle', 'open-saved'], /The microphone is on/],
  [['tab-metronome', 'metronome-toggle', 'open-settings'], /The metronome is playing/],
])('after %j the bar says %s', async (testIds, expectedText) => {
  await renderApp();
  await pressControls(...testIds);
  expect(screen.getByTestId('running-audio')).toHaveTextContent(expectedText);
});

test("the bar's Stop releases the microphone", async () => {
  const services = await renderApp();
  await pressControls('live-toggle', 'open-saved', 'running-audio-stop');
  expect(services.audioInput.listeners.size).toBe(0);
});
