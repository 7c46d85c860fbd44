import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { advanceTime } from '../../../test/advanceTime';
import { renderApp } from '../../../test/renderApp';
import { generateTaps } from '../../../test/tapRuns';

beforeEach(async () => {
  jest.useFakeTimers();
  await renderApp();
  fireEvent.press(screen.getByTestId('tab-tap'));
});

function touchPad(taps: number[]) {
  const pad = screen.getByTestId('tap-pad');
  for (const timeStamp of taps) fireEvent(pad, 'touchStart', { timeStamp });
}

test.each([
  [0, 'No reading', '0 taps'],
  [1, 'No reading', '1 tap'],
  [2, /^120\.0 beats per minute/, '2 taps · keep going'],
  [4, /^120\.0 beats per minute/, '4 taps · stable'],
])('after %i taps shows %s and "%s"', (tapCount, expectedName, expectedStatus) => {
  touchPad(generateTaps(120, tapCount));
  expect(screen.getByTestId('tap-readout')).toHaveAccessibleName(expectedName);
  expect(screen.getByTestId('tap-status')).toHaveTextContent(expectedStatus);
});

test('dims the value until the fourth tap', () => {
  const getDigits = () => screen.getByTestId('tap-readout').findByProps({ text: '120.0' });
  touchPad([0, 500, 1000]);
  expect(getDigits().props.isDimmed).toBe(true);
  touchPad([1500]);
  expect(getDigits().props.isDimmed).toBe(false);
});

test("shows the whole run's tempo past eight taps", () => {
  touchPad(generateTaps(127.9, 12));
  expect(screen.getByTestId('tap-detail')).toHaveTextContent('127.9 ±0.1 over 12 taps');
});

test('keeps the value available after tapping stops', async () => {
  touchPad(generateTaps(120, 4));
  await advanceTime(3000);
  expect(screen.getByTestId('tap-readout')).toHaveAccessibleName(/^120\.0 /);
  expect(screen.getByTestId('tap-send')).toBeEnabled();
});

test('says why a run outside the range has no number', () => {
  touchPad(generateTaps(300, 5));
  expect(screen.getByTestId('tap-readout')).toHaveAccessibleName('No reading');
  expect(screen.getByTestId('tap-status')).toHaveTextContent('5 taps · too fast');
  expect(screen.getByTestId('tap-detail')).toHaveTextContent('Reads up to 220 BPM');
});

test('Reset clears the run', () => {
  touchPad(generateTaps(120, 4));
  fireEvent.press(screen.getByTestId('tap-reset'));
  expect(screen.getByTestId('tap-status')).toHaveTextContent('0 taps');
  expect(screen.getByTestId('tap-send')).toBeDisabled();
});

test("counts a screen reader's click as a tap", () => {
  fireEvent(screen.getByTestId('tap-pad'), 'click', { timeStamp: 0, nativeEvent: {} });
  expect(screen.getByTestId('tap-status')).toHaveTextContent('1 tap');
});

test('the readout opens the units sheet', () => {
  touchPad(generateTaps(87, 4));
  fireEvent.press(screen.getByTestId('tap-readout'));
  expect(screen.getByTestId('units-bars-3')).toHaveTextContent('29.0');
});

test('Send sets the metronome to the rounded tempo', () => {
  touchPad(generateTaps(127.6, 4));
  fireEvent.press(screen.getByTestId('tap-send'));
  expect(screen.getByTestId('metronome-readout')).toHaveAccessibleName(/^128 /);
});

test('the units sheet sends a running cadence to the metronome', () => {
  touchPad(generateTaps(87, 4));
  fireEvent.press(screen.getByTestId('tap-readout'));
  fireEvent.press(screen.getByTestId('units-send'));
  expect(screen.getByTestId('metronome-readout')).toHaveAccessibleName(/^174 /);
});

test('the pad flashes at a tap, then fades', () => {
  const getOpacity = () => getAnimatedStyle(screen.getByTestId('tap-flash')).opacity;
  touchPad([0]);
  act(() => jest.advanceTimersByTime(20));
  expect(getOpacity()).toBeGreaterThan(0.9);
  act(() => jest.advanceTimersByTime(300));
  expect(getOpacity()).toBe(0);
});
