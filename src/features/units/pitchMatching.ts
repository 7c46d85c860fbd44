import { least, sort } from 'd3-array';

/** The travel of a standard turntable's pitch fader. */
export const MAX_PITCH_PERCENT = 8;

const FACTOR_BY_MULTIPLE = { same: 1, half: 1 / 2, double: 2 };
const MULTIPLES = ['same', 'half', 'double'] as const;

/** The track whose pitch is changed; the other one keeps its tempo. */
export type PitchedTrack = 'saved' | 'current';

export interface PitchChange {
  /** The pitched track's tempo before and after the change. */
  fromBpm: number;
  toBpm: number;
  /** `toBpm` relative to the other track's tempo. */
  multiple: (typeof MULTIPLES)[number];
  /** Rounded to one decimal; positive is faster. */
  percent: number;
}

/** The smallest change that brings `fromBpm` to `targetBpm`, its half or its double. */
export function getPitchChange(fromBpm: number, targetBpm: number): PitchChange {
  const multiple =
    least(MULTIPLES, (name) => Math.abs(targetBpm * FACTOR_BY_MULTIPLE[name] - fromBpm)) ?? 'same';
  const toBpm = targetBpm * FACTOR_BY_MULTIPLE[multiple];
  return { fromBpm, toBpm, multiple, percent: Number((100 * (toBpm / fromBpm - 1)).toFixed(1)) };
}

/** The `readings` within MAX_PITCH_PERCENT of `currentBpm`, smallest change first. */
export function findPitchMatches<Reading extends { bpm: number }>(
  currentBpm: number,
  readings: readonly Reading[],
  pitchedTrack: PitchedTrack,
): { reading: Reading; change: PitchChange }[] {
  const matches = readings
    .map((reading) => ({
      reading,
      change:
        pitchedTrack === 'saved'
          ? getPitchChange(reading.bpm, currentBpm)
          : getPitchChange(currentBpm, reading.bpm),
    }))
    .filter(({ change }) => Math.abs(change.percent) <= MAX_PITCH_PERCENT);
  return sort(matches, ({ change }) => Math.abs(change.percent));
}
