const WINDOW_MS = 2000;

/** Under the 8.1% between 44.1 and 48 kHz, and over the jitter of frame delivery. */
const RATE_TOLERANCE = 0.05;

/** A stall of the JavaScript thread makes one window slow and the next fast, never two alike. */
const MIN_MISMATCHED_WINDOW_COUNT = 2;

/**
 * Returns a function to call with each frame's duration and arrival time. It returns true when
 * audio consistently arrives faster or slower than its stated sample rate.
 */
export function createSampleRateMonitor(): (frameMs: number, nowMs: number) => boolean {
  let windowStartMs: number | null = null;
  let audioMs = 0;
  let previousDirection = 0;
  let windowCount = 0;

  return (frameMs, nowMs) => {
    if (windowStartMs === null) {
      windowStartMs = nowMs;
      return false;
    }
    audioMs += frameMs;
    const elapsedMs = nowMs - windowStartMs;
    if (elapsedMs < WINDOW_MS) return false;

    const deviation = audioMs / elapsedMs - 1;
    const direction = Math.abs(deviation) > RATE_TOLERANCE ? Math.sign(deviation) : 0;
    windowCount = direction === previousDirection ? windowCount + 1 : 1;
    previousDirection = direction;
    windowStartMs = nowMs;
    audioMs = 0;
    return direction !== 0 && windowCount >= MIN_MISMATCHED_WINDOW_COUNT;
  };
}
