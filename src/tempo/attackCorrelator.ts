import {
  addLagProducts,
  appendAttack,
  createAttackHistory,
  discardAttacksBefore,
  type AttackHistory,
} from './attackHistory';
import { BAND_COUNT } from './bandSplitter';
import { interpolateSpline } from './interpolation';
import { getSmoothingCoefficient, SUBSTEP_COUNT, SUBSTEPS_PER_SECOND } from './timeBase';

const MEAN_COEFFICIENT = getSmoothingCoefficient(3, SUBSTEPS_PER_SECOND);
/** An attack counts by its excess over this multiple of its band's mean: about one in seven does. */
const THRESHOLD_RATIO = 2.5;
/** Bounds the weight of an attack in silence. */
const MEAN_FLOOR = 0.01;
const DECAY_INTERVAL = 8 * SUBSTEP_COUNT;

export interface AttackCorrelatorOptions {
  maxLagSeconds: number;
  /** The time constant with which products decay. */
  memorySeconds: number;
}

export interface AttackCorrelator {
  /** Adds SUBSTEP_COUNT attacks for each of BAND_COUNT bands. */
  addStep(attacks: Float32Array): void;
  /** Returns the autocorrelation at `lag` steps, divided by that at lag 0. */
  getCorrelation(lag: number): number;
  /** Returns the longest lag that `getCorrelation` has data for, in steps. */
  getLastLag(): number;
  /** Discards all but the last `seconds`. */
  truncate(seconds: number): void;
}

function scaleValues(values: Float32Array, factor: number): void {
  const length = values.length;
  for (let index = 0; index < length; index++) values[index] *= factor;
}

/**
 * Autocorrelates each band's attacks at the resolution of a substep, and sums over the bands.
 * It multiplies only the strong attacks, which costs about a fiftieth of multiplying all.
 */
export function createAttackCorrelator({
  maxLagSeconds,
  memorySeconds,
}: AttackCorrelatorOptions): AttackCorrelator {
  const lagCount = Math.round(maxLagSeconds * SUBSTEPS_PER_SECOND);
  const decay = Math.exp(-DECAY_INTERVAL / SUBSTEPS_PER_SECOND / memorySeconds);
  const histories = Array.from({ length: BAND_COUNT }, () => createAttackHistory(lagCount));
  const means = new Float64Array(BAND_COUNT);
  const sums = new Float32Array(lagCount);
  let firstSubstep = 0;
  let substepCount = 0;

  function addAttack(history: AttackHistory, substep: number, weight: number): void {
    discardAttacksBefore(history, substep - lagCount + 1);
    appendAttack(history, substep, weight);
    addLagProducts(history, history.end - 1, 1, sums);
  }

  return {
    addStep(attacks) {
      const end = substepCount + SUBSTEP_COUNT;
      const meanCoefficient = Math.max(MEAN_COEFFICIENT, 1 / end);
      for (let band = 0, index = 0; band < means.length; band++) {
        let mean = means[band];
        for (let substep = substepCount; substep < end; substep++, index++) {
          const attack = attacks[index];
          mean += meanCoefficient * (attack - mean);
          const weight = attack / (mean + MEAN_FLOOR) - THRESHOLD_RATIO;
          if (weight > 0) addAttack(histories[band], substep, weight);
        }
        means[band] = mean;
      }
      substepCount = end;
      if (substepCount % DECAY_INTERVAL === 0) scaleValues(sums, decay);
    },
    getCorrelation: (lag) => interpolateSpline(sums, lag * SUBSTEP_COUNT) / (sums[0] || 1),
    getLastLag: () => Math.min(lagCount - 3, substepCount - firstSubstep) / SUBSTEP_COUNT,
    truncate(seconds) {
      firstSubstep = Math.max(firstSubstep, substepCount - seconds * SUBSTEPS_PER_SECOND);
      sums.fill(0);
      for (const history of histories) {
        discardAttacksBefore(history, firstSubstep);
        for (let index = history.start; index < history.end; index++) {
          const age = substepCount - history.substeps[index];
          addLagProducts(history, index, decay ** (age / DECAY_INTERVAL), sums);
        }
      }
    },
  };
}
