import { sum } from 'd3-array';

import type { Correlogram } from './correlogram';
import { writeCandidateFeatures } from './candidateFeatures';
import { CANDIDATE_COUNT, findCandidates } from './candidates';
import { applyDenseLayer, BLOCK_SIZE, createDenseLayer } from './denseLayer';
import { LAYER_SHAPES, type Weights } from './network';

export interface ScoredTempo {
  bpm: number;
  probability: number;
}

export type Scorer = (correlogram: Correlogram) => ScoredTempo[];

/**
 * Returns the fitted score. It maps a correlogram to its candidate tempos, most probable first.
 * What their probabilities leave of 1 is the probability that there is no beat.
 */
export function createScorer(weights: Weights): Scorer {
  const layers = LAYER_SHAPES.score.map((shape, index) =>
    createDenseLayer(shape, weights.score[index]),
  );
  const activations = [layers[0].inputCount, ...layers.map(({ outputCount }) => outputCount)].map(
    (width) => new Float32Array(CANDIDATE_COUNT * width),
  );
  const outputs = activations[layers.length];

  return (correlogram) => {
    const candidates = findCandidates(correlogram.pooled);
    writeCandidateFeatures(correlogram, candidates, activations[0]);
    layers.forEach((layer, index) =>
      applyDenseLayer(layer, activations[index], activations[index + 1]),
    );
    const odds = candidates.map((_, row) => {
      const offset = row * BLOCK_SIZE;
      const logit =
        outputs[offset] + outputs[offset + 1] + outputs[offset + 2] + outputs[offset + 3];
      return Math.exp(logit);
    });
    const total = 1 + sum(odds);
    return candidates
      .map(({ bpm }, row) => ({ bpm, probability: odds[row] / total }))
      .sort((a, b) => b.probability - a.probability);
  };
}

/** Returns the total probability of the tempos that `isRelated` relates to `bpm`. */
export function sumProbabilities(
  scores: ScoredTempo[],
  bpm: number,
  isRelated: (bpm: number, referenceBpm: number) => boolean,
): number {
  return scores.reduce(
    (total, score) => total + (isRelated(score.bpm, bpm) ? score.probability : 0),
    0,
  );
}

/** Returns the probability that there is a beat at any tempo. */
export function getBeatProbability(scores: ScoredTempo[]): number {
  return sum(scores, ({ probability }) => probability);
}
