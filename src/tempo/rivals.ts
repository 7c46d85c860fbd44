import { sumProbabilities, type ScoredTempo } from './score';
import { clampBpm } from './tempoRange';
import { isSameTempo } from './tempoRelations';

const OCTAVE_RATIOS = [2, 1 / 2];
const RATIOS = [...OCTAVE_RATIOS, 2 / 3, 3 / 2, 3 / 4, 4 / 3, 3, 1 / 3];
/** A ratio displaces a current rival only when it is this much more probable. */
const INCUMBENT_FACTOR = 3;
const INCUMBENT_MARGIN = 0.01;

/**
 * Returns the ratios to `bpm` of its two most probable metrical relatives in the tempo range, best
 * first. One is always 2 or 1/2. `currentRatios` keep their order unless clearly outranked.
 */
export function selectRivalRatios(
  scores: ScoredTempo[],
  bpm: number,
  currentRatios: number[],
): number[] {
  const ranked = RATIOS.filter((ratio) => clampBpm(ratio * bpm) === ratio * bpm)
    .map((ratio) => {
      const probability = sumProbabilities(scores, ratio * bpm, isSameTempo);
      const rank = currentRatios.indexOf(ratio);
      const advantage = INCUMBENT_FACTOR ** (currentRatios.length - rank);
      return {
        ratio,
        merit: rank < 0 ? probability : advantage * (probability + INCUMBENT_MARGIN),
      };
    })
    // The second key is there because the sort of Hermes is not stable.
    .sort((a, b) => b.merit - a.merit || RATIOS.indexOf(a.ratio) - RATIOS.indexOf(b.ratio))
    .map(({ ratio }) => ratio);
  const octave = ranked.find((ratio) => OCTAVE_RATIOS.includes(ratio));
  const other = ranked.find((ratio) => ratio !== octave);
  return ranked.filter((ratio) => ratio === octave || ratio === other);
}
