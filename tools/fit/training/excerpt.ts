import { range } from 'd3-array';

import { FEATURE_COUNT } from '../../../src/tempo/featureExtractor';
import { ONSET_BAND_COUNT } from '../../../src/tempo/onsets';
import type { Random } from '../../../test/sound/random';
import type { Example } from '../examples/example';

const AUGMENTATION_PROBABILITY = 0.85;
const FEATURE_GAIN_DEVIATION = 0.15;
/** In onset bands. */
const MAX_PITCH_SHIFT = 1;
const FIRST_ONSET_INDEX = FEATURE_COUNT - ONSET_BAND_COUNT;
/** The running means are still settling at the start of an example, as they are after Start. */
const FROM_START_PROBABILITY = 0.25;

/** Returns the fractional index of the feature that moves to `index` when the pitch is shifted. */
function getSourcePosition(index: number, pitchShift: number): number {
  if (index < FIRST_ONSET_INDEX) return index;
  return Math.min(FEATURE_COUNT - 1, Math.max(FIRST_ONSET_INDEX, index + pitchShift));
}

/**
 * Returns `stepCount` steps of one of `examples`, padded with zeros if it is shorter. Most are
 * equalised and shifted in pitch; without that, the network memorises the hard clips.
 */
export function drawExcerpt(examples: Example[], stepCount: number, random: Random): Example {
  const featureCount = FEATURE_COUNT;
  const example = random.pick(examples);
  const lastStart = Math.max(0, example.features.length / featureCount - stepCount);
  const start = random.chance(FROM_START_PROBABILITY) ? 0 : random.integer(0, lastStart + 1);
  const source = example.features.subarray(
    start * featureCount,
    (start + stepCount) * featureCount,
  );

  const amount = random.chance(AUGMENTATION_PROBABILITY) ? 1 : 0;
  const pitchShift = amount * random.uniform(-MAX_PITCH_SHIFT, MAX_PITCH_SHIFT);
  const features = new Float32Array(stepCount * featureCount);
  for (const index of range(featureCount)) {
    const gain = random.normal(1, amount * FEATURE_GAIN_DEVIATION);
    const position = getSourcePosition(index, pitchShift);
    const lower = Math.floor(position);
    const upper = Math.ceil(position);
    for (let row = 0; row < source.length; row += featureCount) {
      const value = source[row + lower];
      features[row + index] = gain * (value + (position - lower) * (source[row + upper] - value));
    }
  }
  return { features, bpm: example.bpm };
}
