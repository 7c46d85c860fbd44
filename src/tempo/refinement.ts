import { LAG_COUNT, type Correlogram } from './correlogram';
import { interpolateSpline } from './interpolation';
import { convertBpmToLag, STEPS_PER_SECOND } from './timeBase';

const SEARCH_STEP = 0.001;
const MAX_OFFSET = 0.04;

export interface RefinedTempo {
  bpm: number;
  /** The mean of the autocorrelation over the half beats, or 0 if there is no peak. */
  strength: number;
}

/**
 * Returns the tempo at the peak nearest to `bpm`, within 4%, of the sum of the autocorrelation at
 * every half beat. The longest lags give it a precision far finer than one step.
 */
export function refineTempo({ pooled, seconds }: Correlogram, bpm: number): RefinedTempo {
  const period = convertBpmToLag(bpm);
  const lastLag = Math.min(LAG_COUNT - 3, seconds * STEPS_PER_SECOND);
  const lastBeat = (lastLag * (1 - MAX_OFFSET - 2 * SEARCH_STEP)) / period;

  function sumHalfBeats(offset: number): number {
    const trialPeriod = period / (1 + offset);
    let total = 0;
    for (let beats = 1; beats <= lastBeat; beats += 0.5) {
      total += interpolateSpline(pooled, beats * trialPeriod);
    }
    return total;
  }

  const step = sumHalfBeats(SEARCH_STEP) > sumHalfBeats(-SEARCH_STEP) ? SEARCH_STEP : -SEARCH_STEP;
  let previous = sumHalfBeats(-step);
  let current = sumHalfBeats(0);
  for (let offset = 0; Math.abs(offset) <= MAX_OFFSET; offset += step) {
    const next = sumHalfBeats(offset + step);
    if (next < current) {
      const vertex = (next - previous) / (2 * (2 * current - previous - next));
      return { bpm: bpm * (1 + offset + vertex * step), strength: current / (2 * lastBeat - 1) };
    }
    previous = current;
    current = next;
  }
  return { bpm, strength: 0 };
}
