import { getBeatLossEvidence, getBeatStartEvidence, getNewSongEvidence } from './changeEvidence';
import { LAG_COUNT, type Correlogram } from './correlogram';
import type { Scorer } from './score';
import type { RatedTempo } from './tempoEstimate';
import { HOP_SECONDS, STEPS_PER_SECOND } from './timeBase';

const REFERENCE_DELAY_HOPS = 5 / HOP_SECONDS;
const FIRST_LAG = Math.round(0.2 * STEPS_PER_SECOND);
const SLOPE_LAGS = 3;
const LAST_LAG = Math.round(3 * STEPS_PER_SECOND);
/** Above this the evidence is hardly ever positive, so the recent window is not scored. */
const SAME_SONG_SIMILARITY = 0.45;
/** A shorter song is too noisy a reference, and new music soon outweighs it anyway. */
const MIN_SONG_SECONDS = 11;

interface Reference extends RatedTempo {
  channels: Float32Array;
}

/** Returns the cosine similarity of the autocorrelations' slopes, which show only their peaks. */
function measureSimilarity(first: Float32Array, second: Float32Array): number {
  let product = 0;
  let firstEnergy = 0;
  let secondEnergy = 0;
  for (let offset = 0; offset < first.length; offset += LAG_COUNT) {
    for (let index = offset + FIRST_LAG, end = offset + LAST_LAG; index < end; index++) {
      const firstValue = first[index] - first[index - SLOPE_LAGS];
      const secondValue = second[index] - second[index - SLOPE_LAGS];
      product += firstValue * secondValue;
      firstEnergy += firstValue * firstValue;
      secondEnergy += secondValue * secondValue;
    }
  }
  return product / (Math.sqrt(firstEnergy * secondEnergy) || 1);
}

/**
 * Returns a function to call once per hop. It compares the `recent` correlogram with `song` as that
 * was 5 s ago, and sums the evidence for a change over time (CUSUM). It returns whether the sum
 * exceeds 1.
 */
export function createChangeDetector(score: Scorer) {
  const references: Reference[] = [];
  let totalEvidence = 0;

  function delayReference(song: Correlogram, { bpm, confidence }: RatedTempo): Reference {
    const expired = references.length === REFERENCE_DELAY_HOPS ? references.shift() : undefined;
    const channels = expired?.channels ?? new Float32Array(song.channels.length);
    channels.set(song.channels);
    references.push({ channels, bpm, confidence });
    return references[0];
  }

  return (song: Correlogram, recent: Correlogram, tempo: RatedTempo): boolean => {
    const reference = delayReference(song, tempo);
    const similarity = measureSimilarity(reference.channels, recent.channels);
    if (similarity >= SAME_SONG_SIMILARITY) {
      totalEvidence = 0;
      return false;
    }

    const scores = score(recent);
    const isEstablished = song.seconds >= MIN_SONG_SECONDS;
    const evidence = Math.max(
      getBeatStartEvidence(scores, tempo),
      getBeatLossEvidence(scores, reference),
      isEstablished ? getNewSongEvidence(scores, similarity, reference) : -1,
    );
    totalEvidence = Math.max(0, totalEvidence + evidence);
    return totalEvidence > 1;
  };
}
