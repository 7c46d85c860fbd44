import { maxIndex, sum } from 'd3-array';
import fc from 'fast-check';

import { measureEnergy } from '../../test/sound/signal';
import { generateSine } from '../../test/sound/sine';
import { ANALYSIS_RATE, STEP_LENGTH, STEPS_PER_SECOND } from './timeBase';
import { createWaveletTransform } from './wavelet';

const INPUT_LENGTH = STEP_LENGTH / 2;

test('preserves the energy of any signal across steps', () => {
  const steps = fc.int8Array({ minLength: INPUT_LENGTH, maxLength: INPUT_LENGTH });
  const property = fc.property(steps, (values) => {
    const samples = Float32Array.from(values, (value) => value / 128);
    const transform = createWaveletTransform();

    const energy = sum([samples, new Float32Array(INPUT_LENGTH)], (step) =>
      sum(transform(step), measureEnergy),
    );

    expect(energy).toBeCloseTo(measureEnergy(samples), 3);
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});

test('has four vanishing moments: a cubic leaves no detail', () => {
  const cubic = new Float32Array(INPUT_LENGTH).map((_, index) => (index / 8) ** 3);

  const finestDetail = createWaveletTransform()(cubic)[4];

  expect(finestDetail[5]).toBeCloseTo(0, 6);
});

test.each([
  [150, 0],
  [500, 1],
  [1_000, 2],
  [2_000, 3],
  [4_000, 4],
])('puts %i Hz in band %i', (frequencyHz, band) => {
  const signal = { durationSeconds: 1 / STEPS_PER_SECOND, sampleRate: ANALYSIS_RATE / 2 };

  const bands = createWaveletTransform()(generateSine(frequencyHz, signal));

  expect(maxIndex(bands, measureEnergy)).toBe(band);
});
