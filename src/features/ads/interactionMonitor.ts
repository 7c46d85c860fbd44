import { RUN_TIMEOUT_MS } from '../tap/tapSlice';

/** Longer than the gap between two taps of one run. */
export const IDLE_DELAY_MS = RUN_TIMEOUT_MS + 500;

export type InputSource = 'pointer' | 'key';

/** Reports true from a press until IDLE_DELAY_MS after every source has been released. */
export function createInteractionMonitor(onChange: (isInteracting: boolean) => void) {
  const pressedSources = new Set<InputSource>();
  let idleTimeout: ReturnType<typeof setTimeout> | undefined;

  return {
    recordPress(source: InputSource) {
      pressedSources.add(source);
      clearTimeout(idleTimeout);
      onChange(true);
    },
    recordRelease(source: InputSource) {
      const wasPressed = pressedSources.delete(source);
      if (wasPressed && pressedSources.size === 0) {
        idleTimeout = setTimeout(() => onChange(false), IDLE_DELAY_MS);
      }
    },
  };
}
