import { workerData } from 'piscina';

import { createRandom } from '../../../test/sound/random';
import type { ExampleSet } from '../examples/dataset';
import { initializeBackend } from './backend';
import { drawBatch } from './batch';
import { computeGradients, type GradientResult } from './gradients';
import type { Parameters } from './parameters';

const EXCERPT_COUNT = 16;

export interface GradientTask {
  parameters: Parameters;
  iteration: number;
  seed: number;
}

const backendReady = initializeBackend();

export default async function runGradientTask(task: GradientTask): Promise<GradientResult> {
  await backendReady;
  const dataset: ExampleSet[] = workerData;
  const batch = drawBatch(dataset, EXCERPT_COUNT, task.iteration, createRandom(task.seed));
  return computeGradients(task.parameters, batch);
}
