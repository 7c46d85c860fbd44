import { expect, test, type Page } from '@playwright/test';
import { pauseClock } from './clock';

const TAP_INTERVAL_MS = 1500;
const START_TIME_MS = Date.UTC(2026, 0, 2, 12);
const HOUR_MS = 3_600_000;

test.use({ hasTouch: true, timezoneId: 'UTC' });

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: START_TIME_MS });
  await page.goto('/');
  await expect(page.getByTestId('ad-slot')).toBeVisible();
});

async function getBounds(page: Page, testId: string) {
  const { y, height } = (await page.getByTestId(testId).boundingBox())!;
  return { top: y, bottom: y + height };
}

test('lies between the content and the tab bar on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const slot = await getBounds(page, 'ad-slot');
  expect(slot.top).toBeGreaterThanOrEqual((await getBounds(page, 'live-toggle')).bottom);
  expect(slot.bottom).toBeLessThanOrEqual((await getBounds(page, 'tab-live')).top);
});

test('opens the feature that it advertises', async ({ page }) => {
  await page.getByRole('button', { name: 'Ad: Try another look' }).click();
  await expect(page.getByTestId('skin-risograph')).toBeVisible();
});

test('follows the connection without a request to another origin', async ({ page, context }) => {
  await context.setOffline(true);
  await expect(page.getByTestId('ad-slot')).toBeHidden();
  const origins = new Set([new URL(page.url()).origin]);
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await context.setOffline(false);
  await expect(page.getByTestId('ad-slot')).toBeVisible();
  expect(origins.size).toBe(1);
});

const inputActions = {
  'a finger taps': (page: Page) => page.touchscreen.tap(195, 450),
  'the space bar taps': (page: Page) => page.keyboard.press('Space'),
};
for (const [name, sendInput] of Object.entries(inputActions)) {
  test(`the pad stays still while ${name}`, async ({ page, context }) => {
    await page.getByTestId('tab-tap').click();
    const padBounds = await getBounds(page, 'tap-pad');
    await pauseClock(page);
    await sendInput(page);
    await context.setOffline(true);
    for (let tapIndex = 0; tapIndex < 4; tapIndex += 1) {
      await page.clock.fastForward(TAP_INTERVAL_MS);
      await sendInput(page);
    }
    expect(await getBounds(page, 'tap-pad')).toEqual(padBounds);
    await page.clock.fastForward(2 * TAP_INTERVAL_MS);
    await expect(page.getByTestId('ad-slot')).toBeHidden();
  });
}

test('stays until a held mouse button is released', async ({ page, context }) => {
  await page.getByTestId('tab-live').hover();
  await page.mouse.down();
  await context.setOffline(true);
  await page.clock.fastForward(HOUR_MS);
  await expect(page.getByTestId('ad-slot')).toBeVisible();
  await page.mouse.up();
  await page.clock.fastForward(HOUR_MS);
  await expect(page.getByTestId('ad-slot')).toBeHidden();
});
