import { mean, pairs, sort } from 'd3-array';
import { clampBpm, MAX_BPM, MIN_BPM } from '../../tempo/tempoRange';
import { MS_PER_MINUTE } from '../units/tempoUnits';

export const AVERAGED_TAP_COUNT = 8;
/** The largest deviation from the beat that counts as timing scatter, in beats. */
export const MAX_DEVIATION_BEATS = 0.3;

const STABLE_TAP_COUNT = 4;
/** Touches closer than this are one press, such as two fingers landing together. */
const MIN_PRESS_INTERVAL_MS = 80;
/** Under a half, so that a true beat is kept when the median spans a missed tap. */
const MAX_BOUNCE_BEATS = 0.45;
/** Without it, timing scatter would reject half of the runs at MIN_BPM or MAX_BPM. */
const RANGE_TOLERANCE = 0.06;
const MIN_MEDIAN_MS = (MS_PER_MINUTE / MAX_BPM) * (1 - RANGE_TOLERANCE);
const MAX_MEDIAN_MS = (MS_PER_MINUTE / MIN_BPM) * (1 + RANGE_TOLERANCE);

type TapEstimate =
  | { state: 'idle' | 'tooFast' | 'tooSlow'; bpm: null }
  | { state: 'provisional' | 'stable'; bpm: number };

export function getIntervals(taps: readonly number[]): number[] {
  return pairs(taps, (earlier, later) => later - earlier);
}

/** Both are measured intervals: the midpoint of two unlike intervals would be near neither. */
function getMedians(intervals: number[]): { lower: number; upper: number } {
  const sorted = sort(intervals);
  const middleIndex = (sorted.length - 1) / 2;
  return { lower: sorted[Math.floor(middleIndex)], upper: sorted[Math.ceil(middleIndex)] };
}

function debounceTaps(taps: readonly number[], minIntervalMs: number): number[] {
  return taps.filter((tap, index) => index === 0 || tap - taps[index - 1] >= minIntervalMs);
}

export function getPresses(taps: readonly number[]): number[] {
  return debounceTaps(taps, MIN_PRESS_INTERVAL_MS);
}

/** A bounce also shortens the interval after it, so the tap is removed, not just its interval. */
function getAveragedTaps(taps: readonly number[]): number[] {
  // One extra tap reveals whether the oldest averaged tap is a bounce.
  const presses = getPresses(taps).slice(-AVERAGED_TAP_COUNT - 1);
  if (presses.length < 2) return presses;
  const maxBounceMs = MAX_BOUNCE_BEATS * getMedians(getIntervals(presses)).upper;
  return debounceTaps(presses, maxBounceMs).slice(-AVERAGED_TAP_COUNT);
}

/** The tempo of the last AVERAGED_TAP_COUNT of `taps`, which are ascending timestamps in ms. */
export function estimateTapTempo(taps: readonly number[]): TapEstimate {
  const averagedTaps = getAveragedTaps(taps);
  if (averagedTaps.length < 2) return { state: 'idle', bpm: null };

  const intervals = getIntervals(averagedTaps);
  const medianMs = getMedians(intervals).lower;
  if (medianMs < MIN_MEDIAN_MS) return { state: 'tooFast', bpm: null };
  if (medianMs > MAX_MEDIAN_MS) return { state: 'tooSlow', bpm: null };

  const inliers = intervals.filter(
    (interval) => Math.abs(interval - medianMs) <= MAX_DEVIATION_BEATS * medianMs,
  );
  return {
    state: averagedTaps.length >= STABLE_TAP_COUNT ? 'stable' : 'provisional',
    bpm: clampBpm(MS_PER_MINUTE / (mean(inliers) ?? medianMs)),
  };
}
