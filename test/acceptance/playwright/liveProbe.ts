import type { Page } from '@playwright/test';
import type { LiveUpdate } from '../driver';

/** Records each redraw of the Live tab in the next capture, on that capture's audio clock. */
export function recordLiveUpdates(page: Page, durationSeconds: number): Promise<LiveUpdate[]> {
  return page.evaluate(async (duration) => {
    const context = await new Promise<AudioContext>((resolve) => {
      const { createMediaStreamSource } = AudioContext.prototype;
      AudioContext.prototype.createMediaStreamSource = function (stream) {
        resolve(this);
        return createMediaStreamSource.call(this, stream);
      };
    });
    const [readout, status, trace] = ['live-readout', 'live-status', 'trace-line'].map((testId) =>
      document.querySelector(`[data-testid=${testId}]`),
    );
    const updates: LiveUpdate[] = [];
    const observer = new MutationObserver(() =>
      updates.push({
        seconds: context.currentTime,
        bpm: Number.parseFloat(readout!.ariaLabel!) || null,
        status: status!.textContent,
      }),
    );
    observer.observe(readout!, { attributeFilter: ['aria-label'] });
    observer.observe(status!, { subtree: true, childList: true, characterData: true });
    if (trace) observer.observe(trace, { attributeFilter: ['d'] });

    while (context.currentTime < duration) await new Promise((resolve) => setTimeout(resolve, 50));
    observer.disconnect();
    return updates;
  }, durationSeconds);
}
