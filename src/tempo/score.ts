import { greatest, range } from 'd3-array';

import { LAG_COUNT } from './autocorrelation';
import type { Correlogram } from './autocorrelation';
import { interpolateLinear } from './interpolation';
import { MAX_BPM, MIN_BPM } from './tempoRange';
import { convertBpmToLag } from './timeBase';

const GRID = range(Math.log(MIN_BPM), Math.log(MAX_BPM) + 0.005, 0.005).map(Math.exp);

/** Returns the tempo with the highest comb score, and the probability that it is a real beat. */
export function findBestTempo({ pooled, seconds }: Correlogram) {
  const read = (bpm: number, beats: number) => {
    const lag = beats * convertBpmToLag(bpm);
    return lag < LAG_COUNT - 1 ? interpolateLinear(pooled, lag) : 0;
  };
  const sumBeats = (bpm: number) => read(bpm, 1) + read(bpm, 2) + read(bpm, 3) + read(bpm, 4);
  const getScore = (bpm: number) => {
    const duple = read(bpm, 1 / 2) + read(bpm, 3 / 2);
    const triple = read(bpm, 1 / 3) + read(bpm, 2 / 3);
    const prior = Math.exp(-0.5 * Math.log2(bpm / 120) ** 2);
    return read(bpm, 1) > 0 ? (sumBeats(bpm) + 0.7 * Math.max(duple, triple)) * prior : 0;
  };
  const bpm = greatest(GRID, getScore) ?? MIN_BPM;
  return {
    bpm,
    probability: 1 / (1 + Math.exp(6 - 4 * sumBeats(bpm) * Math.sqrt(Math.min(20, seconds)))),
  };
}
