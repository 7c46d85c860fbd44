import { expect, type Page } from '@playwright/test';

/** Saves the Tap tab's reading. */
export async function saveWithLabel(page: Page, label: string): Promise<void> {
  await page.getByTestId('tap-save').click();
  await page.getByTestId('label-input').fill(label);
  await page.getByTestId('label-done').click();
  await expect(page.getByTestId('label-sheet')).toBeHidden();
}

export async function importFile(page: Page, buffer: Buffer): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByTestId('saved-import').click();
  await (await chooserPromise).setFiles({ name: 'readings.csv', mimeType: 'text/csv', buffer });
}
