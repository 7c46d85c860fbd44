import { isConfident, type RatedTempo } from './tempoEstimate';
import { isSamePulse } from './tempoRelations';

export interface SongCounter {
  /** Notes that the evidence was discarded: what follows may be other music. */
  markBoundary(): void;
  /** Takes the reading of one hop and returns the index of its song. */
  update(reading: RatedTempo | null): number;
}

/** Counts a new song when the pulse after a boundary differs, so a pause does not count. */
export function createSongCounter(): SongCounter {
  let songIndex = 0;
  let songBpm: number | null = null;
  let isAfterBoundary = false;

  return {
    markBoundary() {
      isAfterBoundary = true;
    },
    update(reading) {
      if (!reading || !isConfident(reading)) return songIndex;
      if (isAfterBoundary && songBpm !== null && !isSamePulse(reading.bpm, songBpm)) songIndex++;
      isAfterBoundary = false;
      songBpm = reading.bpm;
      return songIndex;
    },
  };
}
