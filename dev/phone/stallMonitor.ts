const CHECK_INTERVAL_MS = 1000;

/** After a stall of the JavaScript thread, one check can run ahead of the queued frames. */
const MIN_EMPTY_INTERVAL_COUNT = 2;

export interface StallMonitor {
  recordFrame(): void;
  stop(): void;
}

/** Calls `onStall` when no frame has been recorded for 2 to 3 s. */
export function startStallMonitor(onStall: () => void): StallMonitor {
  let hasFrame = false;
  let emptyIntervalCount = 0;
  const interval = setInterval(() => {
    emptyIntervalCount = hasFrame ? 0 : emptyIntervalCount + 1;
    hasFrame = false;
    if (emptyIntervalCount === MIN_EMPTY_INTERVAL_COUNT) onStall();
  }, CHECK_INTERVAL_MS);

  return {
    recordFrame() {
      hasFrame = true;
    },
    stop: () => clearInterval(interval),
  };
}
