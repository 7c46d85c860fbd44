import { HOP_SECONDS } from './timeBase';

const QUIET_DBFS = -50;
const QUIET_MEAN_SQUARE = 10 ** (QUIET_DBFS / 10);
const QUIET_HOPS = 2 / HOP_SECONDS;

export interface QuietGate {
  addStep(meanSquare: number): void;
  /** Returns whether the RMS of every hop in the last 2 s was below -50 dBFS. */
  finishHop(): boolean;
}

export function createQuietGate(): QuietGate {
  let total = 0;
  let stepCount = 0;
  let quietHopCount = 0;

  return {
    addStep(meanSquare) {
      total += meanSquare;
      stepCount++;
    },
    finishHop() {
      quietHopCount = total > QUIET_MEAN_SQUARE * stepCount ? 0 : quietHopCount + 1;
      total = 0;
      stepCount = 0;
      return quietHopCount >= QUIET_HOPS;
    },
  };
}
