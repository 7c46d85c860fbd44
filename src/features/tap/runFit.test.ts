import { mean, range } from 'd3-array';
import { createRandom } from '../../../test/sound/random';
import { addScatter, generateTaps } from '../../../test/tapRuns';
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

test.each([9, 16, 32, 64])(
  'the interval over %i taps covers the truth in 94% to 96% of runs',
  (tapCount) => {
    const random = createRandom(tapCount);
    const coverage = mean(range(5000), () => {
      const bpm = random.uniform(40, 220);
      const fit = fitTaps(addScatter(generateTaps(bpm, tapCount), 20, random));
      return Number(fit !== null && Math.abs(fit.bpm - bpm) <= fit.marginBpm);
    });
    expect(coverage).toBeGreaterThan(0.94);
    expect(coverage).toBeLessThan(0.96);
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
