import { clampBpm } from '../../tempo/tempoRange';
import { isSameTempo, METRICAL_RATIOS } from '../../tempo/tempoRelations';
import type { Detection } from './liveReading';

/** The rival that the user chose, and its ratio to the detected tempo. */
export interface RivalChoice {
  bpm: number;
  multiplier: number;
}

/** 4 and 1/4 occur when the user chose one octave and the detector moves to the opposite one. */
const METRICAL_MULTIPLIERS = [1, ...METRICAL_RATIOS, 4, 1 / 4];

/**
 * Finds the chosen tempo in a new detection, through drift and through a change of the detector's
 * own multiple. Returns null when the detection is unrelated to it.
 */
export function followChoice(choice: RivalChoice, detection: Detection): RivalChoice | null {
  const multiplier = [
    ...METRICAL_MULTIPLIERS,
    ...detection.rivals.map((rival) => rival / detection.bpm),
    choice.multiplier,
  ].find((candidate) => isSameTempo(detection.bpm * candidate, choice.bpm));
  return multiplier === undefined
    ? null
    : { bpm: clampBpm(detection.bpm * multiplier), multiplier };
}
