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

function simulateRuns(tapCount: number, scatterMs: number, driftMs = 0) {
  const random = createRandom(tapCount);
  const runs = range(5000).map(() => {
    const bpm = random.uniform(40, 220);
    const evenTaps = generateTaps(bpm, tapCount);
    const taps = driftMs > 0 ? addDrift(evenTaps, driftMs, random) : evenTaps;
    const fit = fitTaps(addScatter(taps, scatterMs, random));
    return { fit, isCovered: fit !== null && Math.abs(fit.bpm - bpm) <= fit.marginBpm };
  });
  return {
    coverage: mean(runs, ({ isCovered }) => Number(isCovered)),
    medianMarginBpm: median(runs, ({ fit }) => fit?.marginBpm),
  };
}

test.each([9, 16, 32, 64])(
  'with independent errors, the interval over %i taps covers the truth in 94% to 96% of runs',
  (tapCount) => {
    const { coverage } = simulateRuns(tapCount, 20);
    expect(coverage).toBeGreaterThan(0.94);
    expect(coverage).toBeLessThan(0.96);
  },
);

test('with independent errors, the median margin over 32 taps is under 0.3 BPM', () => {
  expect(simulateRuns(32, 20).medianMarginBpm).toBeLessThan(0.3);
});

test.each([
  { tapCount: 9, scatterMs: 0, driftMs: 20, minCoverage: 0.75 },
  { tapCount: 16, scatterMs: 0, driftMs: 20, minCoverage: 0.85 },
  { tapCount: 32, scatterMs: 0, driftMs: 20, minCoverage: 0.92 },
  { tapCount: 32, scatterMs: 10, driftMs: 15, minCoverage: 0.92 },
  { tapCount: 64, scatterMs: 20, driftMs: 10, minCoverage: 0.92 },
])(
  'with $driftMs ms of drift a beat, coverage over $tapCount taps is above $minCoverage',
  ({ tapCount, scatterMs, driftMs, minCoverage }) => {
    expect(simulateRuns(tapCount, scatterMs, driftMs).coverage).toBeGreaterThan(minCoverage);
  },
);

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
