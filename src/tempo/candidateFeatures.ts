import { LAG_COUNT, type Correlogram } from './correlogram';
import type { Candidate } from './candidates';
import { convertBpmToLag } from './timeBase';

/** The lags, in beats, at which the score reads each channel's autocorrelation. */
export const LAG_BEATS = [1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1, 4 / 3, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
/** Brings typical autocorrelation values to about unit scale. */
export const AUTOCORRELATION_GAIN = 4;
/** The longest window that the score is fitted on. */
export const MAX_WINDOW_SECONDS = 16;

const CENTER_BPM = 110;
const CENTER_SECONDS = 7;
const CONTEXT_COUNT = 4;

export function countCandidateFeatures(channelCount: number): number {
  return LAG_BEATS.length * channelCount + CONTEXT_COUNT;
}

/**
 * Writes one row of score inputs per candidate: every channel at each of LAG_BEATS, then the log
 * tempo, its square, the log of the window's duration and the best candidate's salience.
 */
export function writeCandidateFeatures(
  { channels, seconds }: Correlogram,
  candidates: Candidate[],
  output: Float32Array,
): void {
  const size = channels.length;
  const lagCount = LAG_COUNT;
  let offset = 0;
  for (const { bpm } of candidates) {
    const period = convertBpmToLag(bpm);
    for (let lagIndex = 0; lagIndex < LAG_BEATS.length; lagIndex++) {
      const lag = LAG_BEATS[lagIndex] * period;
      const isInRange = lag < lagCount - 1;
      const lowerLag = isInRange ? lag | 0 : 0;
      const gain = isInRange ? AUTOCORRELATION_GAIN : 0;
      const upperGain = gain * (lag - lowerLag);
      const lowerGain = gain - upperGain;
      for (let index = lowerLag; index < size; index += lagCount) {
        output[offset++] = lowerGain * channels[index] + upperGain * channels[index + 1];
      }
    }
    const octaves = Math.log2(bpm / CENTER_BPM);
    output[offset++] = 2 * octaves;
    output[offset++] = 2 * octaves * octaves;
    output[offset++] = Math.log2(Math.min(seconds, MAX_WINDOW_SECONDS) / CENTER_SECONDS);
    output[offset++] = candidates[0].salience;
  }
}
