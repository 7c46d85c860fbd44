import { MS_PER_MINUTE } from '../units/tempoUnits';
import { fitSlope, fitSlopeAllowingDrift, type DataPoint } from './slopeFit';
import { getIntervals, MAX_DEVIATION_BEATS } from './tapTempo';

const MIN_FITTED_TAP_COUNT = 7;
/** The share of a run's taps that must be on a beat, and of its beats that must have a tap. */
const MIN_ON_BEAT_RATIO = 0.75;
const MAX_RESIDUAL_BEATS = 0.18;

export interface RunFit {
  bpm: number;
  /** Half the width of the 95% confidence interval. */
  marginBpm: number;
  tapCount: number;
}

/** The whole number of beats in `intervalMs`, or 0 when it is not close to one. */
function countBeats(intervalMs: number, beatMs: number): number {
  const beatCount = Math.round(intervalMs / beatMs);
  return Math.abs(intervalMs / beatMs - beatCount) <= MAX_DEVIATION_BEATS ? beatCount : 0;
}

/** Maps `taps` to (beat index, timestamp). A missed tap skips an index; an off-beat tap is omitted. */
function assignBeatIndices(taps: readonly number[], beatMs: number): DataPoint[] {
  // The first tap is often off the beat, so indexing starts at the first one-beat interval.
  const startIndex = getIntervals(taps).findIndex((interval) => countBeats(interval, beatMs) === 1);
  if (startIndex === -1) return [];
  const points = [{ x: 0, y: taps[startIndex] }];
  for (const tap of taps.slice(startIndex + 1)) {
    const previous = points[points.length - 1];
    const beatCount = countBeats(tap - previous.y, beatMs);
    if (beatCount > 0) points.push({ x: previous.x + beatCount, y: tap });
  }
  return points;
}

/**
 * Fits one constant tempo near `approximateBpm` to `taps`, which are ascending timestamps in ms.
 * Returns null when no constant tempo describes them.
 */
export function fitRunTempo(taps: readonly number[], approximateBpm: number): RunFit | null {
  const beatMs = MS_PER_MINUTE / approximateBpm;
  const points = assignBeatIndices(taps, beatMs);
  const beatCount = (taps[taps.length - 1] - taps[0]) / beatMs;
  const onBeatRatio = points.length / Math.max(taps.length, beatCount);
  if (points.length < MIN_FITTED_TAP_COUNT || onBeatRatio < MIN_ON_BEAT_RATIO) return null;

  const { slope, slopeMargin } = fitSlopeAllowingDrift(points);
  if (fitSlope(points, 0).residualDeviation > MAX_RESIDUAL_BEATS * slope) return null;
  const bpm = MS_PER_MINUTE / slope;
  return { bpm, marginBpm: (bpm * slopeMargin) / slope, tapCount: points.length };
}

/** One decimal, rounded up and never zero, so that the text does not overstate the precision. */
export function formatMargin(marginBpm: number): string {
  return (Math.max(1, Math.ceil(marginBpm * 10)) / 10).toFixed(1);
}
