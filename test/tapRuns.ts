import { cumsum, range } from 'd3-array';
import type { Random } from './sound/random';

/** Timestamps in ms of `tapCount` even taps, the first at `startMs`. */
export function generateTaps(bpm: number, tapCount: number, startMs = 0): number[] {
  return range(tapCount).map((index) => startMs + (index * 60_000) / bpm);
}

/** Moves each of `taps` by an independent, normally distributed error. */
export function addScatter(taps: number[], deviationMs: number, random: Random): number[] {
  return taps.map((tap) => random.normal(tap, deviationMs));
}

/** Adds a normally distributed error to each interval of `taps`, so that the errors accumulate. */
export function addDrift(taps: number[], deviationMs: number, random: Random): number[] {
  const offsetsMs = cumsum(taps, () => random.normal(0, deviationMs));
  return taps.map((tap, index) => tap + offsetsMs[index]);
}
