import { expect, test } from '@playwright/test';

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
