import { range } from 'd3-array';

import { FEATURE_COUNT } from '../../../src/tempo/featureExtractor';
import { clampBpm } from '../../../src/tempo/tempoRange';
import type { Random } from '../../../test/sound/random';
import type { Example } from '../examples/example';

const AUGMENTATION_PROBABILITY = 0.85;
const MAX_LOG_SPEED = 0.06;
const FEATURE_GAIN_DEVIATION = 0.15;
const MAX_INTERFERENCE_SHARE = 0.23;
/** The running means are still settling at the start of an example, as they are after Start. */
const FROM_START_PROBABILITY = 0.1;

/** Adds a random part of `source` to `output`, played at `speed` and with one gain per feature. */
function addPart(
  source: Float32Array,
  speed: number,
  gains: number[],
  random: Random,
  output: Float32Array,
): void {
  const featureCount = gains.length;
  const lastStep = source.length / featureCount - 1;
  const stepCount = Math.min(output.length / featureCount, Math.floor(lastStep / speed));
  const firstStep = random.chance(FROM_START_PROBABILITY)
    ? 0
    : random.integer(0, Math.max(0, lastStep - stepCount * speed));
  for (let step = 0; step < stepCount; step++) {
    const position = firstStep + step * speed;
    const offset = Math.floor(position) * featureCount;
    const fraction = position - Math.floor(position);
    for (let index = 0; index < featureCount; index++) {
      const value = source[offset + index];
      const slope = source[offset + featureCount + index] - value;
      output[step * featureCount + index] += gains[index] * (value + fraction * slope);
    }
  }
}

/**
 * Returns `stepCount` steps of one of `examples`. Most are stretched, equalised and mixed with a
 * faint second example; without that, the network memorises the hard clips.
 */
export function drawExcerpt(examples: Example[], stepCount: number, random: Random): Example {
  const { features: source, bpm } = random.pick(examples);
  const amount = random.chance(AUGMENTATION_PROBABILITY) ? 1 : 0;
  const drawnSpeed = Math.exp(amount * random.uniform(-MAX_LOG_SPEED, MAX_LOG_SPEED));
  const speed = bpm === null ? drawnSpeed : clampBpm(drawnSpeed * bpm) / bpm;
  const interferenceShare = amount * random.uniform(0, MAX_INTERFERENCE_SHARE);
  const drawGains = (share: number) =>
    range(FEATURE_COUNT).map(() => share * random.normal(1, amount * FEATURE_GAIN_DEVIATION));

  const features = new Float32Array(stepCount * FEATURE_COUNT);
  addPart(source, speed, drawGains(1 - interferenceShare), random, features);
  addPart(random.pick(examples).features, 1, drawGains(interferenceShare), random, features);
  return { features, bpm: bpm === null ? null : speed * bpm };
}
