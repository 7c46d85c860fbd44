import { expect, test, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { DOUBLE_PRESS_TIMEOUT_MS } from '../../src/ui/input';
import { createReading, createReadings, formatReadingsFile } from '../readings/createReadings';
import { dragWithFinger, dragWithMouse, getCenter } from './input';
import { importFile, saveWithLabel } from './readings';
import { writeStoredFiles } from './storedFiles';
import { enterTempo } from './toolUse';

const THREE_READINGS = createReadings(['Opener', 'Café del Mar', 'Closer']);

async function openSavedScreen(page: Page, fileText = formatReadingsFile(THREE_READINGS)) {
  await writeStoredFiles(page, { 'readings.json': fileText });
  await page.goto('/');
  await page.getByTestId('open-saved').click();
  return page.getByTestId('reading-row');
}

test.describe('Save', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await enterTempo(page, 120);
  });

  test('stores a reading whose edited label survives an immediate reload', async ({ page }) => {
    await saveWithLabel(page, 'Warmup');
    await page.getByTestId('open-saved').click();
    await page.getByRole('button', { name: /^120\.0 beats per minute, Warmup/ }).click();
    await page.getByTestId('label-input').fill('Cooldown');
    await page.getByTestId('label-done').click();
    await page.reload();
    await page.getByTestId('open-saved').click();
    await expect(page.getByTestId('reading-row')).toHaveText([/Cooldown/]);
  });

  test('takes a label from the keyboard alone, several times in a row', async ({ page }) => {
    await page.getByTestId('tap-save').focus();
    for (const label of ['Side A', 'Side B']) {
      await page.keyboard.press('Enter');
      await expect(page.getByTestId('label-input')).toBeFocused();
      await page.keyboard.type(`${label}\n`);
      await expect(page.getByTestId('tap-save')).toBeFocused();
      // An earlier Enter would be dropped as the second half of a double press.
      await page.waitForTimeout(DOUBLE_PRESS_TIMEOUT_MS);
    }
    await page.getByTestId('open-saved').click();
    await expect(page.getByTestId('reading-row')).toHaveText([/Side B/, /Side A/]);
  });

  for (const navigationMethod of ['goBack', 'reload'] as const) {
    test(`keeps the reading and the typed text after ${navigationMethod}`, async ({ page }) => {
      await page.getByTestId('tap-save').click();
      await page.getByTestId('label-input').fill('Half typed');
      await page[navigationMethod]();
      await page.getByTestId('open-saved').click();
      await expect(page.getByTestId('reading-row')).toHaveText([/Half typed/]);
    });
  }
});

test('a mouse drag deletes a reading and Undo restores its position', async ({ page }) => {
  const rows = await openSavedScreen(page);
  await dragWithMouse(rows.nth(1), -160);
  await page.getByTestId('undo-delete').click();
  await expect(rows).toHaveText([/Opener/, /Café/, /Closer/]);
});

test('a drag whose moves arrive coalesced still deletes', async ({ page }) => {
  const rows = await openSavedScreen(page);
  const { x, y } = await getCenter(rows.nth(1));
  await page.mouse.move(x, y);
  await page.mouse.down();
  for (const distance of [140, 160]) await page.mouse.move(x - distance, y);
  await page.mouse.up();
  await expect(rows).toHaveText([/Opener/, /Closer/]);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a vertical drag scrolls and deletes nothing', async ({ page }) => {
    const readings = Array.from({ length: 30 }, (_, index) => createReading(index));
    const rows = await openSavedScreen(page, formatReadingsFile(readings));
    await expect(rows).toHaveCount(30);
    await dragWithFinger(rows.nth(5), -110, -400);
    await expect(page.getByTestId('saved-search')).not.toBeInViewport();
    await expect(page.getByTestId('saved-count')).toHaveText('30 readings');
  });
});

test('search narrows the list', async ({ page }) => {
  const rows = await openSavedScreen(page);
  await page.getByTestId('saved-search').pressSequentially('CAFE');
  await expect(rows).toHaveText([/Café del Mar/]);
});

test('a file imported into a fresh install is exported unchanged', async ({ page }) => {
  const csv = readFileSync('test/fixtures/readings-v1.csv');
  await page.goto('/');
  await page.getByTestId('open-saved').click();
  await importFile(page, csv);
  await expect(page.getByTestId('transfer-report')).toContainText('Added 5 readings.');
  await page.keyboard.press('Escape');
  const downloadPromise = page.waitForEvent('download');
  await page.getByTestId('saved-export').click();
  expect(readFileSync(await (await downloadPromise).path())).toEqual(csv);
});
