import fc from 'fast-check';

import { createConfidenceSmoother } from './confidence';

const smooth = (probabilities: number[]) => probabilities.map(createConfidenceSmoother());

test('a clear beat is confident at the first hop', () => {
  expect(smooth([0.999])[0]).toBeGreaterThan(0.5);
});

test('one marginal hop is not confident', () => {
  expect(Math.max(...smooth([0.1, 0.9, 0.1]))).toBeLessThan(0.5);
});

test('one poor hop does not end the confidence', () => {
  expect(smooth([0.99, 0.99, 0.99, 0.99, 0.1]).at(-1)).toBeGreaterThan(0.5);
});

test('stays between 0 and 1, also when rounding takes a probability above 1', () => {
  const probabilities = fc.array(fc.double({ min: 0, max: 1 + 1e-9, noNaN: true }));
  const property = fc.property(probabilities, (values) => {
    expect(smooth(values).every((confidence) => confidence > 0 && confidence < 1)).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});
