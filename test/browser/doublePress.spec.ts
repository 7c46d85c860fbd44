import { expect, test, type Locator, type Page } from '@playwright/test';
import { DOUBLE_PRESS_TIMEOUT_MS } from '../../src/ui/input';
import { createReadings, formatReadingsFile } from '../readings/createReadings';
import { pauseClock, waitForPageTimer } from './clock';
import { getCenter, type Point } from './input';
import { writeStoredFiles } from './storedFiles';
import { enterTempo } from './toolUse';

test.use({ hasTouch: true });

async function tapTwice(page: Page, { x, y }: Point, intervalMs = 200) {
  // The fake clock cannot cancel an earlier press's real timer, which would end the double press.
  await waitForPageTimer(page, DOUBLE_PRESS_TIMEOUT_MS);
  // Not earlier: the fake clock replaces the event timestamps that enterTempo sets.
  await page.clock.install();
  await pauseClock(page);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(intervalMs);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}

async function doubleTap(control: Locator) {
  await tapTwice(control.page(), await getCenter(control));
}

test.describe("on a row where the edit sheet's Delete appears", () => {
  const position = { x: 80, y: 790 };

  test.beforeEach(async ({ page }) => {
    const readings = createReadings([...'ABCDEFGHIJ']);
    await writeStoredFiles(page, { 'readings.json': formatReadingsFile(readings) });
    await page.goto('/');
    await page.getByTestId('open-saved').tap();
    await expect(page.getByTestId('saved-count')).toHaveText('10 readings');
  });

  test('a double tap only opens the sheet', async ({ page }) => {
    await tapTwice(page, position);
    await expect(page.getByTestId('edit-sheet')).toBeVisible();
    await expect(page.getByTestId('saved-count')).toHaveText('10 readings');
  });

  test('a later second tap deletes', async ({ page }) => {
    await tapTwice(page, position, 2 * DOUBLE_PRESS_TIMEOUT_MS);
    await expect(page.getByTestId('saved-count')).toHaveText('9 readings');
  });
});

test.describe('with a tapped tempo', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await enterTempo(page, 100);
  });

  test('a double tap on Send does not start the metronome', async ({ page }) => {
    await doubleTap(page.getByTestId('tap-send'));
    await expect(page.getByTestId('metronome-status')).toHaveText('Set a tempo, then press Play.');
  });

  test('a double tap on Save leaves the focus in the label field', async ({ page }) => {
    await doubleTap(page.getByTestId('tap-save'));
    await expect(page.getByTestId('label-input')).toBeFocused();
  });

  test('holding Enter in the label field does not save again', async ({ page }) => {
    await page.getByTestId('tap-save').press('Enter');
    await expect(page.getByTestId('label-input')).toBeFocused();
    await page.keyboard.down('Enter');
    await expect(page.getByTestId('tap-save')).toBeFocused();
    await page.keyboard.down('Enter');
    await page.keyboard.up('Enter');
    await page.getByTestId('open-saved').tap();
    await expect(page.getByTestId('saved-count')).toHaveText('1 reading');
  });
});

test.describe('on the consent form', () => {
  test.use({ locale: 'de-DE' });

  test('a double tap on Manage does not answer it', async ({ page }) => {
    await page.goto('/');
    await doubleTap(page.getByTestId('consent-manage'));
    await expect(page.getByTestId('consent-matching')).toBeVisible();
  });
});
