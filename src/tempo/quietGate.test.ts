import { createQuietGate } from './quietGate';

/** Returns the gate's last result after each part has been held for its number of hops. */
function measureLoudness(...parts: [levelDbfs: number, hopCount: number][]) {
  const gate = createQuietGate();
  const levels = parts.flatMap(([level, hopCount]) => new Array<number>(hopCount).fill(level));
  const results = levels.map((levelDbfs) => {
    gate.addStep(10 ** (levelDbfs / 10));
    return gate.finishHop();
  });
  return results.at(-1)!;
}

test('is quiet after 2 s below -50 dBFS', () => {
  expect(measureLoudness([-51, 7]).isQuiet).toBe(false);
  expect(measureLoudness([-51, 8]).isQuiet).toBe(true);
});

test('one hop above -50 dBFS ends it', () => {
  expect(measureLoudness([-60, 20], [-49, 1]).isQuiet).toBe(false);
});

test('a drop to silence is a stop', () => {
  expect(measureLoudness([-20, 8], [-Infinity, 8])).toEqual({ isQuiet: true, hasStopped: true });
});

test('a dip to just below the threshold is not a stop', () => {
  expect(measureLoudness([-47, 8], [-53, 8])).toEqual({ isQuiet: true, hasStopped: false });
});
