import { max, pairs, sum } from 'd3-array';

// Wing and Kristofferson's model of tapping: each tap has a motor error of its own, and each beat
// has a timekeeper error that shifts all later taps. Tapping along to music shows mostly the
// first; from memory the second accumulates. `timekeeperShare` is its part of the two variances.
const TIMEKEEPER_SHARES = [1, 1 / 2, 1 / 4, 1 / 8, 1 / 16, 1 / 32];
/** Independent errors exceed this log-likelihood ratio in at most a fifth of runs. */
const MIN_DRIFT_EVIDENCE = 0.3;
/** The drop in log-likelihood at a one-sided 95% bound. */
const SHARE_BOUND_DROP = 1.35;

export interface DataPoint {
  x: number;
  y: number;
}

interface SlopeFit {
  slope: number;
  /** Half the width of the slope's 95% confidence interval. */
  slopeMargin: number;
  residualDeviation: number;
  /** Restricted, and up to a constant. */
  logLikelihood: number;
}

/** Student's t at 97.5%, by its Cornish-Fisher series: within 0.2% from 5 degrees of freedom. */
function getCriticalValue(degreesOfFreedom: number): number {
  const coefficients = [1.96, 2.372, 2.823, 2.556];
  return sum(coefficients, (coefficient, power) => coefficient / degreesOfFreedom ** power);
}

/**
 * The steps between `points`, transformed to have independent errors of relative `variance`.
 * Adjacent steps share one motor error; this is the LDL factorisation of that covariance.
 */
function decorrelateSteps(points: DataPoint[], timekeeperShare: number) {
  const motorShare = 1 - timekeeperShare;
  const steps: (DataPoint & { variance: number })[] = [];
  for (const [start, end] of pairs(points)) {
    const previous = steps.at(-1) ?? { x: 0, y: 0, variance: Infinity };
    const gain = motorShare / previous.variance;
    steps.push({
      x: end.x - start.x + gain * previous.x,
      y: end.y - start.y + gain * previous.y,
      variance: timekeeperShare * (end.x - start.x) + (2 - gain) * motorShare,
    });
  }
  return steps;
}

/** Generalised least squares; ordinary at a share of 0. `points` are three or more, by ascending `x`. */
export function fitSlope(points: DataPoint[], timekeeperShare: number): SlopeFit {
  const steps = decorrelateSteps(points, timekeeperShare);
  const sumOfSquaresX = sum(steps, ({ x, variance }) => (x * x) / variance);
  const slope = sum(steps, ({ x, y, variance }) => (x * y) / variance) / sumOfSquaresX;

  const degreesOfFreedom = steps.length - 1;
  const residualVariance =
    sum(steps, ({ x, y, variance }) => (y - slope * x) ** 2 / variance) / degreesOfFreedom;
  const logDeterminant = sum(steps, ({ variance }) => Math.log(variance)) + Math.log(sumOfSquaresX);
  return {
    slope,
    slopeMargin: getCriticalValue(degreesOfFreedom) * Math.sqrt(residualVariance / sumOfSquaresX),
    residualDeviation: Math.sqrt(residualVariance),
    logLikelihood: -(logDeterminant + degreesOfFreedom * Math.log(residualVariance)) / 2,
  };
}

/** Where `points` show drift, fits with the largest timekeeper share that they do not rule out. */
export function fitSlopeAllowingDrift(points: DataPoint[]): SlopeFit {
  const steadyFit = fitSlope(points, 0);
  const driftFits = TIMEKEEPER_SHARES.map((share) => fitSlope(points, share));
  const peakLogLikelihood = max(driftFits, (fit) => fit.logLikelihood) ?? -Infinity;
  if (peakLogLikelihood <= steadyFit.logLikelihood + MIN_DRIFT_EVIDENCE) return steadyFit;
  const minLogLikelihood = peakLogLikelihood - SHARE_BOUND_DROP;
  return driftFits.find((fit) => fit.logLikelihood >= minLogLikelihood) ?? steadyFit;
}
