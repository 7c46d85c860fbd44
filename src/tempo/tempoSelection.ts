import { sumProbabilities, type ScoredTempo } from './score';
import { isSameTempo } from './tempoRelations';

const INITIAL_HOLD_RATIO = 0.8;
const FINAL_HOLD_RATIO = 0.03;
const SETTLING_START_SECONDS = 4;
const SETTLING_SECONDS = 4;

/** Falls as evidence accumulates, so that an early mistake is corrected and a reading settles. */
function getHoldRatio(secondsShown: number): number {
  const progress = (secondsShown - SETTLING_START_SECONDS) / SETTLING_SECONDS;
  const exponent = Math.min(1, Math.max(0, progress));
  return INITIAL_HOLD_RATIO * (FINAL_HOLD_RATIO / INITIAL_HOLD_RATIO) ** exponent;
}

/**
 * Returns the most probable tempo of `scores`, unless the candidate at `previousBpm` has a large
 * enough fraction of that probability: the octave rule, applied to every candidate.
 */
export function selectTempo(
  scores: ScoredTempo[],
  previousBpm: number | null,
  secondsShown: number,
): number {
  const [best] = scores;
  if (previousBpm === null) return best.bpm;
  const held = scores.find(({ bpm }) => isSameTempo(bpm, previousBpm));
  const threshold = getHoldRatio(secondsShown) * best.probability;
  return held && sumProbabilities(scores, previousBpm, isSameTempo) >= threshold
    ? held.bpm
    : best.bpm;
}
