import * as tf from '@tensorflow/tfjs';
import { range } from 'd3-array';

import { CANDIDATE_COUNT, type Candidate } from '../../../src/tempo/candidates';
import { isSamePulse, isSameTempo } from '../../../src/tempo/tempoRelations';
import type { Prediction } from './model';

const PULSE_LOSS_WEIGHT = 0.5;
const EXCLUDED_LOGIT = -1e4;

/** Returns logit offsets that exclude every class but `selected` and, optionally, "no beat". */
function createMask(selected: boolean[], includesNoBeat: boolean): number[] {
  const classes = [...range(CANDIDATE_COUNT).map((index) => selected[index]), includesNoBeat];
  return classes.map((isIncluded) => (isIncluded ? 0 : EXCLUDED_LOGIT));
}

/** Selects the candidates of the first of `relations` that has any, or else "no beat". */
function createTargetMask(
  candidates: Candidate[],
  labelBpm: number | null,
  relations: (typeof isSameTempo)[],
): number[] {
  const matches = relations
    .map((isRelated) => candidates.map(({ bpm }) => labelBpm !== null && isRelated(bpm, labelBpm)))
    .find((selected) => selected.includes(true));
  return createMask(matches ?? [], !matches);
}

/**
 * Returns the mean cross-entropy of the tempo, plus that of the pulse, so that an unrelated tempo
 * costs more than a wrong octave. The logit of "no beat" is 0.
 */
export function computeLoss(
  { candidates, logits }: Prediction,
  labels: (number | null)[],
): tf.Scalar {
  const allLogits = tf.concat([logits, tf.zeros([labels.length, 1])], 1);
  const sumClasses = (masks: number[][]) => tf.logSumExp(tf.add(allLogits, masks), 1);
  const logTotal = sumClasses(
    candidates.map((row) =>
      createMask(
        row.map(() => true),
        true,
      ),
    ),
  );
  const getCrossEntropy = (relations: (typeof isSameTempo)[]) => {
    const masks = candidates.map((row, index) => createTargetMask(row, labels[index], relations));
    return tf.mean(tf.sub(logTotal, sumClasses(masks)));
  };
  return tf.add(
    getCrossEntropy([isSameTempo, isSamePulse]),
    tf.mul(PULSE_LOSS_WEIGHT, getCrossEntropy([isSamePulse])),
  );
}
