import type { Span } from './autocorrelation';
import type { Correlogram } from './correlogram';
import { refineTempo } from './refinement';

const DEVIATION_SMOOTHING = 0.4;
/** The smallest relative deviation that counts as drift. */
const MIN_DEVIATION = 0.003;
/** A weak beat is measured less precisely: its threshold is this divided by its strength. */
const DEVIATION_NOISE = 0.0005;
/** Per hop. A tempo that has drifted is likely to go on drifting. */
const DRIFT_WEIGHT_DECAY = 0.98;

/**
 * Returns a function that gives the precise value of the tempo near `bpm`. A steady tempo is
 * measured over all of `span`. As the tempo of the `recent` correlogram departs from that, the
 * result moves towards it, and a clear departure truncates `span`.
 */
export function createDriftFollower(span: Span): (bpm: number, recent: Correlogram) => number {
  let deviation = 0;
  let driftWeight = 0;

  return (bpm, recent) => {
    const settled = refineTempo(span.read(), bpm);
    const latest = refineTempo(recent, settled.bpm);
    deviation += DEVIATION_SMOOTHING * (latest.bpm / settled.bpm - 1 - deviation);
    const threshold = Math.max(MIN_DEVIATION, DEVIATION_NOISE / Math.max(0, latest.strength));
    const significance = (deviation / threshold) ** 2;

    driftWeight *= DRIFT_WEIGHT_DECAY;
    if (significance >= 1) {
      span.truncate(recent.seconds);
      deviation = 0;
      driftWeight = 1;
      return latest.bpm;
    }
    const reliability = Math.min(1, (2 * MIN_DEVIATION) / threshold) ** 2;
    return settled.bpm * (1 + Math.max(significance, reliability * driftWeight) * deviation);
  };
}
