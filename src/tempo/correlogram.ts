/** Lags from 0 to about 6 s. */
export const LAG_COUNT = 256;
/** Added to the value at lag 0, so that silence reads as no correlation. */
export const ENERGY_FLOOR = 1e-3;

/** The autocorrelation of every channel over one span of time. */
export interface Correlogram {
  /** LAG_COUNT values per channel, each divided by the channel's value at lag 0. */
  channels: Float32Array;
  /** The mean of the channels. */
  pooled: Float32Array;
  /** The span's duration. */
  seconds: number;
}

export function createCorrelogram(channelCount: number): Correlogram {
  return {
    channels: new Float32Array(channelCount * LAG_COUNT),
    pooled: new Float32Array(LAG_COUNT),
    seconds: 0,
  };
}

/** Divides sums of lag products by their value at lag 0, in place, and fills `pooled`. */
export function normalizeCorrelogram({ channels, pooled }: Correlogram): void {
  const lagCount = pooled.length;
  const channelWeight = lagCount / channels.length;
  pooled.fill(0);
  for (let offset = 0; offset < channels.length; offset += lagCount) {
    const scale = 1 / (Math.abs(channels[offset]) + ENERGY_FLOOR);
    for (let lag = 0; lag < lagCount; lag++) {
      const value = channels[offset + lag] * scale;
      channels[offset + lag] = value;
      pooled[lag] += channelWeight * value;
    }
  }
}
