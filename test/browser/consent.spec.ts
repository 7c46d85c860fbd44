import { expect, test, type Page } from '@playwright/test';
import { waitForStoredText } from './storedFiles';

const LIVE_BANNER_HEADLINE = 'Build a set list';

test.use({ locale: 'de-DE' });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('dialog', { name: 'Ads and privacy' })).toBeVisible();
});

test('Accept shows the banner that matches the tab', async ({ page }) => {
  await page.getByTestId('consent-accept').click();
  await expect(page.getByTestId('ad-banner')).toContainText(LIVE_BANNER_HEADLINE);
});

test('Reject shows a general banner, and is remembered after a restart', async ({ page }) => {
  await page.getByTestId('consent-reject').click();
  await waitForStoredText(page, 'preferences.json', 'rejected');
  await page.reload();
  await expect(page.getByTestId('ad-banner')).not.toContainText(LIVE_BANNER_HEADLINE);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Escape leaves the app usable, without a banner', async ({ page }) => {
  await page.keyboard.press('Escape');
  await page.getByTestId('open-settings').click();
  await expect(page.getByText('You have not made a choice about ads yet.')).toBeVisible();
  await expect(page.getByTestId('ad-slot')).toHaveCount(0);
});

test('the keyboard focus stays inside the form', async ({ page }) => {
  for (const key of ['Tab', 'Shift+Tab'].flatMap((name) => Array(6).fill(name))) {
    await page.keyboard.press(key);
    await expect(page.getByTestId('consent-form').locator(':focus')).toHaveCount(1);
  }
});

test.describe('reopened from Settings after Accept', () => {
  test.beforeEach(async ({ page }) => {
    await page.getByTestId('consent-accept').click();
    await page.getByTestId('open-settings').click();
    await page.getByTestId('privacy-options').press('Enter');
    await expect(page.getByRole('dialog')).toBeVisible();
  });

  test('Manage withdraws the consent', async ({ page }) => {
    await page.getByTestId('consent-manage').press('Enter');
    await page.getByTestId('consent-matching').press('Space');
    await page.getByTestId('consent-save').press('Enter');
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByTestId('go-back').click();
    await expect(page.getByTestId('ad-banner')).not.toContainText(LIVE_BANNER_HEADLINE);
  });

  const backActions = {
    Escape: (page: Page) => page.keyboard.press('Escape'),
    "the browser's Back": (page: Page) => page.goBack(),
  };
  for (const [name, goBack] of Object.entries(backActions)) {
    test(`${name} closes the form first and Settings second`, async ({ page }) => {
      await goBack(page);
      await expect(page.getByRole('dialog')).toBeHidden();
      await expect(page.getByTestId('privacy-options')).toBeFocused();
      // A prevented Back is rolled back in the history asynchronously.
      await page.waitForFunction('!navigation.canGoForward');
      await goBack(page);
      await expect(page.getByTestId('open-settings')).toBeFocused();
    });
  }
});
