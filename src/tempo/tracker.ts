import type { Span } from './autocorrelation';
import { createConfidenceSmoother } from './confidence';
import type { Correlogram } from './correlogram';
import { createDriftFollower } from './driftFollower';
import { createMedianFilter } from './medianFilter';
import { refineTempo } from './refinement';
import { selectRivals } from './rivals';
import { getBeatProbability, sumProbabilities, type ScoredTempo } from './score';
import type { RatedTempo } from './tempoEstimate';
import { clampBpm } from './tempoRange';
import { isSamePulse, isSameTempo } from './tempoRelations';
import { selectTempo } from './tempoSelection';
import { HOP_SECONDS } from './timeBase';

// The probabilities of any beat at which a reading appears and disappears.
const SHOW_PROBABILITY = 0.2;
const HIDE_PROBABILITY = 0.14;
/** Hum spreads its probability thinly over many unrelated tempos. */
const SHOW_CONFIDENCE = 0.08;
/** A tempo with less than this fraction of the new one's probability leaves the median at once. */
const REFUTED_RATIO = 0.5;

export interface TrackedTempo extends RatedTempo {
  rivals: number[];
  /** False while a beat is too improbable for `bpm` to be shown. */
  hasBeat: boolean;
}

function isRefuted(scores: ScoredTempo[], previousBpm: number, bpm: number): boolean {
  const getProbability = (tempo: number) => sumProbabilities(scores, tempo, isSameTempo);
  return getProbability(previousBpm) < REFUTED_RATIO * getProbability(bpm);
}

/** Returns a function that follows the tempo of one piece of music from hop to hop. */
export function createTracker(refinementSpan: Span) {
  const followDrift = createDriftFollower(refinementSpan);
  const refineRival = (bpm: number) => refineTempo(refinementSpan.read(), bpm).bpm;
  const smoothConfidence = createConfidenceSmoother();
  const smoothBeatProbability = createConfidenceSmoother();
  let filterMedian = createMedianFilter();
  let previousBpm: number | null = null;
  let rivals: number[] = [];
  let secondsShown = 0;

  return (scores: ScoredTempo[], recent: Correlogram): TrackedTempo => {
    const selectedBpm = selectTempo(scores, previousBpm, secondsShown);
    if (previousBpm !== null && isRefuted(scores, previousBpm, selectedBpm)) {
      filterMedian = createMedianFilter();
    }
    previousBpm = selectedBpm;
    const bpm = clampBpm(filterMedian(followDrift(selectedBpm, recent)));
    rivals = selectRivals(scores, bpm, rivals, refineRival);

    const confidence = smoothConfidence(sumProbabilities(scores, selectedBpm, isSamePulse));
    const beatProbability = smoothBeatProbability(getBeatProbability(scores));
    const hasBeat =
      secondsShown > 0
        ? beatProbability >= HIDE_PROBABILITY
        : beatProbability >= SHOW_PROBABILITY && confidence >= SHOW_CONFIDENCE;
    secondsShown = hasBeat ? secondsShown + HOP_SECONDS : 0;
    return { bpm, confidence, rivals, hasBeat };
  };
}
