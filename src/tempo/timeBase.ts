/** Sample rate, in Hz, of the resampler's output. The wavelet transform runs at half of it. */
export const ANALYSIS_RATE = 22_050;

/** Samples at ANALYSIS_RATE per step. Envelopes hold one value per step. */
export const STEP_LENGTH = 512;
export const STEPS_PER_SECOND = ANALYSIS_RATE / STEP_LENGTH;

/** Substeps per step. Band amplitudes and attacks hold one value per substep. */
export const SUBSTEP_COUNT = 4;
export const SUBSTEPS_PER_SECOND = STEPS_PER_SECOND * SUBSTEP_COUNT;

/** Steps per batch. Stages after the envelopes take a batch at a time, to share array reads. */
export const BATCH_STEPS = 4;

/** Seconds of audio between estimates. */
export const HOP_SECONDS = 0.25;

/** The short window that shows a change of song or of tempo. */
export const RECENT_SECONDS = 4;

/** Returns the beat period, in steps. */
export function convertBpmToLag(bpm: number): number {
  return (60 * STEPS_PER_SECOND) / bpm;
}

/** Returns the coefficient of an exponential moving average. */
export function getSmoothingCoefficient(
  timeConstantSeconds: number,
  updatesPerSecond = STEPS_PER_SECOND,
): number {
  return 1 - Math.exp(-1 / (timeConstantSeconds * updatesPerSecond));
}
