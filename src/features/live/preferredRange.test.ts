import fc from 'fast-check';
import { foldIntoRange, PREFERRED_RANGES } from './preferredRange';

test.each([
  [87.5, 'auto', 87.5],
  [87.5, '90-180', 175],
  [175, '70-140', 87.5],
  [42, '110-220', 168],
  [128, '70-140', 128],
  [120.04, '60-120', 120.04],
] as const)('%f in the range %s reads %f', (bpm, rangeId, expectedBpm) => {
  expect(foldIntoRange(bpm, rangeId)).toBe(expectedBpm);
});

test('a tempo on the boundary stays at the end where it was', () => {
  expect(foldIntoRange(139.9, '70-140', 70.3)).toBe(69.95);
});

test('the result is an octave of the input, inside the range', () => {
  const property = fc.property(
    fc.integer({ min: 4000, max: 22_000 }).map((hundredths) => hundredths / 100),
    fc.constantFrom('60-120', '70-140', '90-180', '110-220'),
    (bpm, rangeId) => {
      const foldedBpm = foldIntoRange(bpm, rangeId);
      const octaveCount = Math.log2(foldedBpm / bpm);
      expect(octaveCount).toBeCloseTo(Math.round(octaveCount), 9);
      expect(foldedBpm).toBeGreaterThanOrEqual(PREFERRED_RANGES[rangeId].min - 0.5);
      expect(foldedBpm).toBeLessThanOrEqual(PREFERRED_RANGES[rangeId].max + 0.5);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
