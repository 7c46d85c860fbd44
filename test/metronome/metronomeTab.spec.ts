import { expect, test, type Page } from '@playwright/test';
import { getMaxErrorMs } from './clickOnsets';
import { getOnsets, installOutputProbe, waitForOnsets } from './outputProbe';
import { recordSwing } from './swingProbe';

// The probe's worklet is a blob.
test.use({ bypassCSP: true, serviceWorkers: 'block', permissions: [] });

test.beforeEach(async ({ page }) => {
  await installOutputProbe(page);
  await page.goto('/');
  await page.getByTestId('tab-metronome').click();
});

async function typeTempo(page: Page, text: string) {
  await page.getByTestId('metronome-readout').press('Enter');
  const input = page.getByTestId('tempo-input');
  await expect(input).toBeFocused();
  await expect(input).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type(`${text}\n`);
  await expect(page.getByTestId('tempo-entry')).toBeHidden();
}

async function expectTempo(page: Page, bpm: number) {
  await expect(page.getByTestId('metronome-readout')).toHaveAccessibleName(new RegExp(`^${bpm} `));
}

test('clicks on the grid in real time through 300 ms stalls', async ({ page }) => {
  await typeTempo(page, '137');
  await page.getByTestId('metronome-toggle').click();
  await page.evaluate(() => {
    setInterval(() => {
      const endMs = performance.now() + 300;
      while (performance.now() < endMs);
    }, 500);
  });
  const onsets = await waitForOnsets(page, 12);
  const maxErrorMs = getMaxErrorMs(onsets, (index) => (index * 60) / 137);
  console.log(`Real time: ${onsets.length} clicks, worst error ${maxErrorMs.toFixed(4)} ms`);
  expect(maxErrorMs).toBeLessThan(0.1);
});

test('the pendulum follows the heard click under 200 ms of output latency', async ({ page }) => {
  const latencySeconds = 0.2;
  await page.evaluate(
    (value) => void Object.defineProperty(AudioContext.prototype, 'outputLatency', { value }),
    latencySeconds,
  );
  await typeTempo(page, '60');
  await page.getByTestId('metronome-toggle').click();
  const [firstClick] = await waitForOnsets(page, 2);
  const frames = await recordSwing(page, 4);

  // At 60 BPM the angle is proportional to sin(π · seconds since the first heard click).
  const amplitude = Math.max(...frames.map(({ radians }) => Math.abs(radians)));
  const getMisfit = (lagMs: number) =>
    frames.reduce((total, { seconds, radians }) => {
      const heardSeconds = seconds - firstClick.seconds - latencySeconds - lagMs / 1000;
      return total + Math.abs(radians - amplitude * Math.sin(Math.PI * heardSeconds));
    }, 0);
  const candidateLagsMs = Array.from({ length: 1001 }, (_, index) => index - 500);
  const [lagMs] = candidateLagsMs.sort((first, second) => getMisfit(first) - getMisfit(second));
  console.log(`Pendulum: ${lagMs} ms behind the heard click`);
  expect(amplitude).toBeGreaterThan(0.2);
  expect(Math.abs(lagMs)).toBeLessThan(80);
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the lamps mark the beat and the pendulum rests', async ({ page }) => {
    await page.getByTestId('metronome-toggle').click();
    await expect(page.getByTestId('beat-lamp-on')).toBeVisible();
    const frames = await recordSwing(page, 1.2);
    expect(Math.max(...frames.map(({ radians }) => Math.abs(radians)))).toBe(0);
  });
});

test('a held mouse button repeats up to the limit and no further', async ({ page }) => {
  await typeTempo(page, '215');
  await page.getByTestId('metronome-plus').hover();
  await page.mouse.down();
  await expect(page.getByTestId('metronome-plus')).toBeDisabled();
  await page.mouse.up();
  await page.getByTestId('metronome-minus').click();
  // Three repeat intervals, in which a key that still repeated would change the tempo.
  await page.waitForTimeout(300);
  await expectTempo(page, 219);
});

test('a key held by keyboard up to the limit works again afterwards', async ({ page }) => {
  await typeTempo(page, '44');
  await page.getByTestId('metronome-minus').focus();
  await page.keyboard.down('Space');
  // A second `down` is an auto-repeat.
  await page.keyboard.down('Space');
  await expect(page.getByTestId('metronome-minus')).toBeDisabled();
  await page.keyboard.up('Space');
  await typeTempo(page, '50');
  await page.getByTestId('metronome-minus').press('Space');
  await expectTempo(page, 49);
});

test('plays after quick Play and Stop presses', async ({ page }) => {
  await page.getByTestId('metronome-toggle').click({ clickCount: 11 });
  const earlierOnsets = await getOnsets(page);
  await waitForOnsets(page, earlierOnsets.length + 3);
  await expect(page.getByTestId('metronome-status')).toHaveText('Playing');
});

test('stops and says why when the system suspends the audio', async ({ page }) => {
  await page.getByTestId('metronome-toggle').click();
  await waitForOnsets(page, 1);
  await page.evaluate(() => window.clickContext.suspend());
  await expect(page.getByTestId('metronome-status')).toHaveText(/^Stopped by a call/);
});

test('reports sounds that cannot load, and loads them at the next Play', async ({ page }) => {
  await page.route('**/*.wav', (route) => route.abort());
  await page.reload();
  await page.getByTestId('tab-metronome').click();
  await page.getByTestId('metronome-toggle').click();
  await expect(page.getByTestId('metronome-status')).toHaveText(/^Can't play sound/);
  await page.unrouteAll();
  await page.getByTestId('metronome-toggle').click();
  expect(await waitForOnsets(page, 1)).not.toHaveLength(0);
});
