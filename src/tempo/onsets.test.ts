import { MEL_BAND_COUNT } from './melSpectrum';
import { createOnsetDetector } from './onsets';

/** Returns the onsets when the lowest band of a steady spectrum is multiplied by `factor`. */
function detectStep(factor: number, lowestLevel = 1, otherLevel = lowestLevel): number[] {
  const detectOnsets = createOnsetDetector();
  const magnitudes = new Float32Array(MEL_BAND_COUNT).fill(otherLevel).fill(lowestLevel, 0, 1);
  for (let step = 0; step < 200; step++) detectOnsets(magnitudes);
  magnitudes[0] *= factor;
  return [...detectOnsets(magnitudes)];
}

test('a rise is an onset in its own group of bands only', () => {
  const [lowest, ...others] = detectStep(4);

  expect(lowest).toBeCloseTo(Math.log1p(Math.log(3)), 1);
  expect(Math.max(...others)).toBe(0);
});

test('a fall is not an onset', () => {
  expect(detectStep(0.25)[0]).toBe(0);
});

test('the strength does not depend on the level', () => {
  expect(detectStep(4, 0.001)[0]).toBeCloseTo(detectStep(4, 1)[0], 2);
});

test('a rise 80 dB below the other bands is ignored', () => {
  expect(detectStep(4, 1e-4, 1)[0]).toBeLessThan(0.05);
});
