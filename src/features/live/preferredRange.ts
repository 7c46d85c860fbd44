import { least } from 'd3-array';
import { clampBpm } from '../../tempo/tempoRange';

/** Each range spans one octave, so every tempo has a multiple inside it. */
export const PREFERRED_RANGES = {
  auto: null,
  '60-120': { min: 60, max: 120 },
  '70-140': { min: 70, max: 140 },
  '90-180': { min: 90, max: 180 },
  '110-220': { min: 110, max: 220 },
};

export type PreferredRangeId = keyof typeof PREFERRED_RANGES;

export const PREFERRED_RANGE_IDS = Object.keys(PREFERRED_RANGES) as PreferredRangeId[];

const OCTAVE_MULTIPLIERS = [1 / 4, 1 / 2, 1, 2, 4];

/** Lets both ends accept a tempo on the boundary, so that 120.04 does not flip to 60.02. */
const BOUNDARY_TOLERANCE_BPM = 0.5;

/** Halves or doubles `bpm` into the range. On a boundary, the end nearer `previousBpm` wins. */
export function foldIntoRange(bpm: number, rangeId: PreferredRangeId, previousBpm = bpm): number {
  const range = PREFERRED_RANGES[rangeId];
  if (!range) return bpm;

  const min = range.min - BOUNDARY_TOLERANCE_BPM;
  const max = range.max + BOUNDARY_TOLERANCE_BPM;
  const candidates = OCTAVE_MULTIPLIERS.map((multiplier) => bpm * multiplier).filter(
    (candidate) => candidate >= min && candidate <= max,
  );
  return clampBpm(least(candidates, (candidate) => Math.abs(candidate - previousBpm)) ?? bpm);
}
