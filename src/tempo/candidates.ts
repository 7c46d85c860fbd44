import { range } from 'd3-array';

import { LAG_COUNT } from './correlogram';
import { MAX_BPM, MIN_BPM } from './tempoRange';
import { convertBpmToLag } from './timeBase';

export const CANDIDATE_COUNT = 12;

const GRID_STEP = 0.005;
const GRID_MARGIN = 3 * GRID_STEP;
const GRID_TEMPOS = range(
  Math.log(MIN_BPM) - GRID_MARGIN,
  Math.log(MAX_BPM) + GRID_MARGIN,
  GRID_STEP,
).map(Math.exp);
const GRID_PERIODS = Float64Array.from(GRID_TEMPOS, convertBpmToLag);
/** A weak preference for moderate tempos, so that slow multiples do not fill the list. */
const GRID_PRIORS = Float32Array.from(GRID_TEMPOS, (bpm) => -0.2 * Math.log2(bpm / 120) ** 2);
const COMB_BEATS = 8;
/** A candidate is the comb's maximum within 3%. */
const PEAK_RADIUS = 6;

export interface Candidate {
  bpm: number;
  /** The sum of the autocorrelation at 1 to 8 beats, plus the prior. */
  salience: number;
}

const comb = new Float32Array(GRID_TEMPOS.length);

function writeComb(autocorrelation: Float32Array): void {
  const lastLag = LAG_COUNT - 1;
  for (let index = 0; index < comb.length; index++) {
    const period = GRID_PERIODS[index];
    const end = Math.min(lastLag, (COMB_BEATS + 0.5) * period);
    let total = GRID_PRIORS[index];
    for (let position = period; position < end; position += period) {
      const lag = position | 0;
      const value = autocorrelation[lag];
      total += value + (position - lag) * (autocorrelation[lag + 1] - value);
    }
    comb[index] = total;
  }
}

function isLocalMaximum(index: number): boolean {
  const value = comb[index];
  for (let distance = 1; distance <= PEAK_RADIUS; distance++) {
    if (index >= distance && comb[index - distance] >= value) return false;
    if (index + distance < comb.length && comb[index + distance] > value) return false;
  }
  return true;
}

/** Returns the highest peaks of a comb filter over tempo: from 1 to CANDIDATE_COUNT, best first. */
export function findCandidates(autocorrelation: Float32Array): Candidate[] {
  writeComb(autocorrelation);
  const candidates: Candidate[] = [];
  for (let index = 0; index < comb.length; index++) {
    if (isLocalMaximum(index)) candidates.push({ bpm: GRID_TEMPOS[index], salience: comb[index] });
  }
  return candidates.sort((a, b) => b.salience - a.salience).slice(0, CANDIDATE_COUNT);
}
