import * as tf from '@tensorflow/tfjs';

import type { LayerShape } from '../../../src/tempo/denseLayer';

/** Moves the rows of `input` down by `rowCount`, or up if it is negative, filling with zeros. */
function shiftRows(input: tf.Tensor, rowCount: number): tf.Tensor {
  if (rowCount === 0) return input;
  const [height, width] = input.shape;
  const zeros = tf.zeros([Math.abs(rowCount), width]);
  return rowCount > 0
    ? tf.concat([zeros, tf.slice(input, 0, height - rowCount)])
    : tf.concat([tf.slice(input, -rowCount), zeros]);
}

/**
 * Applies a dense layer to the concatenation of `input` delayed by each of `rowDelays`.
 * The gradient is written out with explicit transposes: the built-in one passes transpose flags
 * to matMul, which takes the wasm backend off its SIMD kernel.
 */
export function applyLayer(
  { inputCount, isRectified }: LayerShape,
  parameters: tf.Tensor,
  input: tf.Tensor,
  rowDelays = [0],
): tf.Tensor {
  const width = inputCount / rowDelays.length;
  const getTapWeights = (matrix: tf.Tensor, tap: number) => tf.slice(matrix, tap * width, width);

  function gradFunc(outputGradient: tf.Tensor, [rows, matrix, output]: tf.Tensor[]) {
    const gradient = isRectified ? tf.mul(outputGradient, tf.step(output)) : outputGradient;
    const tapGradients = rowDelays.map((delay) => shiftRows(gradient, -delay));
    const inputGradients = tapGradients.map((tapGradient, tap) =>
      tf.matMul(tapGradient, tf.transpose(getTapWeights(matrix, tap))),
    );
    const columns = tf.transpose(rows);
    const weightGradients = tapGradients.map((tapGradient) => tf.matMul(columns, tapGradient));
    const biasGradient = tf.matMul(tf.fill([1, rows.shape[0]], 1), gradient);
    return [tf.addN(inputGradients), tf.concat([...weightGradients, biasGradient])];
  }

  return tf.customGrad((_input, _parameters, save) => {
    const products = rowDelays.map((delay, tap) =>
      tf.matMul(shiftRows(input, delay), getTapWeights(parameters, tap)),
    );
    const total = tf.add(tf.addN(products), tf.slice(parameters, inputCount));
    const value = isRectified ? tf.relu(total) : total;
    (save as tf.GradSaveFunc)([input, parameters, value]);
    return { value, gradFunc };
  })(input, parameters);
}
