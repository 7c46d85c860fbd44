const TOLERANCE = 0.04;
const PULSE_RATIOS = [1, 2, 3, 1 / 2, 1 / 3];

/** Returns whether `bpm` is within 4% of `referenceBpm`. */
export function isSameTempo(bpm: number, referenceBpm: number): boolean {
  return Math.abs(bpm - referenceBpm) <= TOLERANCE * referenceBpm;
}

/** Returns whether `bpm` is `referenceBpm`, or its double, triple, half or third. */
export function isSamePulse(bpm: number, referenceBpm: number): boolean {
  return PULSE_RATIOS.some((ratio) => isSameTempo(bpm, ratio * referenceBpm));
}
