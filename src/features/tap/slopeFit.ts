import { sum } from 'd3-array';

export interface DataPoint {
  x: number;
  y: number;
}

interface SlopeFit {
  slope: number;
  /** Half the width of the slope's 95% confidence interval, assuming independent errors. */
  slopeMargin: number;
  residualDeviation: number;
}

/** Student's t at 97.5%, by its Cornish-Fisher series: within 0.2% from 5 degrees of freedom. */
function getCriticalValue(degreesOfFreedom: number): number {
  const coefficients = [1.96, 2.372, 2.823, 2.556];
  return sum(coefficients, (coefficient, power) => coefficient / degreesOfFreedom ** power);
}

/** Ordinary least squares. `points` holds three or more distinct values of `x`. */
export function fitSlope(points: DataPoint[]): SlopeFit {
  const meanX = sum(points, ({ x }) => x) / points.length;
  const meanY = sum(points, ({ y }) => y) / points.length;
  const centered = points.map(({ x, y }) => ({ x: x - meanX, y: y - meanY }));
  const sumOfSquaresX = sum(centered, ({ x }) => x * x);
  const slope = sum(centered, ({ x, y }) => x * y) / sumOfSquaresX;

  const degreesOfFreedom = points.length - 2;
  const residualVariance = sum(centered, ({ x, y }) => (y - slope * x) ** 2) / degreesOfFreedom;
  return {
    slope,
    slopeMargin: getCriticalValue(degreesOfFreedom) * Math.sqrt(residualVariance / sumOfSquaresX),
    residualDeviation: Math.sqrt(residualVariance),
  };
}
