import { FEATURE_COUNT } from '../../../src/tempo/featureExtractor';
import { createMeanRemover, getMeanCoefficient } from '../../../src/tempo/meanRemover';
import { CHANNEL_COUNT } from '../../../src/tempo/network';
import type { Differentiable } from './operation';

/** Overwrites channel 0 with the amplitude envelope, as the detector's channel filter does. */
export function insertEnvelope(channels: Float32Array, features: Float32Array): Differentiable {
  const channelCount = CHANNEL_COUNT;
  const featureCount = FEATURE_COUNT;
  const rowCount = channels.length / channelCount;
  for (let row = 0; row < rowCount; row++) {
    channels[row * channelCount] = features[row * featureCount];
  }

  function backpropagate(gradient: Float32Array): Float32Array {
    for (let row = 0; row < rowCount; row++) gradient[row * channelCount] = 0;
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
