const THRESHOLD = 0.05;
const MIN_GAP_SECONDS = 0.05;

/** Returns the start time of each sound in a signal whose sounds do not overlap. */
export function findOnsetSeconds(samples: Float32Array, sampleRate: number): number[] {
  const onsets: number[] = [];
  let lastLoudSeconds = -Infinity;
  samples.forEach((sample, index) => {
    if (Math.abs(sample) < THRESHOLD) return;
    const seconds = index / sampleRate;
    if (seconds - lastLoudSeconds > MIN_GAP_SECONDS) onsets.push(seconds);
    lastLoudSeconds = seconds;
  });
  return onsets;
}
