import type { Span } from './autocorrelation';
import type { Correlogram } from './correlogram';
import { refineTempo } from './refinement';

const DEVIATION_SMOOTHING = 0.4;
/** The relative deviation that counts as drift, for a beat of strength 1. */
const DRIFT_THRESHOLD = 0.0007;
const MIN_DEVIATION = 0.0025;

/**
 * Returns a function that gives the precise value of the tempo near `bpm`, measured over `span`.
 * It truncates `span` whenever the tempo of the `recent` correlogram clearly differs, so that a
 * steady tempo gains precision while a drifting one is followed.
 */
export function createDriftFollower(span: Span): (bpm: number, recent: Correlogram) => number {
  let deviation = 0;

  return (bpm, recent) => {
    const settled = refineTempo(span.read(), bpm);
    const latest = refineTempo(recent, settled.bpm);
    deviation += DEVIATION_SMOOTHING * (latest.bpm / settled.bpm - 1 - deviation);
    const size = Math.abs(deviation);
    if (size < MIN_DEVIATION || size * latest.strength < DRIFT_THRESHOLD) return settled.bpm;

    span.truncate(recent.seconds);
    deviation = 0;
    return latest.bpm;
  };
}
