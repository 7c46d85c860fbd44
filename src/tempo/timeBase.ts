/** Sample rate, in Hz, of every stage after the resampler. */
export const ANALYSIS_RATE = 11_025;

/** Samples at ANALYSIS_RATE per step. Envelopes hold one value per step. */
export const STEP_LENGTH = 256;
export const STEPS_PER_SECOND = ANALYSIS_RATE / STEP_LENGTH;

/** Steps per batch. Stages after the envelopes take a batch at a time, to share array reads. */
export const BATCH_STEPS = 4;

/** Seconds of audio between estimates. */
export const HOP_SECONDS = 0.25;

/** Returns the beat period, in steps. */
export function convertBpmToLag(bpm: number): number {
  return (60 * STEPS_PER_SECOND) / bpm;
}

/** Returns the per-step coefficient of an exponential moving average. */
export function getSmoothingCoefficient(timeConstantSeconds: number): number {
  return 1 - Math.exp(-1 / (timeConstantSeconds * STEPS_PER_SECOND));
}
