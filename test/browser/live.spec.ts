import { expect, test, type Page } from '@playwright/test';

/** Records each track that getUserMedia opens; with `replyDelayMs`, the prompt takes that long. */
async function recordTracks(page: Page, replyDelayMs = 0) {
  await page.addInitScript((delayMs) => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.openedTracks = [];
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      const stream = await getUserMedia(constraints);
      window.openedTracks.push(...stream.getTracks());
      return stream;
    };
  }, replyDelayMs);
}

function getTrackStates(page: Page) {
  return page.evaluate(() => [...new Set(window.openedTracks.map((track) => track.readyState))]);
}

test('opens the microphone without voice processing', async ({ page }) => {
  await recordTracks(page);
  await page.goto('/');
  await page.getByTestId('live-toggle').click();
  await expect.poll(() => getTrackStates(page)).toEqual(['live']);
  expect(await page.evaluate(() => window.openedTracks[0].getSettings())).toMatchObject({
    echoCancellation: false,
    noiseSuppression: false,
    autoGainControl: false,
  });
});

test('releases the microphone after quick Start and Stop presses', async ({ page }) => {
  await recordTracks(page);
  await page.goto('/');
  await page.getByTestId('live-toggle').click({ clickCount: 10, delay: 10 });
  await page.waitForTimeout(1000);
  await expect.poll(() => getTrackStates(page)).toEqual(['ended']);
});

test('releases a microphone that is granted after Stop', async ({ page }) => {
  await recordTracks(page, 1000);
  await page.goto('/');
  await page.getByTestId('live-toggle').dblclick({ delay: 50 });
  await expect.poll(() => getTrackStates(page)).toEqual(['ended']);
  await expect(page.getByTestId('live-status')).toHaveText('Stopped');
});
