import type { Page } from '@playwright/test';

/**
 * Samples the rod's angle in each frame of the next `durationSeconds`, with the audio clock at the
 * start of the frame and after the angle was read. Needs `installOutputProbe`.
 */
export function recordSwing(page: Page, durationSeconds: number) {
  return page.evaluate(async (duration) => {
    const rod = document.querySelector('[data-testid=pendulum]')!;
    // The context is created at the first Play.
    const getSeconds = () => window.clickContext?.currentTime ?? 0;
    const frames = [];
    const endSeconds = getSeconds() + duration;
    while (getSeconds() < endSeconds) {
      await new Promise(requestAnimationFrame);
      const seconds = getSeconds();
      // The app's own frame callback may come later in the same frame.
      await new Promise((resolve) => setTimeout(resolve));
      const { a, b } = new DOMMatrix(getComputedStyle(rod).transform);
      frames.push({ seconds, readSeconds: getSeconds(), radians: Math.atan2(b, a) });
    }
    return frames;
  }, durationSeconds);
}
