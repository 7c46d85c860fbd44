import { getSmoothingCoefficient } from './timeBase';

const LOW_PASS_COEFFICIENT = getSmoothingCoefficient(0.015);
const MEAN_COEFFICIENT = getSmoothingCoefficient(3);
const LEVEL_FLOOR = 1e-6;

function getMeanMagnitude(band: Float32Array): number {
  const length = band.length;
  const { abs } = Math;
  let total = 0;
  for (let index = 0; index < length; index++) {
    total += abs(band[index]);
  }
  return total / length;
}

/**
 * Returns a function from one step of wavelet bands to their summed amplitude envelope: each band
 * is rectified and downsampled, and the sum is low-passed and has its mean removed. The result is
 * scaled to between -1 and 1, so it does not depend on the input level.
 */
export function createEnvelopeFollower(): (bands: Float32Array[]) => number {
  let envelope = 0;
  let mean = 0;
  let stepCount = 0;

  return (bands) => {
    let total = 0;
    for (let band = 0; band < bands.length; band++) {
      total += getMeanMagnitude(bands[band]);
    }
    stepCount++;
    envelope += Math.max(LOW_PASS_COEFFICIENT, 1 / stepCount) * (total - envelope);
    mean += Math.max(MEAN_COEFFICIENT, 1 / stepCount) * (envelope - mean);
    return (envelope - mean) / (envelope + mean + LEVEL_FLOOR);
  };
}
