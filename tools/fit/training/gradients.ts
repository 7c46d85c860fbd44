import * as tf from '@tensorflow/tfjs';

import type { Batch } from './batch';
import { computeLoss } from './loss';
import { predictTempos } from './model';
import { readValues } from './operation';
import { convertToTensors, groupByNetwork, type Parameters } from './parameters';

export type GradientResult = { loss: number; gradients: Parameters };

export function computeGradients(parameters: Parameters, batch: Batch): GradientResult {
  const labels = batch.windows.map(({ bpm }) => bpm);
  const differentiate = tf.valueAndGrads((...layers) =>
    computeLoss(predictTempos(groupByNetwork(layers), batch), labels),
  );
  return tf.tidy(() => {
    const { value, grads } = differentiate(convertToTensors(parameters));
    return { loss: readValues(value)[0], gradients: grads.map(readValues) };
  });
}
