import type { TempoEstimate } from '../src/tempo/tempoEstimate';
import { createBundledDetector } from '../tools/detect/bundledDetector';
import { streamAudio } from '../tools/detect/streamAudio';

/** The detector's own rate, which keeps generated test audio small. */
export const TEST_SAMPLE_RATE = 22_050;

/** Streams `samples` through a new detector and returns its estimates from `fromSeconds` on. */
export function detectFrom(
  fromSeconds: number,
  samples: Float32Array,
  sampleRate = TEST_SAMPLE_RATE,
): TempoEstimate[] {
  const estimates = streamAudio({ samples, sampleRate }, createBundledDetector).filter(
    ({ timeSeconds }) => timeSeconds >= fromSeconds,
  );
  if (estimates.length === 0) throw new RangeError(`samples end before ${fromSeconds} s`);
  return estimates;
}

/** Returns the largest distance of a reading from `expectedBpm`; Infinity if one is missing. */
export function measureWorstError(estimates: TempoEstimate[], expectedBpm: number): number {
  return Math.max(...estimates.map(({ bpm }) => Math.abs((bpm ?? Infinity) - expectedBpm)));
}
