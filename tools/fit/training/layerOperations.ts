import * as tf from '@tensorflow/tfjs';

import type { LayerShape } from '../../../src/tempo/denseLayer';

/**
 * A matrix product with explicit transposes in its gradient. The built-in gradient passes
 * transpose flags to matMul, which takes the wasm backend off its SIMD kernel.
 */
function multiplyMatrices(input: tf.Tensor, weights: tf.Tensor): tf.Tensor {
  return tf.customGrad((_input, _weights, save) => {
    (save as tf.GradSaveFunc)([tf.transpose(input), tf.transpose(weights)]);
    return {
      value: tf.matMul(input, weights),
      gradFunc: (gradient: tf.Tensor, [transposedInput, transposedWeights]: tf.Tensor[]) => [
        tf.matMul(gradient, transposedWeights),
        tf.matMul(transposedInput, gradient),
      ],
    };
  })(input, weights);
}

/** Moves the rows of `input` down by `rowCount`, and fills the top with zeros. */
function delayRows(input: tf.Tensor, rowCount: number): tf.Tensor {
  if (rowCount === 0) return input;
  const [height, width] = input.shape;
  return tf.customGrad(() => ({
    value: tf.concat([tf.zeros([rowCount, width]), tf.slice(input, 0, height - rowCount)]),
    gradFunc: (gradient: tf.Tensor) =>
      tf.concat([tf.slice(gradient, rowCount), tf.zeros([rowCount, width])]),
  }))(input);
}

/** Applies a dense layer to the concatenation of `input` delayed by each of `rowDelays`. */
export function applyLayer(
  { inputCount, isRectified }: LayerShape,
  parameters: tf.Tensor,
  input: tf.Tensor,
  rowDelays = [0],
): tf.Tensor {
  const blocks = tf.split(parameters, [...rowDelays.map(() => inputCount / rowDelays.length), 1]);
  const inputs = [
    ...rowDelays.map((delay) => delayRows(input, delay)),
    tf.ones([input.shape[0], 1]),
  ];
  const output = inputs
    .map((rows, index) => multiplyMatrices(rows, blocks[index]))
    .reduce((total, product) => tf.add(total, product));
  return isRectified ? tf.relu(output) : output;
}
