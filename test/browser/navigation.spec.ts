import { expect, test } from '@playwright/test';
import { countHistoryEntries } from './history';
import { pressControls } from './input';
import { saveWithLabel } from './readings';
import { enterTempo } from './toolUse';

test.describe('a sheet', () => {
  test.beforeEach(async ({ page, context }) => {
    await context.clearPermissions();
    await page.goto('/');
    await page.getByTestId('live-toggle').press('Enter');
    await page.getByTestId('live-open-settings').press('Enter');
    await expect(page.getByTestId('permission-help')).toBeVisible();
  });

  test("closes on the browser's Back", async ({ page }) => {
    await page.goBack();
    await expect(page.getByTestId('permission-help')).toBeHidden();
    await expect(page.getByTestId('live-error')).toBeVisible();
  });

  test('takes the keyboard focus', async ({ page }) => {
    await expect(page.getByTestId('sheet-close')).toBeFocused();
  });

  test('closes on Escape and returns the focus to its opener', async ({ page }) => {
    await page.keyboard.press('Escape');
    await expect(page.getByTestId('permission-help')).toBeHidden();
    await expect(page.getByTestId('live-open-settings')).toBeFocused();
  });
});

test.describe('after a reload with a sheet open', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await pressControls(page, 'tab-metronome', 'open-practice');
    await expect(page).toHaveURL('/?depth=2');
    await page.reload();
    await expect(page.getByTestId('live-toggle')).toBeVisible();
  });

  test('one Back leaves the app', async ({ page }) => {
    await page.goBack();
    await expect(page).toHaveURL('about:blank');
  });

  test('Back closes a screen that is opened next', async ({ page }) => {
    await pressControls(page, 'open-settings');
    await expect(page).toHaveURL('/?depth=1');
    await page.goBack();
    await expect(page.getByTestId('open-settings')).toBeFocused();
  });
});

test('a link copied from a sheet opens Live and keeps the previous page', async ({ page }) => {
  await page.goto('/?depth=2');
  await expect(page.getByTestId('live-toggle')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('closing two screens at once removes both history entries', async ({ page }) => {
  await page.goto('/');
  await enterTempo(page, 120);
  const expectedCount = await countHistoryEntries(page);
  await saveWithLabel(page, 'Warmup');
  await pressControls(page, 'open-saved', 'reading-row');
  await expect.poll(() => countHistoryEntries(page)).toBe(expectedCount + 2);
  await pressControls(page, 'reading-send');
  await expect.poll(() => countHistoryEntries(page)).toBe(expectedCount);
});
