import type { Page } from '@playwright/test';

/** The current entry and those that the browser's Back leads through. */
export function countHistoryEntries(page: Page): Promise<number> {
  return page.evaluate(() => window.navigation.currentEntry!.index + 1);
}
