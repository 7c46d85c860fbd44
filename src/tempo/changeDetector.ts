import { LAG_COUNT, type Correlogram } from './correlogram';
import { sumProbabilities, type Scorer } from './score';
import { isSamePulse } from './tempoRelations';
import { HOP_SECONDS, STEPS_PER_SECOND } from './timeBase';

const REFERENCE_DELAY_HOPS = 5 / HOP_SECONDS;
const FIRST_LAG = Math.round(0.2 * STEPS_PER_SECOND);
const LAST_LAG = Math.round(3 * STEPS_PER_SECOND);

export type Change = 'none' | 'newBeat' | 'beatLost';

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

export function createChangeDetector(score: Scorer) {
  const references: Float32Array[] = [];
  let newBeatHops = 0;
  let lostHops = 0;

  return (song: Correlogram, recent: Correlogram, bpm: number): Change => {
    references.push(song.channels.slice());
    if (references.length > REFERENCE_DELAY_HOPS) references.shift();
    const similarity = measureSimilarity(references[0], recent.channels);
    if (similarity > 0.3) {
      newBeatHops = 0;
      lostHops = 0;
      return 'none';
    }
    const scores = score(recent);
    const isUnsupported = sumProbabilities(scores, bpm, isSamePulse) < 0.03;
    newBeatHops =
      isUnsupported && sumProbabilities(scores, scores[0].bpm, isSamePulse) > 0.5
        ? newBeatHops + 1
        : 0;
    lostHops = isUnsupported ? lostHops + 1 : 0;
    if (newBeatHops >= 4) return 'newBeat';
    return lostHops >= 18 ? 'beatLost' : 'none';
  };
}
