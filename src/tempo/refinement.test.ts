import fc from 'fast-check';

import { createBeatCorrelogram, FLAT_CORRELOGRAM } from '../../test/correlograms';
import { refineTempo } from './refinement';

test('finds a fractional tempo within 0.05 BPM from a guess up to 1% off', () => {
  const tempos = fc.integer({ min: 4_000, max: 22_000 }).map((hundredths) => hundredths / 100);
  const factors = fc.double({ min: 0.99, max: 1.01, noNaN: true });
  const property = fc.property(tempos, factors, (bpm, factor) => {
    expect(refineTempo(createBeatCorrelogram(bpm), factor * bpm).bpm).toBeCloseTo(bpm, 1);
  });
  fc.assert(property, { seed: 1 });
});

test('keeps the guess when there is no peak', () => {
  expect(refineTempo(FLAT_CORRELOGRAM, 120)).toEqual({ bpm: 120, strength: 0 });
});
