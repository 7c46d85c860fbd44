import type { Page } from '@playwright/test';

/** The page's clock can be paused only at a time that it has not reached. */
const PAUSE_OFFSET_MS = 60_000;

/** Stops the page's timers, so that CPU load cannot lengthen an interval between two inputs. */
export async function pauseClock(page: Page): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_OFFSET_MS);
}

/** Waits on the page's own timer, which fires after every earlier timer of at most `delayMs`. */
export async function waitForPageTimer(page: Page, delayMs: number): Promise<void> {
  await page.evaluate((delay) => new Promise((resolve) => setTimeout(resolve, delay)), delayMs);
}
