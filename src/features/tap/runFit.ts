import { fitSlope, type DataPoint } from './slopeFit';
import { MAX_DEVIATION_BEATS, MS_PER_MINUTE } from './tapTempo';

const MIN_FITTED_TAP_COUNT = 7;
/** The share of a run's beats that must have a tap on them. */
const MIN_TAPPED_BEAT_RATIO = 0.75;
const MAX_RESIDUAL_BEATS = 0.18;

export interface RunFit {
  bpm: number;
  /** Half the width of the 95% confidence interval. */
  marginBpm: number;
  tapCount: number;
}

/** Maps `taps` to (beat index, timestamp). A missed tap skips an index; an off-beat tap is omitted. */
function assignBeatIndices(taps: readonly number[], beatMs: number): DataPoint[] {
  const points = [{ x: 0, y: taps[0] }];
  for (const tap of taps) {
    const previous = points[points.length - 1];
    const elapsedBeats = (tap - previous.y) / beatMs;
    const wholeBeats = Math.round(elapsedBeats);
    if (wholeBeats > 0 && Math.abs(elapsedBeats - wholeBeats) <= MAX_DEVIATION_BEATS) {
      points.push({ x: previous.x + wholeBeats, y: tap });
    }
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
  if (points.length < Math.max(MIN_FITTED_TAP_COUNT, MIN_TAPPED_BEAT_RATIO * beatCount))
    return null;

  const { slope, slopeMargin, residualDeviation } = fitSlope(points);
  if (residualDeviation > MAX_RESIDUAL_BEATS * slope) return null;
  const bpm = MS_PER_MINUTE / slope;
  return { bpm, marginBpm: (bpm * slopeMargin) / slope, tapCount: points.length };
}

/** One decimal, rounded up and never zero, so that the text does not overstate the precision. */
export function formatMargin(marginBpm: number): string {
  return (Math.max(1, Math.ceil(marginBpm * 10)) / 10).toFixed(1);
}
