const SMOOTHING = 0.3;
const MAX_LOG_ODDS = 7;
const INITIAL_LOG_ODDS = -1.5;
/** The score is surer than it should be on sound that it was not fitted on. */
const CALIBRATION_OFFSET = -0.3;

/**
 * Returns a function that smooths one probability per hop. It works on log-odds, so a clear beat
 * is confident at once while a marginal one has to persist.
 */
export function createConfidenceSmoother(): (probability: number) => number {
  let smoothed = INITIAL_LOG_ODDS;
  return (probability) => {
    const logOdds = Math.log(probability / Math.max(0, 1 - probability)) + CALIBRATION_OFFSET;
    smoothed += SMOOTHING * (Math.min(MAX_LOG_ODDS, Math.max(-MAX_LOG_ODDS, logOdds)) - smoothed);
    return 1 / (1 + Math.exp(-smoothed));
  };
}
