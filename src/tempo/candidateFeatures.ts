import type { Candidate } from './candidates';
import { LAG_COUNT, type Correlogram } from './correlogram';
import { convertBpmToLag } from './timeBase';

/** Lags in beats. The score reads each channel's mean autocorrelation over each group. */
const LAG_GROUPS = [
  ...[1 / 2, 1, 2, 3, 4].map((beats) => [beats]),
  [1 / 4, 3 / 4, 5 / 4, 7 / 4, 9 / 4, 11 / 4],
  [1 / 3, 2 / 3, 4 / 3, 5 / 3, 7 / 3, 8 / 3],
  [1.5, 2.5, 3.5, 4.5],
  [5, 7],
  [6, 12],
  [8, 16],
];
/** Brings typical autocorrelation values to about unit scale. */
const AUTOCORRELATION_GAIN = 4;
export const LOG_VARIANCE_GAIN = 0.5;
/** The longest window that the score is fitted on. */
export const MAX_WINDOW_SECONDS = 16;

const CENTER_BPM = 110;
const CENTER_SECONDS = 7;
const SALIENCE_GAIN = 0.5;
const CONTEXT_COUNT = 5;

const TAPS = LAG_GROUPS.flatMap((lags, groupIndex) =>
  lags.map((beats) => ({ beats, groupIndex, gain: AUTOCORRELATION_GAIN / lags.length })),
);

export function countCandidateFeatures(channelCount: number): number {
  return (1 + LAG_GROUPS.length) * channelCount + CONTEXT_COUNT;
}

/**
 * Calls `visit` for each pair of neighbouring lags that is interpolated into a feature.
 * `featureOffset` is the index of that feature for channel 0; the other channels follow it.
 */
export function forEachTap(
  candidates: Candidate[],
  channelCount: number,
  visit: (featureOffset: number, lag: number, gain: number, nextGain: number) => void,
): void {
  const featureCount = countCandidateFeatures(channelCount);
  const lastLag = LAG_COUNT - 1;
  for (let row = 0; row < candidates.length; row++) {
    const period = convertBpmToLag(candidates[row].bpm);
    for (let tapIndex = 0; tapIndex < TAPS.length; tapIndex++) {
      const { beats, groupIndex, gain } = TAPS[tapIndex];
      const lag = (beats * period) | 0;
      if (lag >= lastLag) continue;
      const nextGain = gain * (beats * period - lag);
      visit(row * featureCount + (1 + groupIndex) * channelCount, lag, gain - nextGain, nextGain);
    }
  }
}

/**
 * Writes one row of score inputs per candidate: every channel's log variance and its value for
 * each lag group, then the log tempo, its square, the step alignment, the log duration and the
 * highest salience.
 */
export function writeCandidateFeatures(
  { channels, variances, seconds }: Correlogram,
  candidates: Candidate[],
  output: Float32Array,
): void {
  const size = channels.length;
  const lagCount = LAG_COUNT;
  output.fill(0);
  forEachTap(candidates, variances.length, (featureOffset, lag, gain, nextGain) => {
    for (let index = lag, offset = featureOffset; index < size; index += lagCount, offset++) {
      output[offset] += gain * channels[index] + nextGain * channels[index + 1];
    }
  });

  const featureCount = countCandidateFeatures(variances.length);
  const logVariances = variances.map((variance) => LOG_VARIANCE_GAIN * Math.log(variance));
  const logDuration = Math.log2(Math.min(seconds, MAX_WINDOW_SECONDS) / CENTER_SECONDS);
  const salience = SALIENCE_GAIN * candidates[0].salience;
  candidates.forEach(({ bpm }, row) => {
    const octaves = Math.log2(bpm / CENTER_BPM);
    // At -1 the beats fall alternately on and between steps, which makes equal beats look unequal.
    const stepAlignment = Math.cos(2 * Math.PI * convertBpmToLag(bpm));
    const context = [2 * octaves, 2 * octaves ** 2, stepAlignment, logDuration, salience];
    output.set(logVariances, row * featureCount);
    output.set(context, (row + 1) * featureCount - CONTEXT_COUNT);
  });
}
