import { LAG_COUNT, type Correlogram } from './correlogram';
import { sumProbabilities, type ScoredTempo, type Scorer } from './score';
import { isSamePulse } from './tempoRelations';
import { HOP_SECONDS, STEPS_PER_SECOND } from './timeBase';

const REFERENCE_DELAY_HOPS = 5 / HOP_SECONDS;
const FIRST_LAG = Math.round(0.2 * STEPS_PER_SECOND);
const LAST_LAG = Math.round(3 * STEPS_PER_SECOND);

const NEW_BEAT_BIAS = 0.1;
const NEW_PULSE_WEIGHT = 0.38;
const OLD_PULSE_WEIGHT = 1.5;
const SIMILARITY_WEIGHT = 0.85;
/** Above this, no score could make the evidence for a change positive, so none is computed. */
const SAME_SONG_SIMILARITY = (NEW_PULSE_WEIGHT - NEW_BEAT_BIAS) / SIMILARITY_WEIGHT;

/** With the time that the recent window takes to empty, this outlasts a break of two bars. */
const BEAT_LOSS_SECONDS = 4.5;
const BEAT_LOSS_SUPPORT = 0.2;

/** Returns the cosine similarity of two sets of channel autocorrelations. */
function measureSimilarity(first: Float32Array, second: Float32Array): number {
  let product = 0;
  let firstEnergy = 0;
  let secondEnergy = 0;
  for (let offset = 0; offset < first.length; offset += LAG_COUNT) {
    for (let index = offset + FIRST_LAG, end = offset + LAST_LAG; index < end; index++) {
      const firstValue = first[index];
      const secondValue = second[index];
      product += firstValue * secondValue;
      firstEnergy += firstValue * firstValue;
      secondEnergy += secondValue * secondValue;
    }
  }
  return product / (Math.sqrt(firstEnergy * secondEnergy) || 1);
}

/** Returns the probability of the likeliest pulse other than that of `oldBpm`. */
function getNewPulseProbability(scores: ScoredTempo[], oldBpm: number): number {
  const unrelated = scores.filter(({ bpm }) => !isSamePulse(bpm, oldBpm));
  return unrelated.length > 0 ? sumProbabilities(unrelated, unrelated[0].bpm, isSamePulse) : 0;
}

/**
 * Returns a function that tells, hop by hop, whether the music of `song`, at `bpm`, has ended or
 * given way to another beat. It sums evidence over time (CUSUM) from the score of the `recent`
 * correlogram and from its similarity to `song` as it was 5 s ago.
 */
export function createChangeDetector(score: Scorer) {
  const references: Float32Array[] = [];
  let newBeatEvidence = 0;
  let unsupportedSeconds = 0;

  function delayChannels(channels: Float32Array): Float32Array {
    const oldest = references.length === REFERENCE_DELAY_HOPS ? references.shift() : undefined;
    const copy = oldest ?? new Float32Array(channels.length);
    copy.set(channels);
    references.push(copy);
    return references[0];
  }

  return (song: Correlogram, recent: Correlogram, bpm: number): boolean => {
    const similarity = measureSimilarity(delayChannels(song.channels), recent.channels);
    const scores = similarity < SAME_SONG_SIMILARITY ? score(recent) : [];
    const oldPulseProbability = sumProbabilities(scores, bpm, isSamePulse);

    const evidence =
      NEW_PULSE_WEIGHT * getNewPulseProbability(scores, bpm) -
      OLD_PULSE_WEIGHT * oldPulseProbability -
      SIMILARITY_WEIGHT * similarity -
      NEW_BEAT_BIAS;
    newBeatEvidence = Math.max(0, newBeatEvidence + evidence);

    const isSupported = Math.max(similarity, oldPulseProbability) > BEAT_LOSS_SUPPORT;
    unsupportedSeconds = Math.max(0, unsupportedSeconds + (isSupported ? -2 : 1) * HOP_SECONDS);
    return newBeatEvidence > 1 || unsupportedSeconds >= BEAT_LOSS_SECONDS;
  };
}
