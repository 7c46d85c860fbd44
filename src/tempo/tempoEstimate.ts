/** The detector's output, emitted once per 250 ms of audio. */
export interface TempoEstimate {
  /** Seconds of audio processed since the detector was created. */
  timeSeconds: number;
  /** `listening` with a null `bpm` means sound without a steady beat. */
  status: 'buffering' | 'listening' | 'quiet';
  /** Unrounded tempo from MIN_BPM to MAX_BPM, or null when there is no current reading. */
  bpm: number | null;
  /** Smoothed probability, from 0 to 1, that `bpm` or a metrical multiple of it is correct. */
  confidence: number;
  /** At most two alternative tempos, most probable first. One is half or double of `bpm`. */
  rivals: number[];
  /** Increments when the detector concludes that different music is playing. */
  songIndex: number;
}

export interface RatedTempo {
  bpm: number;
  confidence: number;
}

const MIN_CONFIDENCE = 0.5;

/** A confident reading shows its decimal, and ends the quiet status. */
export function isConfident({ confidence }: { confidence: number }): boolean {
  return confidence >= MIN_CONFIDENCE;
}
