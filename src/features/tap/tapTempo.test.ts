import { mean, range } from 'd3-array';
import fc from 'fast-check';
import { createRandom } from '../../../test/sound/random';
import { addScatter, generateTaps } from '../../../test/tapRuns';
import { estimateTapTempo } from './tapTempo';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

/** The distinct values shown from tap number `firstTapCount` to the end of `taps`. */
function listShownValues(taps: number[], firstTapCount: number) {
  const tapCounts = range(firstTapCount, taps.length + 1);
  return [...new Set(tapCounts.map((count) => estimateTapTempo(taps.slice(0, count)).bpm))];
}

test.each([
  [0, { state: 'idle', bpm: null }],
  [1, { state: 'idle', bpm: null }],
  [2, { state: 'provisional', bpm: 120 }],
  [3, { state: 'provisional', bpm: 120 }],
  [4, { state: 'stable', bpm: 120 }],
])('%i taps 500 ms apart give %j', (tapCount, expected) => {
  expect(estimateTapTempo(generateTaps(120, tapCount))).toEqual(expected);
});

test('is 60000 over the mean interval of the last eight taps', () => {
  const steadyIntervals = fc.array(fc.integer({ min: 450, max: 550 }), {
    minLength: 1,
    maxLength: 20,
    size: 'max',
  });
  fc.assert(
    fc.property(steadyIntervals, (intervals) => {
      const taps = [0];
      for (const interval of intervals) taps.push(taps.at(-1)! + interval);
      expect(estimateTapTempo(taps).bpm).toBeCloseTo(60_000 / mean(intervals.slice(-7))!, 9);
    }),
    PROPERTY_OPTIONS,
  );
});

test('reads even taps exactly at every tempo from 40 to 220', () => {
  for (const bpm of range(40, 221)) {
    expect(estimateTapTempo(generateTaps(bpm, 4)).bpm).toBeCloseTo(bpm, 9);
  }
});

test('gives a value from 40 to 220, or none, for any taps', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(6000), { maxLength: 30 }), (timestamps) => {
      const { bpm } = estimateTapTempo(timestamps.sort((a, b) => a - b));
      expect(bpm === null || (bpm >= 40 && bpm <= 220)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

describe.each([40, 80, 120, 160, 200, 220])('with 20 ms of scatter at %i BPM', (bpm) => {
  const random = createRandom(bpm);
  const values = range(2000).map(
    () => estimateTapTempo(addScatter(generateTaps(bpm, 8), 20, random)).bpm,
  );

  test('the mean reading is within 1%', () => {
    expect(Math.abs(mean(values)! / bpm - 1)).toBeLessThan(0.01);
  });

  test('at least 95% of runs have a reading', () => {
    expect(mean(values, (value) => Number(value !== null))).toBeGreaterThanOrEqual(0.95);
  });
});

test.each(range(1, 12))('a missed tap at index %i leaves 120', (missedIndex) => {
  const taps = generateTaps(120, 22).toSpliced(missedIndex, 1);
  expect(listShownValues(taps, 3)).toEqual([120]);
});

test('a bounce of up to 150 ms after any tap leaves 120', () => {
  fc.assert(
    fc.property(fc.nat(11), fc.integer({ min: 1, max: 150 }), (index, delayMs) => {
      const taps = generateTaps(120, 22).toSpliced(index + 1, 0, index * 500 + delayMs);
      expect(listShownValues(taps, 4)).toEqual([120]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an extra tap between two beats leaves 120', () => {
  expect(listShownValues(generateTaps(120, 16).toSpliced(5, 0, 2250), 4)).toEqual([120]);
});

test('a bounce does not count towards a stable value', () => {
  expect(estimateTapTempo([0, 500, 530, 1000]).state).toBe('provisional');
});

test('two fingers landing together on each beat give the tempo of the beats', () => {
  const taps = generateTaps(120, 10).flatMap((tap) => [tap, tap + 15]);
  expect(listShownValues(taps, 3)).toEqual([120]);
});

test.each([
  [100, 140],
  [180, 60],
  [60, 180],
])('follows a change from %i to %i BPM within eight taps', (firstBpm, secondBpm) => {
  const firstTaps = generateTaps(firstBpm, 12);
  const taps = [...firstTaps.slice(0, -1), ...generateTaps(secondBpm, 8, firstTaps.at(-1))];
  expect(estimateTapTempo(taps).bpm).toBeCloseTo(secondBpm, 9);
});

test.each([
  [37, { state: 'tooSlow', bpm: null }],
  [39, { state: 'stable', bpm: 40 }],
  [225, { state: 'stable', bpm: 220 }],
  [240, { state: 'tooFast', bpm: null }],
  [430, { state: 'tooFast', bpm: null }],
])('a run at %i BPM gives %j', (bpm, expected) => {
  expect(estimateTapTempo(generateTaps(bpm, 8))).toEqual(expected);
});
