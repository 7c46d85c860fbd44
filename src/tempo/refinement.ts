import { greatest } from 'd3-array';

import { LAG_COUNT, type Correlogram } from './correlogram';
import { interpolateSpline } from './interpolation';
import { convertBpmToLag, STEPS_PER_SECOND } from './timeBase';

// Offsets are fractions of the tempo.
const FINE_STEP = 0.001;
const MAX_CLIMB = 0.02;
/** Where a moved pitch fader may have put the tempo. */
const DISTANT_OFFSETS = [-0.06, -0.05, -0.04, -0.03, -0.02, 0.02, 0.03, 0.04, 0.05, 0.06];
const MAX_OFFSET = Math.max(...DISTANT_OFFSETS) + MAX_CLIMB;
// A distant peak must be strong, and clearly stronger than the nearest one.
const DISTANT_MIN_STRENGTH = 0.1;
const DISTANT_RATIO = 1.5;

export interface RefinedTempo {
  bpm: number;
  /** The mean of the autocorrelation over the half beats, or 0 if there is no peak. */
  strength: number;
}

/** Climbs from `startOffset` to a local maximum, and returns the vertex of its parabola. */
function findPeak(getStrength: (offset: number) => number, startOffset: number) {
  const below = getStrength(startOffset - FINE_STEP);
  const above = getStrength(startOffset + FINE_STEP);
  const step = above > below ? FINE_STEP : -FINE_STEP;
  let previous = Math.min(below, above);
  let current = getStrength(startOffset);
  for (
    let offset = startOffset;
    Math.abs(offset + step - startOffset) < MAX_CLIMB;
    offset += step
  ) {
    const next = getStrength(offset + step);
    if (next < current) {
      const vertex = (next - previous) / (2 * (2 * current - previous - next));
      return { offset: offset + vertex * step, strength: current };
    }
    previous = current;
    current = next;
  }
  return { offset: 0, strength: 0 };
}

/**
 * Returns the tempo near `bpm` at which the mean of the autocorrelation over every half beat
 * peaks. The longest lags give it a precision far finer than one step.
 */
export function refineTempo({ pooled, seconds }: Correlogram, bpm: number): RefinedTempo {
  const period = convertBpmToLag(bpm);
  const lastLag = Math.min((LAG_COUNT - 3) * (1 - MAX_OFFSET), seconds * STEPS_PER_SECOND);
  const lastHalfBeat = Math.floor((2 * lastLag) / period);

  function getStrength(offset: number): number {
    const halfPeriod = period / (1 + offset) / 2;
    let total = 0;
    for (let halfBeat = 2; halfBeat <= lastHalfBeat; halfBeat++) {
      total += interpolateSpline(pooled, halfBeat * halfPeriod);
    }
    return total / (lastHalfBeat - 1);
  }

  const nearest = findPeak(getStrength, 0);
  const distantOffset = greatest(DISTANT_OFFSETS, getStrength) ?? 0;
  const isDistant =
    getStrength(distantOffset) > Math.max(DISTANT_MIN_STRENGTH, DISTANT_RATIO * nearest.strength);
  const { offset, strength } = isDistant ? findPeak(getStrength, distantOffset) : nearest;
  return { bpm: bpm * (1 + offset), strength };
}
