import { clampBpm } from '../../tempo/tempoRange';
import { isSameTempo } from '../../tempo/tempoRelations';
import type { Detection } from './liveReading';

/** The rival that the user chose, and its ratio to the detected tempo. */
export interface RivalChoice {
  bpm: number;
  multiplier: number;
}

const METRICAL_MULTIPLIERS = [1, 2, 1 / 2, 3 / 2, 2 / 3, 3, 1 / 3, 4 / 3, 3 / 4, 4, 1 / 4];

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
