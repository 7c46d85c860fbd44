import { getSmoothingCoefficient } from './timeBase';

const LOW_PASS_COEFFICIENT = getSmoothingCoefficient(0.015);
const MEAN_COEFFICIENT = getSmoothingCoefficient(3);
const LEVEL_FLOOR = 1e-6;

/**
 * Returns a function from one step of band amplitudes to their envelope: the low-passed sum,
 * relative to its mean, which gives 0. The square root tempers peaks but keeps accents distinct.
 */
export function createEnvelopeFollower(): (amplitudes: Float32Array) => number {
  let envelope = 0;
  let mean = 0;
  let stepCount = 0;

  return (amplitudes) => {
    let total = 0;
    for (let index = 0; index < amplitudes.length; index++) total += amplitudes[index];
    stepCount++;
    envelope += Math.max(LOW_PASS_COEFFICIENT, 1 / stepCount) * (total - envelope);
    mean += Math.max(MEAN_COEFFICIENT, 1 / stepCount) * (envelope - mean);
    return Math.sqrt((envelope + LEVEL_FLOOR) / (mean + LEVEL_FLOOR)) - 1;
  };
}
