import fc from 'fast-check';

import { createBeatCorrelogram, FLAT_CORRELOGRAM } from '../../test/correlograms';
import { addPeriodicAttacks } from '../../test/periodicAttacks';
import { createAttackCorrelator } from './attackCorrelator';
import { refineTempo, refineWithAttacks } from './refinement';
import { convertBpmToLag } from './timeBase';

const ATTACK_OPTIONS = { maxLagSeconds: 8, memorySeconds: 16 };
const tempos = fc.integer({ min: 4_000, max: 22_000 }).map((hundredths) => hundredths / 100);

test('finds a fractional tempo within 0.05 BPM from a guess up to 1% off', () => {
  const factors = fc.double({ min: 0.99, max: 1.01, noNaN: true });
  const property = fc.property(tempos, factors, (bpm, factor) => {
    expect(refineTempo(createBeatCorrelogram(bpm), factor * bpm).bpm).toBeCloseTo(bpm, 1);
  });
  fc.assert(property, { seed: 1 });
});

test.each([95, 105])('finds a distant tempo of %i from a guess of 100', (bpm) => {
  expect(refineTempo(createBeatCorrelogram(bpm), 100).bpm).toBeCloseTo(bpm, 1);
});

test('keeps the guess when there is no peak', () => {
  expect(refineTempo(FLAT_CORRELOGRAM, 120)).toEqual({ bpm: 120, strength: 0 });
});

test('attacks give a tempo within 0.02% from a guess up to 0.2% off', () => {
  const factors = fc.double({ min: 0.998, max: 1.002, noNaN: true });
  const property = fc.property(tempos, factors, (bpm, factor) => {
    const attacks = createAttackCorrelator(ATTACK_OPTIONS);
    addPeriodicAttacks(attacks.addStep, convertBpmToLag(bpm), 10);

    const refinedBpm = refineWithAttacks(FLAT_CORRELOGRAM, attacks, factor * bpm);

    expect(Math.abs(refinedBpm / bpm - 1)).toBeLessThan(0.0002);
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});

test('without attacks the channels decide', () => {
  const attacks = createAttackCorrelator(ATTACK_OPTIONS);

  expect(refineWithAttacks(createBeatCorrelogram(123.7), attacks, 124)).toBeCloseTo(123.7, 1);
});
