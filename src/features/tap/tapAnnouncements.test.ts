import { createFakeServices } from '../../../test/standIns/fakeServices';
import { generateTaps } from '../../../test/tapRuns';
import { createAppStore, type AppStore } from '../../app/store';
import { padTapped, resetPressed, RUN_TIMEOUT_MS } from './tapSlice';

const DRIFTING_TAPS = [0, 500, 1000, 1500, 1950, 2400];

let store: AppStore;
let announcements: string[];

beforeEach(() => {
  jest.useFakeTimers();
  const services = createFakeServices();
  store = createAppStore(services);
  announcements = services.device.announcements;
});

function dispatchTaps(taps: number[]) {
  for (const tap of taps) store.dispatch(padTapped(tap));
}

function waitForRunTimeout() {
  return jest.advanceTimersByTimeAsync(RUN_TIMEOUT_MS);
}

test('does not announce a provisional value', async () => {
  dispatchTaps(generateTaps(120, 3));
  await waitForRunTimeout();
  expect(announcements).toEqual([]);
});

test('announces only the first stable value while tapping continues', () => {
  dispatchTaps(DRIFTING_TAPS);
  expect(announcements).toEqual(['120.0 beats per minute']);
});

test('announces the final value when tapping stops', async () => {
  dispatchTaps(DRIFTING_TAPS);
  await waitForRunTimeout();
  expect(announcements).toEqual(['120.0 beats per minute', '125.0 beats per minute']);
});

test('does not repeat an unchanged value', async () => {
  dispatchTaps(generateTaps(120, 8));
  await waitForRunTimeout();
  expect(announcements).toHaveLength(1);
});

test('announces the same value again in a new run', () => {
  dispatchTaps([...generateTaps(120, 4), ...generateTaps(120, 4, 10_000)]);
  expect(announcements).toHaveLength(2);
});

test('announces no final value after Reset', async () => {
  dispatchTaps(DRIFTING_TAPS);
  store.dispatch(resetPressed());
  await waitForRunTimeout();
  expect(announcements).toEqual(['120.0 beats per minute']);
});

test('explains a run outside the range', async () => {
  dispatchTaps(generateTaps(300, 6));
  await waitForRunTimeout();
  expect(announcements).toEqual(['Too fast to read. Tap every other beat.']);
});
