import fc from 'fast-check';

import { createBeatCorrelogram, FLAT_CORRELOGRAM } from '../../test/correlograms';
import { findCandidates } from './candidates';
import { MAX_BPM, MIN_BPM } from './tempoRange';

test('any tempo of the range is among the candidates of its beat, within 2%', () => {
  const property = fc.property(fc.double({ min: MIN_BPM, max: MAX_BPM, noNaN: true }), (bpm) => {
    const candidates = findCandidates(createBeatCorrelogram(bpm).pooled);

    const errors = candidates.map((candidate) => Math.abs(candidate.bpm / bpm - 1));
    expect(Math.min(...errors)).toBeLessThan(0.02);
  });
  fc.assert(property, { seed: 1 });
});

test('the half and the double are candidates too', () => {
  const tempos = findCandidates(createBeatCorrelogram(100).pooled).map(({ bpm }) => bpm);

  expect(tempos).toEqual(
    expect.arrayContaining([expect.closeTo(50, 0), expect.closeTo(200, -0.7)]),
  );
});

test('silence still has a candidate', () => {
  expect(findCandidates(FLAT_CORRELOGRAM.pooled)).toHaveLength(1);
});
