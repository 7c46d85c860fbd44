import { createConfidenceSmoother } from './confidence';
import { createDriftFollower, type TempoMeters } from './driftFollower';
import { createMedianFilter } from './medianFilter';
import { selectRivals } from './rivals';
import { getBeatProbability, sumProbabilities, type ScoredTempo } from './score';
import type { RatedTempo } from './tempoEstimate';
import { clampBpm } from './tempoRange';
import { isSamePulse, isSameTempo } from './tempoRelations';
import { selectTempo } from './tempoSelection';
import { HOP_SECONDS } from './timeBase';

// The probabilities of any beat at which a reading appears and disappears.
const SHOW_PROBABILITY = 0.2;
const HIDE_PROBABILITY = 0.12;
/** Hum spreads its probability thinly over many unrelated tempos. */
const SHOW_CONFIDENCE = 0.08;
/** A tempo with less than this fraction of the new one's probability leaves the median at once. */
const REJECTION_RATIO = 0.5;

export interface TrackedTempo extends RatedTempo {
  rivals: number[];
  /** False while a beat is too improbable for `bpm` to be shown. */
  hasBeat: boolean;
}

function isRejected(scores: ScoredTempo[], previousBpm: number, bpm: number): boolean {
  const getProbability = (tempo: number) => sumProbabilities(scores, tempo, isSameTempo);
  return getProbability(previousBpm) < REJECTION_RATIO * getProbability(bpm);
}

/** Returns a function that follows the tempo of one piece of music from hop to hop. */
export function createTracker(meters: TempoMeters) {
  const refineRival = (bpm: number) => meters.settled.measure(bpm).bpm;
  const smoothConfidence = createConfidenceSmoother();
  const smoothBeatProbability = createConfidenceSmoother();
  let followDrift = createDriftFollower(meters);
  let filterMedian = createMedianFilter();
  let previousBpm: number | null = null;
  let rivals: number[] = [];
  let secondsShown = 0;

  return (scores: ScoredTempo[]): TrackedTempo => {
    const selectedBpm = selectTempo(scores, previousBpm, secondsShown);
    if (previousBpm !== null && isRejected(scores, previousBpm, selectedBpm)) {
      filterMedian = createMedianFilter();
    }
    if (previousBpm !== null && !isSamePulse(selectedBpm, previousBpm)) {
      followDrift = createDriftFollower(meters);
    }
    previousBpm = selectedBpm;
    const bpm = clampBpm(filterMedian(followDrift(selectedBpm)));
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
