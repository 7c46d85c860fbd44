import { greatest } from 'd3-array';

import { sumProbabilities, type ScoredTempo } from './score';
import { clampBpm } from './tempoRange';
import { isSameTempo, listMultiples, METRICAL_RATIOS, OCTAVE_RATIOS } from './tempoRelations';

/** Another tempo displaces a current rival only when it is clearly more probable. */
const HYSTERESIS_FACTOR = 2;
const HYSTERESIS_MARGIN = 0.005;

/**
 * Returns the two most probable alternatives to `bpm`, best first; one is its half or its double.
 * A metrical relative is an exact multiple of `bpm`, and any other tempo goes through `refine`.
 */
export function selectRivals(
  scores: ScoredTempo[],
  bpm: number,
  currentRivals: number[],
  refine: (bpm: number) => number,
): number[] {
  function selectBest(tempos: number[], shownTempos: number[]): number {
    const getBiasedProbability = (tempo: number) => {
      const probability = sumProbabilities(scores, tempo, isSameTempo);
      const isShown = shownTempos.some((shownBpm) => isSameTempo(shownBpm, tempo));
      return isShown ? HYSTERESIS_FACTOR * probability + HYSTERESIS_MARGIN : probability;
    };
    return greatest(tempos, getBiasedProbability) ?? tempos[0];
  }

  const relatives = listMultiples(bpm, METRICAL_RATIOS);
  const family = [bpm, ...relatives];
  const unrelated = scores.find((score) => !family.some((tempo) => isSameTempo(score.bpm, tempo)));
  const octave = selectBest(listMultiples(bpm, OCTAVE_RATIOS), currentRivals);
  const others = relatives.filter((tempo) => tempo !== octave).concat(unrelated?.bpm ?? []);
  const other = selectBest(others, currentRivals);

  const rivals = [octave, other === unrelated?.bpm ? clampBpm(refine(other)) : other];
  return selectBest(rivals, currentRivals.slice(0, 1)) === octave ? rivals : rivals.reverse();
}
