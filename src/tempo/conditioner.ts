import { ANALYSIS_RATE } from './timeBase';

/** Full scale is 1. Anything beyond this is corrupt data, not sound. */
const MAX_AMPLITUDE = 16;
const HIGH_PASS_HZ = 15;
const POLE = 1 - (2 * Math.PI * HIGH_PASS_HZ) / ANALYSIS_RATE;

/**
 * Returns a function that removes NaN, infinities and DC offset from `samples` in place, before
 * any recursive filter sees them, and returns the mean square of the result.
 */
export function createConditioner(): (samples: Float32Array) => number {
  // The last input and output. A typed array keeps them unboxed.
  const state = new Float64Array(2);

  return (samples) => {
    const length = samples.length;
    const limit = MAX_AMPLITUDE;
    const pole = POLE;
    let previous = state[0];
    let output = state[1];
    let energy = 0;
    for (let index = 0; index < length; index++) {
      const sample = samples[index];
      const input = sample < limit && sample > -limit ? sample : previous;
      output = input - previous + pole * output;
      previous = input;
      samples[index] = output;
      energy += output * output;
    }
    state[0] = previous;
    state[1] = output;
    return energy / length;
  };
}
