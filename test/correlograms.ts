import { createCorrelogram, LAG_COUNT, type Correlogram } from '../src/tempo/correlogram';
import { convertBpmToLag } from '../src/tempo/timeBase';

/** Returns the ideal one-channel correlogram of a beat: a bell of height 1 at every period. */
export function createBeatCorrelogram(bpm: number, seconds = 10): Correlogram {
  const period = convertBpmToLag(bpm);
  const pooled = new Float32Array(LAG_COUNT).map((_, lag) => {
    const distance = lag - period * Math.round(lag / period);
    return Math.exp(-0.5 * distance ** 2);
  });
  return { channels: pooled, pooled, variances: Float32Array.of(1), seconds };
}

export const FLAT_CORRELOGRAM: Correlogram = { ...createCorrelogram(1), seconds: 10 };
