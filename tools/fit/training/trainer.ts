import { mean, range } from 'd3-array';
import { Piscina } from 'piscina';

import type { Weights } from '../../../src/tempo/network';
import { createRandom } from '../../../test/sound/random';
import type { ExampleSet } from '../examples/dataset';
import { drawSeed } from '../examples/rendering';
import { bundleWorker } from '../workerBundle';
import { initializeBackend } from './backend';
import type { GradientResult } from './gradients';
import type { GradientTask } from './gradientWorker';
import { createOptimizer } from './optimizer';
import { convertToWeights, initializeParameters } from './parameters';

/** Fixed, so that the result does not depend on the number of cores. */
const SHARD_COUNT = 2;
const PEAK_LEARNING_RATE = 0.012;
const WARM_UP_ITERATIONS = 50;
const LOG_INTERVAL = 250;

export interface TrainingOptions {
  iterations: number;
  seed: number;
}

function getLearningRate(iteration: number, iterationCount: number): number {
  const warmUp = Math.min(1, (iteration + 1) / WARM_UP_ITERATIONS);
  return PEAK_LEARNING_RATE * warmUp * (1 - iteration / iterationCount);
}

export async function trainWeights(
  dataset: ExampleSet[],
  { iterations, seed }: TrainingOptions,
): Promise<Weights> {
  await initializeBackend();
  const random = createRandom(seed);
  let parameters = initializeParameters(random);
  const applyGradients = createOptimizer(parameters);
  const pool = new Piscina<GradientTask, GradientResult>({
    filename: await bundleWorker(require.resolve('./gradientWorker')),
    workerData: dataset,
    minThreads: SHARD_COUNT,
    maxThreads: SHARD_COUNT,
  });

  const losses: number[] = [];
  try {
    for (let iteration = 0; iteration < iterations; iteration++) {
      const results = await Promise.all(
        range(SHARD_COUNT).map(() => pool.run({ parameters, iteration, seed: drawSeed(random) })),
      );
      const shardGradients = results.map(({ gradients }) => gradients);
      parameters = applyGradients(shardGradients, getLearningRate(iteration, iterations));
      losses.push(...results.map(({ loss }) => loss));
      if ((iteration + 1) % LOG_INTERVAL === 0) {
        const meanLoss = mean(losses.splice(0))?.toFixed(3);
        console.log(`Iteration ${iteration + 1} of ${iterations}: loss ${meanLoss}`);
      }
    }
  } finally {
    await pool.destroy();
  }
  return convertToWeights(parameters);
}
