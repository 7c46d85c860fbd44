import { clampBpm } from './tempoRange';

export const OCTAVE_RATIOS = [2, 1 / 2];
export const METRICAL_RATIOS = [...OCTAVE_RATIOS, 2 / 3, 3 / 2, 3 / 4, 4 / 3, 3, 1 / 3];

const TOLERANCE = 0.04;
const PULSE_RATIOS = [1, 2, 3, 1 / 2, 1 / 3];

/** Returns whether `bpm` is within 4% of `referenceBpm`. */
export function isSameTempo(bpm: number, referenceBpm: number): boolean {
  return Math.abs(bpm - referenceBpm) <= TOLERANCE * referenceBpm;
}

/** Returns whether `bpm` is `referenceBpm`, or its double, triple, half or third. */
export function isSamePulse(bpm: number, referenceBpm: number): boolean {
  return PULSE_RATIOS.some((ratio) => isSameTempo(bpm, ratio * referenceBpm));
}

/** Returns `bpm` times each of `ratios`, without the products outside the tempo range. */
export function listMultiples(bpm: number, ratios: number[]): number[] {
  return ratios.map((ratio) => ratio * bpm).filter((multiple) => multiple === clampBpm(multiple));
}
