import * as tf from '@tensorflow/tfjs';

/** The result of a differentiable function on plain arrays. */
export interface Differentiable {
  output: Float32Array;
  /** Maps the gradient with respect to `output` to that with respect to the input. */
  backpropagate(outputGradient: Float32Array): Float32Array;
}

export function readValues(tensor: tf.Tensor): Float32Array {
  return tensor.dataSync<'float32'>();
}

/** Applies `compute` as a TensorFlow.js operation whose result has `columnCount` columns. */
export function applyOperation(
  input: tf.Tensor,
  columnCount: number,
  compute: (values: Float32Array) => Differentiable,
): tf.Tensor {
  return tf.customGrad(() => {
    const { output, backpropagate } = compute(readValues(input));
    return {
      value: tf.tensor(output, [output.length / columnCount, columnCount]),
      gradFunc: (gradient: tf.Tensor) =>
        tf.tensor(backpropagate(readValues(gradient)), input.shape),
    };
  })(input);
}
