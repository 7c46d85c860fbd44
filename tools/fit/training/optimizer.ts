import * as tf from '@tensorflow/tfjs';

import { readValues } from './operation';
import { convertToTensors, type Parameters } from './parameters';

const MOMENTUM = 0.9;
const WEIGHT_DECAY = 0.15;
/** Gives an update the root mean square that Adam's typically has. */
const UPDATE_RMS = 0.2;
const NEWTON_SCHULZ_COEFFICIENTS = [3.4445, -4.775, 2.0315];
const NEWTON_SCHULZ_ITERATIONS = 5;

function normalize(matrix: tf.Tensor): tf.Tensor {
  return tf.div(matrix, tf.add(tf.norm(matrix), 1e-12));
}

/** Brings every singular value of `matrix` near 1. */
function orthogonalize(matrix: tf.Tensor): tf.Tensor {
  const [linear, cubic, quintic] = NEWTON_SCHULZ_COEFFICIENTS;
  let result = normalize(matrix);
  for (let iteration = 0; iteration < NEWTON_SCHULZ_ITERATIONS; iteration++) {
    const gram = tf.matMul(tf.transpose(result), result);
    const polynomial = tf.add(tf.mul(cubic, gram), tf.mul(quintic, tf.matMul(gram, gram)));
    result = tf.add(tf.mul(linear, result), tf.matMul(result, polynomial));
  }
  return result;
}

/**
 * Returns a function that takes one Muon step, orthogonalised momentum with weight decay, and
 * returns the new parameters. `shardGradients` are summed.
 */
export function createOptimizer(initialParameters: Parameters) {
  const layers = convertToTensors(initialParameters).map((tensor) => ({
    parameters: tf.variable(tensor),
    velocity: tf.variable(tf.zerosLike(tensor)),
  }));

  return (shardGradients: Parameters[], learningRate: number): Parameters =>
    tf.tidy(() => {
      const shards = shardGradients.map(convertToTensors);
      return layers.map(({ parameters, velocity }, index) => {
        const gradient = normalize(tf.addN(shards.map((shard) => shard[index])));
        velocity.assign(tf.add(gradient, tf.mul(MOMENTUM, velocity)));
        const direction = orthogonalize(tf.add(gradient, tf.mul(MOMENTUM, velocity)));
        const stepSize = learningRate * UPDATE_RMS * Math.sqrt(Math.max(...parameters.shape));
        const decayed = tf.mul(1 - learningRate * WEIGHT_DECAY, parameters);
        parameters.assign(tf.sub(decayed, tf.mul(stepSize, direction)));
        return readValues(parameters);
      });
    });
}
