import { applyDenseLayer, createDenseLayer, type DenseLayer } from './denseLayer';
import { FEATURE_COUNT } from './featureExtractor';
import { createMeanRemover } from './meanRemover';
import {
  CHANNEL_COUNT,
  DILATIONS,
  FILTER_WIDTH,
  LAYER_SHAPES,
  TAP_COUNT,
  type Weights,
} from './network';
import { BATCH_STEPS } from './timeBase';

/** Returns a function that adds a causal dilated convolution of `batch` to it, in place. */
function createResidualConvolution(layer: DenseLayer, dilation: number) {
  const width = FILTER_WIDTH;
  const batchLength = BATCH_STEPS * width;
  const delayLength = (TAP_COUNT - 1) * dilation * width;
  const history = new Float32Array(delayLength + batchLength);
  const taps = new Float32Array(TAP_COUNT * batchLength);
  const residual = new Float32Array(batchLength);

  return (batch: Float32Array) => {
    history.copyWithin(0, batchLength);
    history.set(batch, delayLength);
    let offset = 0;
    for (let row = 0; row < batchLength; row += width) {
      for (let start = row; start <= row + delayLength; start += dilation * width) {
        for (let index = start, end = start + width; index < end; index++) {
          taps[offset++] = history[index];
        }
      }
    }
    applyDenseLayer(layer, taps, residual);
    for (let index = 0; index < batchLength; index++) batch[index] += residual[index];
  };
}

/**
 * Compresses rows of the last layer's outputs to between -1 and 1 (softsign), so that one loud
 * noise cannot dominate the autocorrelation, and overwrites channel 0 with the wavelet envelope.
 */
export function applyOutputActivation(channels: Float32Array, features: Float32Array): void {
  const channelCount = CHANNEL_COUNT;
  const featureCount = FEATURE_COUNT;
  for (let row = 0, index = 0; index < channels.length; row++) {
    channels[index++] = features[row * featureCount];
    for (const end = (row + 1) * channelCount; index < end; index++) {
      const value = channels[index];
      channels[index] = value / (1 + Math.abs(value));
    }
  }
}

/**
 * Returns the fitted causal filter. It maps BATCH_STEPS rows of features to as many rows of
 * CHANNEL_COUNT zero-mean values, in a reused array. Channel 0 is the amplitude envelope itself.
 */
export function createChannelFilter(weights: Weights): (features: Float32Array) => Float32Array {
  const layers = LAYER_SHAPES.channelFilter.map((shape, index) =>
    createDenseLayer(shape, weights.channelFilter[index]),
  );
  const convolutions = DILATIONS.map((dilation, index) =>
    createResidualConvolution(layers[index + 1], dilation),
  );
  const removeMeans = createMeanRemover(CHANNEL_COUNT);
  const hidden = new Float32Array(BATCH_STEPS * FILTER_WIDTH);
  const channels = new Float32Array(BATCH_STEPS * CHANNEL_COUNT);

  return (features) => {
    applyDenseLayer(layers[0], features, hidden);
    for (const convolve of convolutions) convolve(hidden);
    applyDenseLayer(layers[layers.length - 1], hidden, channels);
    applyOutputActivation(channels, features);
    removeMeans(channels);
    return channels;
  };
}
