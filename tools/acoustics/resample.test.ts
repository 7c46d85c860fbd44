import { applyGain, measurePeak, mixSignals } from '../../test/sound/signal';
import { generateSine } from '../../test/sound/sine';
import { changeSpeed, resample } from './resample';

function generateTone(frequencyHz: number, sampleRate: number, length = sampleRate / 10) {
  return generateSine(frequencyHz, { durationSeconds: length / sampleRate, sampleRate });
}

/** Leaves out both ends, where the kernel reaches beyond the signal. */
function measureError(actual: Float32Array, expected: Float32Array): number {
  return measurePeak(mixSignals(actual, applyGain(expected, -1)).subarray(50, -50));
}

test.each([
  [48_000, 11_000],
  [22_050, 44_100],
])('keeps the frequency, phase and level of a tone from %i to %i Hz', (fromRate, toRate) => {
  const resampled = resample(generateTone(1_000, fromRate), fromRate, toRate);

  expect(measureError(resampled, generateTone(1_000, toRate))).toBeLessThan(0.01);
});

test('removes a tone above the new Nyquist frequency', () => {
  const resampled = resample(generateTone(8_000, 48_000), 48_000, 11_025);

  expect(measureError(resampled, new Float32Array())).toBeLessThan(0.01);
});

test('changeSpeed shortens the signal and raises its pitch', () => {
  const faster = changeSpeed(generateTone(400, 8_000, 1_000), 1.25);

  expect(faster).toHaveLength(800);
  expect(measureError(faster, generateTone(500, 8_000, 800))).toBeLessThan(0.01);
});
