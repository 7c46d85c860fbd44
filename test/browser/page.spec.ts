import { expect, test, type Page } from '@playwright/test';
import { chooseSkin } from './skins';

const BLACK = 'rgb(0, 0, 0)';

async function openWithoutBundle(page: Page): Promise<void> {
  await page.route('**/_expo/**', (route) => route.abort());
  await page.goto('/');
}

// A service worker would answer before `page.route`.
test.use({ serviceWorkers: 'block' });

test("the page has the default skin's colour before the app draws", async ({ page }) => {
  await openWithoutBundle(page);
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(56, 35, 22)');
});

test("the page has the chosen skin's colour before the app draws", async ({ page }) => {
  await page.goto('/');
  await chooseSkin(page, 'dark');
  await openWithoutBundle(page);
  await expect(page.locator('html')).toHaveCSS('background-color', BLACK);
});

test("the page and the browser's toolbar follow the skin", async ({ page }) => {
  await page.goto('/');
  await chooseSkin(page, 'dark');
  await expect(page.locator('html')).toHaveCSS('background-color', BLACK);
  await expect(page.locator('meta[name="theme-color"]')).toHaveAttribute('content', '#000000');
});

test('keyboard focus shows a ring of white and black', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('open-saved').press('Tab');
  const control = page.getByTestId('open-settings');
  await expect(control).toHaveCSS('outline', 'rgb(255, 255, 255) solid 2px');
  await expect(control).toHaveCSS('box-shadow', /^rgb\(0, 0, 0\)/);
});
