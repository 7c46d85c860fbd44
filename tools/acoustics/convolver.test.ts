import { generateNoise } from '../../test/sound/noise';
import { measurePeak, mixInto } from '../../test/sound/signal';
import { createConvolver } from './convolver';

test('equals direct convolution across block boundaries', () => {
  const noise = generateNoise({ durationSeconds: 2, sampleRate: 8_000, seed: 1 });
  const impulseResponse = new Float32Array(700);
  impulseResponse[3] = 1;
  impulseResponse[699] = 0.5;

  const residual = createConvolver(impulseResponse)(noise);
  mixInto(residual, noise, 3, -1);
  mixInto(residual, noise, 699, -0.5);

  expect(measurePeak(residual)).toBeLessThan(1e-6);
});
