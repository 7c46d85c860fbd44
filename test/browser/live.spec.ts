import { expect, type Page } from '@playwright/test';
import { generateClickTrack } from '../sound/clickTrack';
import { generateSilence } from '../sound/signal';
import { MICROPHONE_SAMPLE_RATE, test } from './microphone';

const sampleRate = MICROPHONE_SAMPLE_RATE;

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

test('reads a 128 BPM click through the capture device', async ({ createPageWithAudio }) => {
  const page = await createPageWithAudio(
    generateClickTrack({ bpm: 128, durationSeconds: 15, sampleRate }),
  );
  await page.goto('/');
  await page.getByTestId('live-toggle').click();
  await expect(page.getByTestId('live-readout')).toHaveAccessibleName(/^12[78]\b/);
});

test('shows the quiet notice in silence', async ({ createPageWithAudio }) => {
  const page = await createPageWithAudio(generateSilence({ durationSeconds: 5, sampleRate }));
  await page.goto('/');
  await page.getByTestId('live-toggle').click();
  await expect(page.getByText("Can't hear music. Move closer or try Tap.")).toBeVisible();
});

test('explains a denial and how to undo it', async ({ page, context }) => {
  await context.clearPermissions();
  await page.goto('/');
  await page.getByTestId('live-toggle').click();
  await expect(page.getByTestId('live-error')).toContainText('Microphone access is off');
  await page.getByTestId('live-open-settings').click();
  await expect(page.getByTestId('permission-help')).toContainText('Set Microphone to Allow');
});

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
