import { bisectRight, cumsum, range } from 'd3-array';

import { MAX_WINDOW_SECONDS } from '../../../src/tempo/candidateFeatures';
import { FEATURE_COUNT } from '../../../src/tempo/featureExtractor';
import { STEPS_PER_SECOND } from '../../../src/tempo/timeBase';
import type { Random } from '../../../test/sound/random';
import type { ExampleSet } from '../examples/dataset';
import type { Example } from '../examples/example';

const EXCERPT_SECONDS = [6, 7, 8, 9, 10, 10, 12, MAX_WINDOW_SECONDS];
const SHORT_WINDOW_SECONDS = [2.8, 6] as const;
/** The running means are still settling at the start of an example, as they are after Start. */
const FROM_START_PROBABILITY = 0.1;

/** A range of steps of one excerpt, whose tempo is to be found. */
export interface Window {
  excerptIndex: number;
  firstStep: number;
  stepCount: number;
  bpm: number | null;
}

export interface Batch {
  excerptCount: number;
  /** Indexed by step, then excerpt, then feature. */
  features: Float32Array;
  windows: Window[];
}

function drawExample(dataset: ExampleSet[], quantile: number, random: Random): Example {
  const bounds = cumsum(dataset, ({ share }) => share);
  return random.pick(dataset[bisectRight(bounds, quantile, 0, dataset.length - 1)].examples);
}

/** Draws excerpts of one length. Each is scored whole and on a short window inside it. */
export function drawBatch(
  dataset: ExampleSet[],
  excerptCount: number,
  iteration: number,
  random: Random,
): Batch {
  const featureCount = FEATURE_COUNT;
  const seconds = EXCERPT_SECONDS[iteration % EXCERPT_SECONDS.length];
  const stepCount = Math.round(seconds * STEPS_PER_SECOND);
  const features = new Float32Array(stepCount * excerptCount * featureCount);

  const windows = range(excerptCount).flatMap((excerptIndex) => {
    const quantile = (excerptIndex + random.uniform(0, 1)) / excerptCount;
    const { features: source, bpm } = drawExample(dataset, quantile, random);
    const sourceSteps = source.length / featureCount;
    const excerptSteps = Math.min(stepCount, sourceSteps);
    const startStep = random.chance(FROM_START_PROBABILITY)
      ? 0
      : random.integer(0, sourceSteps - excerptSteps + 1);
    for (let step = 0; step < excerptSteps; step++) {
      const sourceOffset = (startStep + step) * featureCount;
      const offset = (step * excerptCount + excerptIndex) * featureCount;
      for (let index = 0; index < featureCount; index++) {
        features[offset + index] = source[sourceOffset + index];
      }
    }

    const shortSeconds = random.uniform(...SHORT_WINDOW_SECONDS);
    const shortSteps = Math.min(excerptSteps, Math.round(shortSeconds * STEPS_PER_SECOND));
    const firstStep = random.integer(0, excerptSteps - shortSteps + 1);
    return [
      { excerptIndex, bpm, firstStep: 0, stepCount: excerptSteps },
      { excerptIndex, bpm, firstStep, stepCount: shortSteps },
    ];
  });
  return { excerptCount, features, windows };
}
