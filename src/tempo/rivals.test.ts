import fc from 'fast-check';

import { selectRivals } from './rivals';
import { clampBpm, MAX_BPM, MIN_BPM } from './tempoRange';

function select(bpm: number, scores: [number, number][], currentRivals: number[] = []) {
  const scoredTempos = scores.map(([tempo, probability]) => ({ bpm: tempo, probability }));
  return selectRivals(scoredTempos, bpm, currentRivals, (tempo) => tempo + 0.25);
}

test('ranks metrical relatives by probability, as exact multiples of the reading', () => {
  expect(
    select(90, [
      [135.4, 0.3],
      [179, 0.1],
      [45, 0.05],
    ]),
  ).toEqual([135, 180]);
});

test('offers a probable unrelated tempo, refined', () => {
  expect(
    select(120, [
      [60, 0.3],
      [103, 0.2],
    ]),
  ).toEqual([60, 103.25]);
});

test('keeps the current rivals and their order against slightly better ones', () => {
  expect(
    select(
      90,
      [
        [60, 0.15],
        [135, 0.14],
        [45, 0.13],
        [180, 0.1],
      ],
      [180, 135],
    ),
  ).toEqual([180, 135]);
});

test('always gives two tempos in range, one of them the half or the double', () => {
  const tempos = fc.double({ min: MIN_BPM, max: MAX_BPM, noNaN: true });
  const scores = fc.array(fc.tuple(tempos, fc.double({ min: 0, max: 1, noNaN: true })));
  const property = fc.property(tempos, scores, (bpm, scoredTempos) => {
    const rivals = select(bpm, scoredTempos);

    expect(rivals).toEqual([clampBpm(rivals[0]), clampBpm(rivals[1])]);
    expect(rivals.some((rival) => rival === bpm / 2 || rival === bpm * 2)).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});
