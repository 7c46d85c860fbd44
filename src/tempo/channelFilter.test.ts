import { createRandom } from '../../test/sound/random';
import { measurePeak } from '../../test/sound/signal';
import { createChannelFilter } from './channelFilter';
import { FEATURE_COUNT } from './featureExtractor';
import { createMeanRemover } from './meanRemover';
import { CHANNEL_COUNT } from './network';
import { BATCH_STEPS } from './timeBase';
import weights from './weights.json';

test('channel 0 is the amplitude envelope less its running mean', () => {
  const random = createRandom(1);
  const features = new Float32Array(BATCH_STEPS * FEATURE_COUNT).map(() => random.uniform(0, 1));
  const envelope = features.filter((_, index) => index % FEATURE_COUNT === 0);
  createMeanRemover(1)(envelope);

  const channels = createChannelFilter(weights)(features);

  expect(channels.filter((_, index) => index % CHANNEL_COUNT === 0)).toEqual(envelope);
});

test('every channel settles to 0 on constant features', () => {
  const filterChannels = createChannelFilter(weights);
  const features = new Float32Array(BATCH_STEPS * FEATURE_COUNT).fill(0.5);
  for (let batch = 0; batch < 60; batch++) filterChannels(features);

  expect(measurePeak(filterChannels(features))).toBeLessThan(1e-4);
});

test('the weights file holds at most 10,000 numbers', () => {
  expect(Object.values(weights).flat(2).length).toBeLessThanOrEqual(10_000);
});
