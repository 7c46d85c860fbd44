import { getSmoothingCoefficient } from './timeBase';

const MEAN_COEFFICIENT = getSmoothingCoefficient(0.15);

/** Returns the weight of step `stepIndex` in the running mean, which starts as a plain average. */
export function getMeanCoefficient(stepIndex: number): number {
  return Math.max(MEAN_COEFFICIENT, 1 / (stepIndex + 1));
}

/** Returns a function that subtracts each column's 0.15 s running mean from `rows`, in place. */
export function createMeanRemover(columnCount: number): (rows: Float32Array) => void {
  const means = new Float64Array(columnCount);
  let stepIndex = 0;

  return (rows) => {
    for (let offset = 0; offset < rows.length; offset += columnCount) {
      const coefficient = getMeanCoefficient(stepIndex++);
      for (let column = 0; column < columnCount; column++) {
        const deviation = rows[offset + column] - means[column];
        means[column] += coefficient * deviation;
        rows[offset + column] = (1 - coefficient) * deviation;
      }
    }
  };
}
