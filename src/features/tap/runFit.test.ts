import { mean, median, range } from 'd3-array';
import { createRandom } from '../../../test/sound/random';
import { addDrift, addScatter, generateTaps } from '../../../test/tapRuns';
import { fitRunTempo, formatMargin } from './runFit';
import { estimateTapTempo } from './tapTempo';

function fitTaps(taps: number[]) {
  return fitRunTempo(taps, estimateTapTempo(taps).bpm!);
}

test('fits even taps exactly', () => {
  expect(fitTaps(generateTaps(127.9, 32))).toEqual({
    bpm: expect.closeTo(127.9, 9),
    marginBpm: expect.closeTo(0, 9),
    tapCount: 32,
  });
});

interface Tapper {
  scatterMs: number;
  driftMs: number;
}

const RUN_COUNT = 5000;
const TAPPERS: Tapper[] = [
  { scatterMs: 20, driftMs: 0 },
  { scatterMs: 20, driftMs: 10 },
  { scatterMs: 10, driftMs: 15 },
  { scatterMs: 0, driftMs: 20 },
];

/** Returns the error and the margin of each run that has a fit. */
function simulateRuns({ scatterMs, driftMs }: Tapper, tapCount: number) {
  const random = createRandom(tapCount);
  return range(RUN_COUNT).flatMap(() => {
    const bpm = random.uniform(40, 220);
    const driftingTaps = addDrift(generateTaps(bpm, tapCount), driftMs, random);
    const fit = fitTaps(addScatter(driftingTaps, scatterMs, random));
    return fit ? [{ errorBpm: Math.abs(fit.bpm - bpm), marginBpm: fit.marginBpm }] : [];
  });
}

describe.each(TAPPERS)(
  'with $scatterMs ms of scatter and $driftMs ms of drift a beat',
  (tapper) => {
    describe.each([9, 16, 32, 64])('over %i taps', (tapCount) => {
      let runs: ReturnType<typeof simulateRuns>;

      beforeAll(() => {
        runs = simulateRuns(tapper, tapCount);
      });

      test('over 95% of runs have a fit', () => {
        expect(runs.length / RUN_COUNT).toBeGreaterThan(0.95);
      });

      test('over 94% of intervals cover the true tempo', () => {
        expect(mean(runs, (run) => Number(run.errorBpm <= run.marginBpm))).toBeGreaterThan(0.94);
      });
    });
  },
);

test('without drift, the median margin over 32 taps is under 1.1 BPM', () => {
  const runs = simulateRuns({ scatterMs: 20, driftMs: 0 }, 32);
  expect(median(runs, (run) => run.marginBpm)).toBeLessThan(1.1);
});

test.each([
  ['a missed tap', generateTaps(120, 21).toSpliced(6, 1)],
  ['a bounce', generateTaps(120, 20).toSpliced(7, 0, 3040)],
  ['an extra tap between two beats', generateTaps(120, 20).toSpliced(7, 0, 3250)],
  ['a first tap off the beat', [0, ...generateTaps(120, 20, 750)]],
  ['a last tap off the beat', [...generateTaps(120, 20), 9750]],
])('%s does not affect the fit', (_description, taps) => {
  expect(fitTaps(taps)).toMatchObject({ bpm: expect.closeTo(120, 9), tapCount: 20 });
});

test.each([
  [100, 140],
  [120, 135],
  [60, 120],
  [120, 60],
])('has no fit for a run that changes from %i to %i BPM', (firstBpm, secondBpm) => {
  const firstTaps = generateTaps(firstBpm, 17);
  expect(
    fitTaps([...firstTaps.slice(0, -1), ...generateTaps(secondBpm, 16, firstTaps.at(-1))]),
  ).toBeNull();
});

test.each([
  [0, '0.1'],
  [0.11, '0.2'],
  [1.5, '1.5'],
])('formats a margin of %d as %s', (marginBpm, expected) => {
  expect(formatMargin(marginBpm)).toBe(expected);
});
