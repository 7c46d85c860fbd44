/** Lags from 0 to about 4.5 s. */
export const LAG_COUNT = 192;
/** Added to the value at lag 0, so that silence reads as no correlation. */
export const ENERGY_FLOOR = 0.05;

/** The autocorrelation of every channel over one span of time. */
export interface Correlogram {
  /** LAG_COUNT values per channel, each divided by the channel's value at lag 0. */
  channels: Float32Array;
  /** The mean of the channels. */
  pooled: Float32Array;
  /** The mean square of each channel. */
  variances: Float32Array;
  /** The span's duration. */
  seconds: number;
}

export function createCorrelogram(channelCount: number): Correlogram {
  return {
    channels: new Float32Array(channelCount * LAG_COUNT),
    pooled: new Float32Array(LAG_COUNT),
    variances: new Float32Array(channelCount),
    seconds: 0,
  };
}

/**
 * Divides the sums of lag products in `channels` by their value at lag 0, and fills `pooled` and
 * `variances`. `totalWeight` is the sum of the weights of the steps that were summed.
 */
export function normalizeCorrelogram(correlogram: Correlogram, totalWeight: number): void {
  const { channels, pooled, variances } = correlogram;
  const lagCount = pooled.length;
  const channelWeight = 1 / variances.length;
  pooled.fill(0);
  for (let channel = 0; channel < variances.length; channel++) {
    const offset = channel * lagCount;
    const energy = Math.abs(channels[offset]) + ENERGY_FLOOR;
    const scale = 1 / energy;
    variances[channel] = energy / totalWeight;
    for (let lag = 0; lag < lagCount; lag++) {
      const value = channels[offset + lag] * scale;
      channels[offset + lag] = value;
      pooled[lag] += channelWeight * value;
    }
  }
}
