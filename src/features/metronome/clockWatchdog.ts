const STOPPED_CLOCK_TIMEOUT_MS = 3000;

/**
 * Returns a function to call with each reading of the audio clock. It returns true once the clock
 * has stopped, which is the only sign of a failed output stream on Android.
 */
export function createClockWatchdog(): (clockSeconds: number, nowMs: number) => boolean {
  let lastAdvance: { clockSeconds: number; nowMs: number } | null = null;
  return (clockSeconds, nowMs) => {
    if (lastAdvance?.clockSeconds !== clockSeconds) lastAdvance = { clockSeconds, nowMs };
    return nowMs - lastAdvance.nowMs > STOPPED_CLOCK_TIMEOUT_MS;
  };
}
