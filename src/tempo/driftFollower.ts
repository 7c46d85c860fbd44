import type { TempoMeter } from './tempoMeter';
import { RECENT_SECONDS } from './timeBase';

const DEVIATION_SMOOTHING = 0.4;
/** The smallest relative deviation that counts as drift. */
const MIN_DEVIATION = 0.003;
/** A weak beat is measured less precisely: its threshold is this divided by its strength. */
const DEVIATION_NOISE = 0.0005;
/** High, so that a deviation well under the threshold leaves a steady reading alone. */
const SIGNIFICANCE_EXPONENT = 4;
/** A fill or a noise disturbs the recent tempo for fewer hops than this. */
const CONFIRMATION_HOPS = 8;
/** Per hop. A tempo that has drifted is likely to go on drifting. */
const DRIFT_WEIGHT_DECAY = 0.98;

export interface TempoMeters {
  /** Measures all the audio since the tempo last changed. */
  settled: TempoMeter;
  /** Measures the last few seconds. */
  recent: TempoMeter;
}

/**
 * Returns a function that gives the precise value of the tempo near `bpm`. That is the settled
 * tempo, moved towards the recent one as they differ. A lasting difference truncates `settled`.
 */
export function createDriftFollower({ settled, recent }: TempoMeters): (bpm: number) => number {
  let deviation = 0;
  let driftWeight = 0;
  let significantHopCount = 0;

  return (bpm) => {
    const settledBpm = settled.measure(bpm).bpm;
    const latest = recent.measure(settledBpm);
    deviation += DEVIATION_SMOOTHING * (latest.bpm / settledBpm - 1 - deviation);
    const threshold = Math.max(MIN_DEVIATION, DEVIATION_NOISE / Math.max(0, latest.strength));
    const significance = Math.min(1, (deviation / threshold) ** SIGNIFICANCE_EXPONENT);

    driftWeight *= DRIFT_WEIGHT_DECAY;
    significantHopCount = significance === 1 ? significantHopCount + 1 : 0;
    if (significantHopCount === CONFIRMATION_HOPS) {
      settled.truncate(RECENT_SECONDS);
      deviation = 0;
      driftWeight = 1;
      significantHopCount = 0;
      return latest.bpm;
    }
    const reliability = Math.min(1, (2 * MIN_DEVIATION) / threshold) ** 2;
    return settledBpm * (1 + Math.max(significance, reliability * driftWeight) * deviation);
  };
}
