import { createDriftFollower } from './driftFollower';
import type { RefinedTempo } from './refinement';
import { RECENT_SECONDS } from './timeBase';

function createMeter(tempo: RefinedTempo) {
  return { addAttacks: jest.fn(), measure: () => tempo, truncate: jest.fn() };
}

function followFrom100(recentTempo: RefinedTempo, hopCount: number) {
  const settled = createMeter({ bpm: 100, strength: 0.5 });
  const followDrift = createDriftFollower({ settled, recent: createMeter(recentTempo) });
  const tempos = Array.from({ length: hopCount }, () => followDrift(100));
  return { bpm: tempos.at(-1), truncate: settled.truncate };
}

test.each([
  ['differs only slightly', { bpm: 100.1, strength: 0.5 }],
  ['has no beat', { bpm: 103, strength: 0 }],
])('keeps the settled tempo when the recent window %s', (_, recentTempo) => {
  const { bpm, truncate } = followFrom100(recentTempo, 40);

  expect(bpm).toBeCloseTo(100, 2);
  expect(truncate).not.toHaveBeenCalled();
});

test.each([101, 105])('takes a lasting tempo of %i and discards the older audio', (recentBpm) => {
  const { bpm, truncate } = followFrom100({ bpm: recentBpm, strength: 0.5 }, 8);

  expect(bpm).toBeCloseTo(recentBpm, 1);
  expect(truncate).toHaveBeenCalledWith(RECENT_SECONDS);
});

test('keeps the older audio through a deviation of one second', () => {
  expect(followFrom100({ bpm: 101, strength: 0.5 }, 4).truncate).not.toHaveBeenCalled();
});
