import { range, sum } from 'd3-array';
import type { MetronomeSettings } from './metronomeSettings';

/** Returns the time from the first click until the ramp reaches its target. */
export function getRampDurationSeconds(settings: MetronomeSettings): number {
  const { bpm, rampTargetBpm, rampStepBpm, rampBarCount, beatsPerBar } = settings;
  const tempos = range(bpm, rampTargetBpm, bpm < rampTargetBpm ? rampStepBpm : -rampStepBpm);
  return sum(tempos, (tempo) => (rampBarCount * beatsPerBar * 60) / tempo);
}
