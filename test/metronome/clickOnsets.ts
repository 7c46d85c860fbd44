export interface Onset {
  seconds: number;
  peak: number;
}

/**
 * Returns a function that consumes rendered samples and appends each click to `onsets`. It refers
 * to nothing outside itself, so that its source can run in an AudioWorklet.
 */
export function createOnsetFinder(onsets: Onset[], sampleRate: number) {
  const silenceThreshold = 1e-6;
  const minGapFrames = 0.01 * sampleRate;
  let lastSoundFrame = -Infinity;
  return (samples: Float32Array, startFrame: number) => {
    for (let index = 0; index < samples.length; index++) {
      const magnitude = Math.abs(samples[index]);
      if (magnitude < silenceThreshold) continue;
      const frame = startFrame + index;
      if (frame - lastSoundFrame > minGapFrames) {
        onsets.push({ seconds: frame / sampleRate, peak: 0 });
      }
      const onset = onsets[onsets.length - 1];
      onset.peak = Math.max(onset.peak, magnitude);
      lastSoundFrame = frame;
    }
  };
}

/** Returns the largest distance from an onset to its expected time after the first onset. */
export function getMaxErrorMs(onsets: Onset[], getExpectedSeconds: (index: number) => number) {
  const errors = onsets.map(({ seconds }, index) =>
    Math.abs(seconds - onsets[0].seconds - getExpectedSeconds(index)),
  );
  return 1000 * Math.max(...errors);
}
