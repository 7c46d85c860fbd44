import fc from 'fast-check';

import { generateSine } from '../../test/sound/sine';
import { createConditioner } from './conditioner';
import { ANALYSIS_RATE } from './timeBase';

test('leaves only finite samples, whatever the input', () => {
  const property = fc.property(fc.float32Array({ minLength: 1 }), (samples) => {
    createConditioner()(samples);

    expect(samples.every(Number.isFinite)).toBe(true);
  });
  fc.assert(property, { seed: 1, examples: [[Float32Array.of(NaN, Infinity, -Infinity, 0.5)]] });
});

test('removes a DC offset', () => {
  const samples = new Float32Array(ANALYSIS_RATE / 5).fill(0.5);

  createConditioner()(samples);

  expect(samples.at(-1)).toBeCloseTo(0, 5);
});

test('returns the mean square', () => {
  const sine = generateSine(1_000, { durationSeconds: 0.1, sampleRate: ANALYSIS_RATE });

  expect(createConditioner()(sine)).toBeCloseTo(0.5, 2);
});
