// Each function gives one hop's evidence for one kind of change. A sum of 1 is conclusive.
import { getBeatProbability, sumProbabilities, type ScoredTempo } from './score';
import { isConfident, type RatedTempo } from './tempoEstimate';
import { isSamePulse } from './tempoRelations';

const NEW_SONG_BIAS = -0.35;
const OLD_CONFIDENCE_WEIGHT = 0.38;
const NEW_PULSE_WEIGHT = 0.4;
const OLD_PULSE_WEIGHT = -0.8;
const SIMILARITY_WEIGHT = -1.2;

/** Low enough that a break of two bars ends first. */
const BEAT_LOSS_RATE = 0.06;
const BEAT_LOSS_PROBABILITY = 0.35;

const START_WEIGHT = 1.2;
const START_MARGIN = 0.7;

function getBestPulseProbability(scores: ScoredTempo[]): number {
  return scores.length > 0 ? sumProbabilities(scores, scores[0].bpm, isSamePulse) : 0;
}

/** Positive when another pulse, in a dissimilar pattern, replaces a confident `old` one. */
export function getNewSongEvidence(
  recentScores: ScoredTempo[],
  similarity: number,
  old: RatedTempo,
): number {
  const unrelatedScores = recentScores.filter(({ bpm }) => !isSamePulse(bpm, old.bpm));
  return (
    NEW_SONG_BIAS +
    OLD_CONFIDENCE_WEIGHT * old.confidence +
    NEW_PULSE_WEIGHT * getBestPulseProbability(unrelatedScores) +
    OLD_PULSE_WEIGHT * sumProbabilities(recentScores, old.bpm, isSamePulse) +
    SIMILARITY_WEIGHT * similarity
  );
}

/** Positive when sound without a beat follows a confident `old` tempo. */
export function getBeatLossEvidence(recentScores: ScoredTempo[], old: RatedTempo): number {
  const beatProbability = isConfident(old) ? getBeatProbability(recentScores) : 1;
  return BEAT_LOSS_RATE * (1 - (beatProbability / BEAT_LOSS_PROBABILITY) ** 2);
}

/** Positive when the recent window alone has a far clearer beat than all the audio kept. */
export function getBeatStartEvidence(recentScores: ScoredTempo[], current: RatedTempo): number {
  return START_WEIGHT * (getBestPulseProbability(recentScores) - current.confidence - START_MARGIN);
}
