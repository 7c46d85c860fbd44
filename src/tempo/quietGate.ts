import { HOP_SECONDS } from './timeBase';

const QUIET_MEAN_SQUARE = 10 ** (-50 / 10);
export const QUIET_SECONDS = 2;
const QUIET_HOPS = QUIET_SECONDS / HOP_SECONDS;
/** 15 dB. */
const DROP_RATIO = 32;

export interface Loudness {
  /** The RMS of every hop in the last 2 s was below -50 dBFS. */
  isQuiet: boolean;
  /** Those 2 s were also far fainter than the 2 s before: a sound has stopped. */
  hasStopped: boolean;
}

export interface QuietGate {
  addStep(meanSquare: number): void;
  finishHop(): Loudness;
}

export function createQuietGate(): QuietGate {
  let hopLevels: number[] = [];
  let total = 0;
  let stepCount = 0;

  return {
    addStep(meanSquare) {
      total += meanSquare;
      stepCount++;
    },
    finishHop() {
      hopLevels = [total / Math.max(1, stepCount), ...hopLevels].slice(0, 2 * QUIET_HOPS);
      total = 0;
      stepCount = 0;
      const recentPeak = Math.max(...hopLevels.slice(0, QUIET_HOPS));
      const earlierPeak = Math.max(0, ...hopLevels.slice(QUIET_HOPS));
      const isQuiet = hopLevels.length >= QUIET_HOPS && recentPeak < QUIET_MEAN_SQUARE;
      return { isQuiet, hasStopped: isQuiet && earlierPeak > DROP_RATIO * recentPeak };
    },
  };
}
