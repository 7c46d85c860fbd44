import { range } from 'd3-array';

import { createBeatCorrelogram, FLAT_CORRELOGRAM } from '../../test/correlograms';
import { createChangeDetector } from './changeDetector';
import type { Correlogram } from './correlogram';
import type { ScoredTempo } from './score';
import { HOP_SECONDS } from './timeBase';

const SONG = createBeatCorrelogram(100, 60);

/** Returns how long `recent` must last before the song at 100 BPM counts as over. */
function measureSecondsToChange(recent: Correlogram, recentScore: ScoredTempo, confidence = 1) {
  const detectChange = createChangeDetector(() => [recentScore]);
  return range(HOP_SECONDS, 30, HOP_SECONDS).find(() =>
    detectChange(SONG, recent, { bpm: 100, confidence }),
  );
}

test('a confident other pulse in a dissimilar pattern is a change within a second', () => {
  expect(measureSecondsToChange(FLAT_CORRELOGRAM, { bpm: 137, probability: 1 })).toBeLessThan(1);
});

test('another pulse in the same pattern is not a change', () => {
  expect(measureSecondsToChange(SONG, { bpm: 133, probability: 1 })).toBeUndefined();
});

test('the same pulse in a dissimilar pattern is not a change', () => {
  expect(measureSecondsToChange(FLAT_CORRELOGRAM, { bpm: 200, probability: 1 })).toBeUndefined();
});

test('sound without a beat is a change only after several seconds', () => {
  expect(measureSecondsToChange(FLAT_CORRELOGRAM, { bpm: 137, probability: 0 })).toBeGreaterThan(4);
});

test('a clear beat after sound without one is a change within a second', () => {
  expect(measureSecondsToChange(FLAT_CORRELOGRAM, { bpm: 100, probability: 1 }, 0)).toBeLessThan(1);
});

test('sound that never had a beat is not a change', () => {
  expect(measureSecondsToChange(FLAT_CORRELOGRAM, { bpm: 137, probability: 0 }, 0)).toBeUndefined();
});
