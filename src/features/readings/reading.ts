import { descending } from 'd3-array';
import * as v from 'valibot';
import { MAX_BPM, MIN_BPM } from '../../tempo/tempoRange';

export const readingSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  /** Rounded to one decimal place. */
  bpm: v.pipe(v.number(), v.minValue(MIN_BPM), v.maxValue(MAX_BPM)),
  source: v.picklist(['live', 'tap']),
  /** Null for a tapped tempo. */
  confidence: v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(1))),
  /** Its length is limited on entry only: a later Unicode version may count it differently. */
  label: v.string(),
  /** As `Date.prototype.toISOString` writes it, so that string order is time order. */
  createdAt: v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
  ),
});

export type Reading = v.InferOutput<typeof readingSchema>;

export function roundBpm(bpm: number): number {
  return Number(formatBpm(bpm));
}

export function formatBpm(bpm: number): string {
  return bpm.toFixed(1);
}

/** Stable: readings with the same timestamp keep their order. */
export function sortNewestFirst(readings: readonly Reading[]): Reading[] {
  return [...readings].sort((first, second) => descending(first.createdAt, second.createdAt));
}
