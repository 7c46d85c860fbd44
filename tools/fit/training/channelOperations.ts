import { applyOutputActivation } from '../../../src/tempo/channelFilter';
import { createMeanRemover, getMeanCoefficient } from '../../../src/tempo/meanRemover';
import { CHANNEL_COUNT } from '../../../src/tempo/network';
import type { Differentiable } from './operation';

/** The detector's `applyOutputActivation`. Channel 0 does not depend on `channels`. */
export function applyActivation(channels: Float32Array, features: Float32Array): Differentiable {
  applyOutputActivation(channels, features);

  function backpropagate(gradient: Float32Array): Float32Array {
    const channelCount = CHANNEL_COUNT;
    for (let index = 0; index < gradient.length; index++) {
      const distanceToLimit = 1 - Math.abs(channels[index]);
      gradient[index] *= distanceToLimit * distanceToLimit;
    }
    for (let index = 0; index < gradient.length; index += channelCount) gradient[index] = 0;
    return gradient;
  }
  return { output: channels, backpropagate };
}

/** The detector's mean removal, on rows of `columnCount` values. */
export function removeMeans(rows: Float32Array, columnCount: number): Differentiable {
  createMeanRemover(columnCount)(rows);

  function backpropagate(gradient: Float32Array): Float32Array {
    const meanGradients = new Float64Array(columnCount);
    for (let step = rows.length / columnCount - 1; step >= 0; step--) {
      const coefficient = getMeanCoefficient(step);
      for (let column = 0; column < columnCount; column++) {
        const index = step * columnCount + column;
        gradient[index] += coefficient * (meanGradients[column] - gradient[index]);
        meanGradients[column] -= gradient[index];
      }
    }
    return gradient;
  }
  return { output: rows, backpropagate };
}
