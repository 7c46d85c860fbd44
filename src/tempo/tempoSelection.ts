import { greatest } from 'd3-array';

import { sumProbabilities, type ScoredTempo } from './score';
import { isSamePulse, isSameTempo } from './tempoRelations';

const TOP_CANDIDATE_COUNT = 4;
const INITIAL_HOLD_RATIO = 0.8;
const SETTLED_HOLD_RATIO = 0.02;
/** A less probable tempo cannot displace a settled reading, so a faint beat does not wander. */
const SETTLED_MIN_PROBABILITY = 0.45;
const SETTLING_START_SECONDS = 6.25;
const SETTLING_SECONDS = 1;

/**
 * Returns the probability that a reading needs to stay against `bestProbability`. It falls with
 * time, so that an early mistake is corrected at once and a reading then settles.
 */
function getHoldThreshold(bestProbability: number, secondsShown: number): number {
  const progress = (secondsShown - SETTLING_START_SECONDS) / SETTLING_SECONDS;
  const initial = INITIAL_HOLD_RATIO * bestProbability;
  const settled = SETTLED_HOLD_RATIO * (bestProbability - SETTLED_MIN_PROBABILITY);
  return initial + Math.min(1, Math.max(0, progress)) * (settled - initial);
}

/**
 * Returns the tempo of `scores` that is most likely to be right or at least on the pulse, unless
 * `previousBpm` has a large enough fraction of its probability: the octave rule, for any ratio.
 */
export function selectTempo(
  scores: ScoredTempo[],
  previousBpm: number | null,
  secondsShown: number,
): number {
  const getUtility = ({ bpm, probability }: ScoredTempo) =>
    probability + sumProbabilities(scores, bpm, isSamePulse);
  const best = greatest(scores.slice(0, TOP_CANDIDATE_COUNT), getUtility) ?? scores[0];
  if (previousBpm === null) return best.bpm;

  const heldProbability = sumProbabilities(scores, previousBpm, isSameTempo);
  if (heldProbability < getHoldThreshold(best.probability, secondsShown)) return best.bpm;
  return scores.find(({ bpm }) => isSameTempo(bpm, previousBpm))?.bpm ?? previousBpm;
}
