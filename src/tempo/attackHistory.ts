/** The strong attacks of one band, oldest first, at the indices from `start` to before `end`. */
export interface AttackHistory {
  substeps: Int32Array;
  weights: Float32Array;
  start: number;
  end: number;
}

export function createAttackHistory(capacity: number): AttackHistory {
  return {
    substeps: new Int32Array(capacity),
    weights: new Float32Array(capacity),
    start: 0,
    end: 0,
  };
}

export function discardAttacksBefore(history: AttackHistory, firstSubstep: number): void {
  while (history.start < history.end && history.substeps[history.start] < firstSubstep) {
    history.start++;
  }
}

/** `history` must hold fewer attacks than its capacity. */
export function appendAttack(history: AttackHistory, substep: number, weight: number): void {
  const { substeps, weights, start } = history;
  if (history.end === substeps.length) {
    substeps.copyWithin(0, start);
    weights.copyWithin(0, start);
    history.end -= start;
    history.start = 0;
  }
  substeps[history.end] = substep;
  weights[history.end] = weight;
  history.end++;
}

/** Adds the products of the attack at `lastIndex` with itself and each earlier one, by lag. */
export function addLagProducts(
  history: AttackHistory,
  lastIndex: number,
  gain: number,
  sums: Float32Array,
): void {
  const { substeps, weights } = history;
  const substep = substeps[lastIndex];
  const weight = gain * weights[lastIndex];
  for (let index = history.start; index <= lastIndex; index++) {
    sums[substep - substeps[index]] += weight * weights[index];
  }
}
