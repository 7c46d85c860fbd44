import { createSampleRateMonitor } from './sampleRateMonitor';

const FRAME_MS = 1024 / 44.1;
const FRAME_COUNT = 2000;

/** `getArrivalMs` maps a frame's position in the audio to its arrival time. */
function findMismatchMs(getArrivalMs: (audioMs: number) => number): number | undefined {
  const hasRateMismatch = createSampleRateMonitor();
  return Array.from({ length: FRAME_COUNT }, (_, index) => getArrivalMs(index * FRAME_MS)).find(
    (arrivalMs) => hasRateMismatch(FRAME_MS, arrivalMs),
  );
}

it.each([44.1 / 48, 48 / 44.1, 16 / 48])(
  'reports audio at %f times its rate within 4.2 s',
  (speed) => {
    expect(findMismatchMs((audioMs) => audioMs / speed)).toBeLessThan(4200);
  },
);

it('accepts frames that arrive in bursts of 300 ms', () => {
  expect(findMismatchMs((audioMs) => 300 * Math.ceil(audioMs / 300))).toBeUndefined();
});

it.each([300, 1500, 5000])('accepts a %i ms stall of the JavaScript thread', (stallMs) => {
  const stallStartMs = 3900;
  const getArrivalMs = (audioMs: number) =>
    audioMs < stallStartMs ? audioMs : Math.max(audioMs, stallStartMs + stallMs);
  expect(findMismatchMs(getArrivalMs)).toBeUndefined();
});
