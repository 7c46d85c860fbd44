import { bisectRight, cumsum, range } from 'd3-array';

import { MAX_WINDOW_SECONDS } from '../../../src/tempo/candidateFeatures';
import { FEATURE_COUNT } from '../../../src/tempo/featureExtractor';
import { LAYER_SHAPES } from '../../../src/tempo/network';
import { STEPS_PER_SECOND } from '../../../src/tempo/timeBase';
import type { Random } from '../../../test/sound/random';
import type { ExampleSet } from '../examples/dataset';
import type { Example } from '../examples/example';
import { drawExcerpt } from './excerpt';

const EXCERPT_SECONDS = [6, 6, 7, 8, 9, 10, 11, MAX_WINDOW_SECONDS];
const SHORT_WINDOW_SECONDS = [2.8, 6] as const;
/** The first reading after Start comes from such a window. */
const LEADING_WINDOW_PROBABILITY = 0.3;
const DROPOUT_RATE = 0.1;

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
  /** Per window, a gain for each output of the score's first layer. */
  dropoutGains: Float32Array;
}

function interleaveExcerpts(excerpts: Example[]): Float32Array {
  const featureCount = FEATURE_COUNT;
  const excerptCount = excerpts.length;
  const output = new Float32Array(excerptCount * excerpts[0].features.length);
  excerpts.forEach(({ features }, excerptIndex) => {
    for (let row = 0; row < features.length; row += featureCount) {
      const offset = row * excerptCount + excerptIndex * featureCount;
      for (let index = 0; index < featureCount; index++)
        output[offset + index] = features[row + index];
    }
  });
  return output;
}

/** Draws excerpts of one length. Each is scored whole and on a short window inside it. */
export function drawBatch(
  dataset: ExampleSet[],
  excerptCount: number,
  iteration: number,
  random: Random,
): Batch {
  const seconds = EXCERPT_SECONDS[iteration % EXCERPT_SECONDS.length];
  const stepCount = Math.round(seconds * STEPS_PER_SECOND);
  const shareBounds = cumsum(dataset.slice(0, -1), ({ share }) => share);
  const excerpts = range(excerptCount).map((index) => {
    // Stratified, so that every batch has nearly the same mix of sets.
    const setIndex = bisectRight(shareBounds, random.uniform(index, index + 1) / excerptCount);
    return drawExcerpt(dataset[setIndex].examples, stepCount, random);
  });

  const windows = excerpts.flatMap(({ bpm }, excerptIndex) => {
    const shortSteps = Math.round(random.uniform(...SHORT_WINDOW_SECONDS) * STEPS_PER_SECOND);
    const firstStep = random.chance(LEADING_WINDOW_PROBABILITY)
      ? 0
      : random.integer(0, stepCount - shortSteps + 1);
    return [
      { excerptIndex, bpm, firstStep: 0, stepCount },
      { excerptIndex, bpm, firstStep, stepCount: shortSteps },
    ];
  });
  const dropoutGains = new Float32Array(windows.length * LAYER_SHAPES.score[0].outputCount).map(
    () => (random.chance(DROPOUT_RATE) ? 0 : 1 / (1 - DROPOUT_RATE)),
  );
  return { excerptCount, features: interleaveExcerpts(excerpts), windows, dropoutGains };
}
