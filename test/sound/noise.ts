import { createFilter } from './filters';
import { createRandom } from './random';
import { generateSilence, setLevel, type SignalOptions } from './signal';

export interface NoiseOptions extends SignalOptions {
  seed: number;
  /** RMS level. The default is -20. */
  levelDbfs?: number;
  /** Low-pass cutoff, for rumble. Without it the noise is white. */
  cutoffHz?: number;
}

export function generateNoise(options: NoiseOptions): Float32Array {
  const { seed, sampleRate, levelDbfs = -20, cutoffHz } = options;
  const random = createRandom(seed);
  const white = generateSilence(options).map(() => random.uniform(-1, 1));
  const noise = cutoffHz ? white.map(createFilter('lowPass', cutoffHz, sampleRate)) : white;
  return setLevel(noise, levelDbfs);
}
