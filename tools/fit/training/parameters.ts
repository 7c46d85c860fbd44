import * as tf from '@tensorflow/tfjs';

import { countParameters } from '../../../src/tempo/denseLayer';
import { LAYER_SHAPES, type PerLayer, type Weights } from '../../../src/tempo/network';
import type { Random } from '../../../test/sound/random';

/** One array per layer: those of the channel filter, then those of the score. */
export type Parameters = Float32Array[];

const WEIGHT_DECIMALS = 4;
const ALL_SHAPES = [...LAYER_SHAPES.channelFilter, ...LAYER_SHAPES.score];

export function groupByNetwork<T>(layers: T[]): PerLayer<T> {
  const filterLayerCount = LAYER_SHAPES.channelFilter.length;
  return {
    channelFilter: layers.slice(0, filterLayerCount),
    score: layers.slice(filterLayerCount),
  };
}

export function convertToTensors(parameters: Parameters): tf.Tensor[] {
  return ALL_SHAPES.map(({ inputCount, outputCount }, index) =>
    tf.tensor(parameters[index], [inputCount + 1, outputCount]),
  );
}

/** Returns normal weights scaled by each layer's fan-in, and zero biases. */
export function initializeParameters(random: Random): Parameters {
  return ALL_SHAPES.map((shape) =>
    new Float32Array(countParameters(shape))
      .map(() => random.normal(0, 0.8 / Math.sqrt(shape.inputCount)))
      .fill(0, -shape.outputCount),
  );
}

export function convertToWeights(parameters: Parameters): Weights {
  const round = (value: number) => Number(value.toFixed(WEIGHT_DECIMALS));
  return groupByNetwork(parameters.map((layer) => Array.from(layer, round)));
}
