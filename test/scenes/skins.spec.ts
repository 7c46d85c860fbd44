import { expect, test, type Page } from '@playwright/test';
import { extent, mean, range } from 'd3-array';
import { PNG } from 'pngjs';
import { chooseSkin, SKIN_IDS, waitForRestyle } from '../browser/skins';
import { generateClickTrack } from '../sound/clickTrack';
import { waitForStableLayout } from './displays';
import {
  installSwitchableMicrophone,
  playIntoMicrophone,
  SOUND_SAMPLE_RATE as sampleRate,
} from './switchableMicrophone';

const MAX_CENTERING_ERROR_PT = 1.5;
const READING_TIMEOUT = { timeout: 30_000 };

test.beforeEach(async ({ page }) => {
  await installSwitchableMicrophone(page);
  await page.goto('/');
  await expect(page.getByTestId('ad-banner')).toBeVisible();
});

async function waitForReading(page: Page) {
  await playIntoMicrophone(page, generateClickTrack({ bpm: 120, durationSeconds: 2, sampleRate }));
  await expect(page.getByTestId('live-status')).toHaveText('Listening', READING_TIMEOUT);
}

/** Offset from the images' centre to the centre of the area in which they differ. */
function measureDifferenceOffset(firstImage: Buffer, secondImage: Buffer) {
  const [first, second] = [firstImage, secondImage].map((image) => PNG.sync.read(image));
  const { width, height } = first;
  const pixelIndices = range(width * height).filter(
    (index) => Math.abs(first.data[4 * index + 1] - second.data[4 * index + 1]) > 64,
  );
  return {
    x: mean(extent(pixelIndices, (index) => index % width)) - (width - 1) / 2,
    y: mean(extent(pixelIndices, (index) => Math.floor(index / width))) - (height - 1) / 2,
  };
}

test.describe('with reduced motion', () => {
  // The skin transition would otherwise differ between the two screenshots.
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  for (const skinId of SKIN_IDS) {
    test(`the ink of TAP is centred on the pad in ${skinId}`, async ({ page }) => {
      await chooseSkin(page, skinId);
      await page.getByTestId('tab-tap').click();
      await waitForRestyle(page);
      await page.evaluate(waitForStableLayout);
      const pad = page.getByTestId('tap-pad');
      const withLabel = await pad.screenshot();
      await pad.getByText('TAP').evaluate((label) => (label.style.visibility = 'hidden'));
      const { x, y } = measureDifferenceOffset(withLabel, await pad.screenshot());
      expect(Math.max(Math.abs(x), Math.abs(y))).toBeLessThanOrEqual(MAX_CENTERING_ERROR_PT);
    });
  }
});

test('nothing on Live shifts as the status and digits change', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await chooseSkin(page, 'risograph');
  const testIds = ['live-readout', 'live-save', 'live-send', 'tab-live'];
  const getBoxes = () => Promise.all(testIds.map((id) => page.getByTestId(id).boundingBox()));
  await waitForRestyle(page);
  await page.evaluate(waitForStableLayout);
  const initialBoxes = await getBoxes();

  await page.getByTestId('live-toggle').click();
  await expect(page.getByTestId('live-status')).toHaveText(/Can't hear music/, READING_TIMEOUT);
  expect(await getBoxes()).toEqual(initialBoxes);
  await waitForReading(page);
  expect(await getBoxes()).toEqual(initialBoxes);
});

test('a change of skin keeps listening, with the history so far', async ({ page }) => {
  await page.getByTestId('live-toggle').click();
  await waitForReading(page);
  await chooseSkin(page, 'seismograph');
  expect(await page.getByTestId('live-status').textContent()).toBe('Listening');
  await expect(page.getByTestId('trace-line')).toHaveAttribute('d', /L/);
});
