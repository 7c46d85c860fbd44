import * as tf from '@tensorflow/tfjs';
import { range } from 'd3-array';

import { CANDIDATE_COUNT, type Candidate } from '../../../src/tempo/candidates';
import { FEATURE_COUNT } from '../../../src/tempo/featureExtractor';
import {
  CHANNEL_COUNT,
  DILATIONS,
  LAYER_SHAPES,
  TAP_COUNT,
  type PerLayer,
} from '../../../src/tempo/network';
import { concatenateSignals, splitIntoFrames } from '../../../test/sound/signal';
import type { Batch } from './batch';
import { applyActivation, removeMeans } from './channelOperations';
import { applyLayer } from './layerOperations';
import { applyOperation } from './operation';
import { CANDIDATE_FEATURE_COUNT, computeWindowFeatures } from './windowFeatures';

export interface Prediction {
  /** The candidates of each window. */
  candidates: Candidate[][];
  /** One row of CANDIDATE_COUNT logits per window. */
  logits: tf.Tensor;
}

function filterChannels(parameters: tf.Tensor[], { features, excerptCount }: Batch): tf.Tensor {
  const shapes = LAYER_SHAPES.channelFilter;
  const applyFilterLayer = (index: number, input: tf.Tensor, rowDelays?: number[]) =>
    applyLayer(shapes[index], parameters[index], input, rowDelays);

  const input = tf.tensor(features, [features.length / FEATURE_COUNT, FEATURE_COUNT]);
  let hidden = applyFilterLayer(0, input);
  DILATIONS.forEach((dilation, index) => {
    const rowDelays = range(TAP_COUNT - 1, -1, -1).map((tap) => tap * dilation * excerptCount);
    hidden = tf.add(hidden, applyFilterLayer(index + 1, hidden, rowDelays));
  });
  const outputs = applyFilterLayer(shapes.length - 1, hidden);
  const channels = applyOperation(outputs, CHANNEL_COUNT, (rows) =>
    applyActivation(rows, features),
  );
  return applyOperation(channels, CHANNEL_COUNT, (rows) =>
    removeMeans(rows, excerptCount * CHANNEL_COUNT),
  );
}

function scoreCandidates(parameters: tf.Tensor[], input: tf.Tensor, batch: Batch): tf.Tensor {
  const [firstShape, ...laterShapes] = LAYER_SHAPES.score;
  const width = firstShape.outputCount;
  const hidden = tf.mul(
    tf.reshape(applyLayer(firstShape, parameters[0], input), [-1, CANDIDATE_COUNT, width]),
    tf.reshape(batch.dropoutGains, [-1, 1, width]),
  );
  const outputs = laterShapes.reduce(
    (rows, shape, index) => applyLayer(shape, parameters[index + 1], rows),
    tf.reshape(hidden, [-1, width]),
  );
  return tf.reshape(tf.sum(outputs, 1), [-1, CANDIDATE_COUNT]);
}

/** The differentiable, batched equivalent of the detector from its features to its logits. */
export function predictTempos(parameters: PerLayer<tf.Tensor>, batch: Batch): Prediction {
  let candidates: Candidate[][] = [];
  const channels = filterChannels(parameters.channelFilter, batch);
  const scoreInputs = applyOperation(channels, CANDIDATE_FEATURE_COUNT, (values) => {
    const results = batch.windows.map((window) =>
      computeWindowFeatures(values, batch.excerptCount, window),
    );
    candidates = results.map((result) => result.candidates);
    return {
      output: concatenateSignals(...results.map(({ features }) => features)),
      backpropagate(outputGradient) {
        const gradient = new Float32Array(values.length);
        splitIntoFrames(outputGradient, results[0].features.length).forEach((rows, index) =>
          results[index].backpropagate(rows, gradient),
        );
        return gradient;
      },
    };
  });
  return { candidates, logits: scoreCandidates(parameters.score, scoreInputs, batch) };
}
