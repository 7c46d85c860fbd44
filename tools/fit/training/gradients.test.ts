import * as tf from '@tensorflow/tfjs';
import { sum } from 'd3-array';

import { FEATURE_COUNT } from '../../../src/tempo/featureExtractor';
import { CHANNEL_COUNT } from '../../../src/tempo/network';
import { createRandom } from '../../../test/sound/random';
import { applyGain, mixSignals } from '../../../test/sound/signal';
import { initializeBackend } from './backend';
import { applyActivation, removeMeans } from './channelOperations';
import { sumLagProducts } from './lagProducts';
import { applyLayer } from './layerOperations';
import { readValues, type Differentiable } from './operation';
import { CANDIDATE_FEATURE_COUNT, computeWindowFeatures } from './windowFeatures';

const STEP_COUNT = 150;
/** Small enough to leave the candidates as they are. */
const EPSILON = 1e-4;

beforeAll(initializeBackend);

function drawValues(length: number, seed: number): Float32Array {
  const random = createRandom(seed);
  return new Float32Array(length).map(() => random.normal(0, 1));
}

const dot = (first: Float32Array, second: Float32Array) =>
  sum(first, (value, index) => value * second[index]);

function computeScoreInputs(channels: Float32Array): Differentiable {
  const window = { excerptIndex: 0, firstStep: 0, stepCount: STEP_COUNT, bpm: null };
  const { features, backpropagate } = computeWindowFeatures(channels, 1, window);
  return {
    // The last input of a row, the salience, is treated as a constant.
    output: features.map((value, index) => ((index + 1) % CANDIDATE_FEATURE_COUNT ? value : 0)),
    backpropagate(outputGradient) {
      const gradient = new Float32Array(channels.length);
      backpropagate(outputGradient, gradient);
      return gradient;
    },
  };
}

function convolve(values: Float32Array): Differentiable {
  const shape = { inputCount: 2 * CHANNEL_COUNT, outputCount: 3, isRectified: false };
  const parameters = tf.randomNormal([shape.inputCount + 1, shape.outputCount], 0, 1, 'float32', 1);
  const input = tf.tensor(values, [STEP_COUNT, CHANNEL_COUNT]);
  const apply = (rows: tf.Tensor) => tf.reshape(applyLayer(shape, parameters, rows, [4, 0]), [-1]);
  return {
    output: readValues(apply(input)),
    backpropagate: (gradient) => readValues(tf.grad(apply)(input, gradient)),
  };
}

test.each([
  [
    'the output activation',
    (values: Float32Array) => applyActivation(values, drawValues(STEP_COUNT * FEATURE_COUNT, 4)),
  ],
  ['the mean removal', (values: Float32Array) => removeMeans(values, CHANNEL_COUNT)],
  ['the lag products', sumLagProducts],
  ['the score inputs', computeScoreInputs],
  ['a convolution', convolve],
])('the gradient of %s matches a finite difference', (_, compute) => {
  const input = drawValues(STEP_COUNT * CHANNEL_COUNT, 1);
  const direction = drawValues(input.length, 2);
  const computeAt = (distance: number) =>
    compute(mixSignals(input, applyGain(direction, distance)));
  const { output, backpropagate } = computeAt(0);
  const outputWeights = drawValues(output.length, 3);
  const [before, after] = [-EPSILON, EPSILON].map((distance) =>
    dot(computeAt(distance).output, outputWeights),
  );

  const slope = dot(backpropagate(outputWeights), direction);

  expect((after - before) / (2 * EPSILON) / slope).toBeCloseTo(1, 1);
});
