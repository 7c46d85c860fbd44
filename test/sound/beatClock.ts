export interface TempoOptions {
  bpm: number;
  /** Tempo at `durationSeconds`, reached linearly in time. The default is `bpm`. */
  endBpm?: number;
  durationSeconds: number;
}

export interface BeatClock {
  /** Number of beats in the whole duration; fractional. */
  beatCount: number;
  /** Time of a fractional beat position. Beat 0 is at 0 s. */
  getSeconds(beat: number): number;
}

export function createBeatClock({ bpm, endBpm = bpm, durationSeconds }: TempoOptions): BeatClock {
  if (![bpm, endBpm].every((tempo) => Number.isFinite(tempo) && tempo > 0)) {
    throw new RangeError(`bpm and endBpm must be positive numbers, got ${bpm} and ${endBpm}`);
  }
  const bpmPerSecond = (endBpm - bpm) / durationSeconds;
  const beatCount = (durationSeconds * (bpm + endBpm)) / 120;
  return {
    beatCount,
    getSeconds(beat) {
      const bpmAtBeat = Math.sqrt(bpm ** 2 + 120 * bpmPerSecond * Math.min(beat, beatCount));
      const meanBpm = (bpm + bpmAtBeat) / 2;
      return (60 * beat) / meanBpm;
    },
  };
}
