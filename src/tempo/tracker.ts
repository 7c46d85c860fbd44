import type { Span } from './autocorrelation';
import { createConfidenceSmoother } from './confidence';
import type { Correlogram } from './correlogram';
import { createDriftFollower } from './driftFollower';
import { createMedianFilter } from './medianFilter';
import { selectRivalRatios } from './rivals';
import { sumProbabilities, type ScoredTempo } from './score';
import { clampBpm } from './tempoRange';
import { isSamePulse } from './tempoRelations';
import { selectTempo } from './tempoSelection';
import { HOP_SECONDS } from './timeBase';

const SHOW_CONFIDENCE = 0.18;
const HIDE_CONFIDENCE = 0.08;

export interface TrackedTempo {
  bpm: number;
  confidence: number;
  rivals: number[];
  /** False while the confidence is too low for `bpm` to be shown. */
  hasBeat: boolean;
}

/** Returns a function that follows the tempo of one piece of music from hop to hop. */
export function createTracker(refinementSpan: Span) {
  const followDrift = createDriftFollower(refinementSpan);
  const filterMedian = createMedianFilter();
  const smoothConfidence = createConfidenceSmoother();
  let selectedBpm: number | null = null;
  let rivalRatios: number[] = [];
  let secondsShown = 0;

  return (scores: ScoredTempo[], recent: Correlogram): TrackedTempo => {
    selectedBpm = selectTempo(scores, selectedBpm, secondsShown);
    const bpm = clampBpm(filterMedian(followDrift(selectedBpm, recent)));
    const confidence = smoothConfidence(sumProbabilities(scores, selectedBpm, isSamePulse));
    const hasBeat = confidence >= (secondsShown > 0 ? HIDE_CONFIDENCE : SHOW_CONFIDENCE);
    secondsShown = hasBeat ? secondsShown + HOP_SECONDS : 0;
    rivalRatios = selectRivalRatios(scores, bpm, rivalRatios);
    return { bpm, confidence, rivals: rivalRatios.map((ratio) => ratio * bpm), hasBeat };
  };
}
