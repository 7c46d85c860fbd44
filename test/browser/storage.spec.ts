import { expect, test, type Page } from '@playwright/test';
import { createReadings, formatReadingsFile } from '../readings/createReadings';
import { saveWithLabel } from './readings';
import { readStoredFile, waitForStoredText, writeStoredFiles } from './storedFiles';
import { enterTempo } from './toolUse';

test.describe('with two tabs', () => {
  let secondPage: Page;

  // Playwright waits for frames before a click, and a background tab draws few of them.
  async function saveInTab(tab: Page, label: string) {
    await tab.bringToFront();
    await saveWithLabel(tab, label);
  }

  test.beforeEach(async ({ page, context }) => {
    await page.goto('/');
    await enterTempo(page, 120);
    secondPage = await context.newPage();
    await secondPage.goto('/');
    await enterTempo(secondPage, 120);
  });

  test("each keeps and shows the other's readings", async ({ page }) => {
    await saveInTab(page, 'First tab');
    await saveInTab(secondPage, 'Second tab');
    for (const tab of [page, secondPage]) {
      await tab.bringToFront();
      await tab.getByTestId('open-saved').click();
      await expect(tab.getByTestId('reading-row')).toHaveText([/Second tab/, /First tab/]);
    }
  });

  test('a save in one keeps the unsaved reading of the other, now closed', async ({ page }) => {
    // Its saves never begin, as when the tab closes first.
    await secondPage.evaluate(() => {
      navigator.locks.request = () => new Promise<never>(() => undefined);
    });
    await saveInTab(secondPage, 'Closed tab');
    await secondPage.close();
    await saveInTab(page, 'Open tab');
    await waitForStoredText(page, 'readings.json', 'Open tab');
    await page.reload();
    await page.getByTestId('open-saved').click();
    await expect(page.getByTestId('reading-row')).toHaveText([/Open tab/, /Closed tab/]);
  });
});

test('a damaged file is kept and the previous one loads, with a notice', async ({ page }) => {
  const damagedText = '{"version":1,"readi';
  await writeStoredFiles(page, {
    'readings.json': damagedText,
    'readings.previous.json': formatReadingsFile(createReadings(['Warmup'])),
  });
  await page.goto('/');
  await expect(page.getByTestId('readings-notice')).toContainText('the last good copy is back');
  await page.getByTestId('open-saved').click();
  await expect(page.getByTestId('reading-row')).toHaveText([/Warmup/]);
  expect(await readStoredFile(page, 'readings.damaged-1.json')).toBe(damagedText);
});

test('a save over the quota is shown, and succeeds once there is room', async ({
  page,
  baseURL,
}) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 1 });
  await page.goto('/');
  await enterTempo(page, 120);
  await saveWithLabel(page, 'Warmup');
  await expect(page.getByTestId('readings-notice')).toContainText("Couldn't save your readings");
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL! });
  await expect(page.getByTestId('readings-notice')).toBeHidden({ timeout: 30_000 });
  await waitForStoredText(page, 'readings.json', 'Warmup');
});

test('without storage the app says so and keeps readings in memory', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'SecurityError'));
  });
  await page.goto('/');
  await expect(page.getByTestId('readings-notice')).toContainText('no storage');
  await enterTempo(page, 120);
  await saveWithLabel(page, 'Warmup');
  await page.getByTestId('open-saved').click();
  await expect(page.getByTestId('reading-row')).toHaveText([/Warmup/]);
});

test('the saved skin is there from the first frame', async ({ page }) => {
  await writeStoredFiles(page, {
    'preferences.json': JSON.stringify({ version: 1, settings: { skinId: 'seismograph' } }),
  });
  const headingFonts = new Set<string>();
  await page.exposeFunction('recordFont', (font: string) => void headingFonts.add(font));
  await page.addInitScript(() => {
    new MutationObserver(() => {
      const heading = document.querySelector('[role=heading]');
      if (heading) (window as any).recordFont(getComputedStyle(heading).fontFamily);
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await page.goto('/');
  await expect.poll(() => [...headingFonts]).toEqual([expect.stringContaining('IBMPlexMono')]);
});
