import { createBeatCorrelogram, FLAT_CORRELOGRAM } from '../../test/correlograms';
import type { Correlogram } from './correlogram';
import { createDriftFollower } from './driftFollower';

function followFrom100(recent: Correlogram) {
  const truncate = jest.fn();
  const followDrift = createDriftFollower({ read: () => createBeatCorrelogram(100), truncate });
  return { bpm: followDrift(100, recent), truncate };
}

test.each([
  ['differs only slightly', createBeatCorrelogram(100.1, 4)],
  ['has no beat', FLAT_CORRELOGRAM],
])('keeps the settled tempo when the recent window %s', (_, recent) => {
  const { bpm, truncate } = followFrom100(recent);

  expect(bpm).toBeCloseTo(100, 1);
  expect(truncate).not.toHaveBeenCalled();
});

test.each([101, 105])('takes a recent tempo of %i and discards the older audio', (recentBpm) => {
  const { bpm, truncate } = followFrom100(createBeatCorrelogram(recentBpm, 4));

  expect(bpm).toBeCloseTo(recentBpm, 1);
  expect(truncate).toHaveBeenCalledWith(4);
});
