import { createConditioner } from '../../../src/tempo/conditioner';
import { createFeatureExtractor, FEATURE_COUNT } from '../../../src/tempo/featureExtractor';
import { STEP_LENGTH } from '../../../src/tempo/timeBase';

export interface Example {
  /** FEATURE_COUNT values per step. */
  features: Float32Array;
  /** Null for sound without a beat. */
  bpm: number | null;
}

/** Runs the detector's own feature stages on `samples`, which must be at ANALYSIS_RATE. */
export function createExample(samples: Float32Array, bpm: number | null): Example {
  const condition = createConditioner();
  const extractFeatures = createFeatureExtractor();
  const stepCount = Math.floor(samples.length / STEP_LENGTH);
  const features = new Float32Array(stepCount * FEATURE_COUNT);
  const stepSamples = new Float32Array(STEP_LENGTH);
  for (let step = 0; step < stepCount; step++) {
    stepSamples.set(samples.subarray(step * STEP_LENGTH, (step + 1) * STEP_LENGTH));
    condition(stepSamples);
    features.set(extractFeatures(stepSamples).features, step * FEATURE_COUNT);
  }
  return { features, bpm };
}
