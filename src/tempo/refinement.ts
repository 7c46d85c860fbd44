import { greatest } from 'd3-array';

import type { AttackCorrelator } from './attackCorrelator';
import { LAG_COUNT, type Correlogram } from './correlogram';
import { interpolateSpline } from './interpolation';
import { convertBpmToLag, STEPS_PER_SECOND } from './timeBase';

// Offsets are fractions of the tempo.
const FINE_STEP = 0.001;
const ATTACK_STEP = 0.0004;
const MAX_CLIMB = 0.02;
/** Where a moved pitch fader may have put the tempo. */
const DISTANT_OFFSETS = [-0.06, -0.05, -0.04, -0.03, -0.02, 0.02, 0.03, 0.04, 0.05, 0.06];
// A distant peak must be strong, and clearly stronger than the nearest one.
const DISTANT_MIN_STRENGTH = 0.1;
const DISTANT_RATIO = 1.5;

export interface RefinedTempo {
  bpm: number;
  /** The mean of the autocorrelation over the half beats, or 0 if there is no peak. */
  strength: number;
}

/** The mean correlation at the beats of a tempo, as a function of an offset within MAX_CLIMB. */
type Comb = (offset: number) => number;

/** Climbs from `bpm` to a local maximum of its comb, and returns the vertex of its parabola. */
function findPeak(getStrength: Comb, bpm: number, stepSize: number): RefinedTempo {
  const below = getStrength(-stepSize);
  const above = getStrength(stepSize);
  const step = above > below ? stepSize : -stepSize;
  let previous = Math.min(below, above);
  let current = getStrength(0);
  for (let offset = 0; Math.abs(offset + step) < MAX_CLIMB; offset += step) {
    const next = getStrength(offset + step);
    if (next < current) {
      const vertex = (next - previous) / (2 * (2 * current - previous - next));
      return { bpm: bpm * (1 + offset + vertex * step), strength: current };
    }
    previous = current;
    current = next;
  }
  return { bpm, strength: 0 };
}

/** Reads the lags from one beat to `lastLag`, `beatFraction` apart: as many at every offset. */
function createComb(
  getCorrelation: (lag: number) => number,
  lastLag: number,
  bpm: number,
  beatFraction: number,
): Comb {
  const period = convertBpmToLag(bpm);
  const lastBeat = (lastLag * (1 - MAX_CLIMB)) / period;
  return (offset: number): number => {
    let total = 0;
    let count = 0;
    for (let beats = 1; beats <= lastBeat; beats += beatFraction, count++) {
      total += getCorrelation((beats * period) / (1 + offset));
    }
    return total / Math.max(1, count);
  };
}

function createChannelComb({ pooled, seconds }: Correlogram, bpm: number, beatFraction: number) {
  const lastLag = Math.min(LAG_COUNT - 3, seconds * STEPS_PER_SECOND);
  return createComb((lag) => interpolateSpline(pooled, lag), lastLag, bpm, beatFraction);
}

/**
 * Returns the tempo near `bpm` at which the mean of the autocorrelation over every half beat
 * peaks. The longest lags give it a precision far finer than one step.
 */
export function refineTempo(correlogram: Correlogram, bpm: number): RefinedTempo {
  const createCombAt = (tempo: number) => createChannelComb(correlogram, tempo, 1 / 2);
  const getStrength = (tempo: number) => createCombAt(tempo)(0);
  const climbFrom = (tempo: number) => findPeak(createCombAt(tempo), tempo, FINE_STEP);

  const nearest = climbFrom(bpm);
  const distantTempos = DISTANT_OFFSETS.map((offset) => bpm * (1 + offset));
  const distantBpm = greatest(distantTempos, getStrength) ?? bpm;
  const minStrength = Math.max(DISTANT_MIN_STRENGTH, DISTANT_RATIO * nearest.strength);
  if (getStrength(distantBpm) <= minStrength) return nearest;

  const distant = climbFrom(distantBpm);
  return distant.strength > minStrength ? distant : nearest;
}

/**
 * Improves a refined `bpm` with the attacks' finer timing and longer lags. It reads whole beats
 * only: half a beat pairs different instruments, whose attacks are a few milliseconds apart.
 */
export function refineWithAttacks(
  correlogram: Correlogram,
  attacks: AttackCorrelator,
  bpm: number,
): number {
  const getChannelStrength = createChannelComb(correlogram, bpm, 1);
  const getAttackStrength = createComb(attacks.getCorrelation, attacks.getLastLag(), bpm, 1);
  // The channels decide where the attacks are soft or loosely timed.
  const getStrength = (offset: number) => getAttackStrength(offset) + getChannelStrength(offset);
  return findPeak(getStrength, bpm, ATTACK_STEP).bpm;
}
