import { expect, type Page } from '@playwright/test';
import { pressControls } from '../browser/input';
import { importFile } from '../browser/readings';
import { writeStoredFiles } from '../browser/storedFiles';
import { enterTempo } from '../browser/toolUse';
import { generateGroove } from '../sound/groove';
import { generateNoise } from '../sound/noise';
import { generateSilence } from '../sound/signal';
import {
  failMicrophone,
  installSwitchableMicrophone,
  playIntoMicrophone,
  SOUND_SAMPLE_RATE as sampleRate,
} from './switchableMicrophone';

const GROOVE_BPM = 127.9;
const STATUS_TIMEOUT_MS = 40_000;
const SET_LIST_CSV = [
  'Label,BPM,Source',
  'Warmup,118.2,live',
  'Viennese waltz for the Tuesday beginners,174,tap',
  'Café bossa,132.5,live',
  ',96,tap',
  'Encore,fast,live',
].join('\n');

async function waitForLiveStatus(page: Page, status: string | RegExp) {
  await expect(page.getByTestId('live-status')).toHaveText(status, { timeout: STATUS_TIMEOUT_MS });
}

async function* visitLiveScenes(page: Page) {
  yield 'live-ready';
  await pressControls(page, 'live-toggle');
  await playIntoMicrophone(page, generateNoise({ durationSeconds: 20, sampleRate, seed: 1 }));
  await waitForLiveStatus(page, 'No steady beat');
  yield 'live-no-beat';
  const durationSeconds = (16 * 60) / GROOVE_BPM;
  await playIntoMicrophone(
    page,
    generateGroove({ style: 'house', bpm: GROOVE_BPM, durationSeconds, sampleRate, seed: 1 }),
  );
  await waitForLiveStatus(page, 'Listening');
  yield 'live-listening';
  await pressControls(page, 'open-settings');
  yield 'settings';
  await pressControls(page, 'go-back');
  await playIntoMicrophone(page, generateSilence({ durationSeconds: 1, sampleRate }));
  await waitForLiveStatus(page, /Can't hear music/);
  yield 'live-quiet';
  await failMicrophone(page, 'NotReadableError');
  await pressControls(page, 'live-toggle', 'live-toggle');
  await expect(page.getByTestId('live-error')).toBeVisible();
  yield 'live-error';
  await failMicrophone(page, 'NotAllowedError');
  await pressControls(page, 'live-toggle');
  await expect(page.getByTestId('live-open-settings')).toBeVisible();
  yield 'live-denied';
  await pressControls(page, 'live-open-settings');
  yield 'permission-help';
  await pressControls(page, 'sheet-close');
}

async function* visitReadingScenes(page: Page) {
  await pressControls(page, 'open-saved');
  yield 'saved-empty';
  await importFile(page, Buffer.from(SET_LIST_CSV));
  await expect(page.getByTestId('transfer-report')).toBeVisible();
  yield 'import-report';
  await pressControls(page, 'sheet-close');
  yield 'saved-list';
  await pressControls(page, 'saved-clear');
  yield 'clear-all';
  await pressControls(page, 'clear-cancel', 'reading-row');
  yield 'edit-reading';
  await pressControls(page, 'reading-delete');
  yield 'undo-delete';
  await pressControls(page, 'go-back');
}

async function* visitTapScenes(page: Page) {
  await pressControls(page, 'tab-tap');
  yield 'tap-ready';
  await enterTempo(page, 120);
  yield 'tap-stable';
  await pressControls(page, 'tap-readout');
  yield 'units';
  await pressControls(page, 'sheet-close', 'tap-save');
  yield 'label';
  await pressControls(page, 'label-done');
}

async function* visitMetronomeScenes(page: Page) {
  await pressControls(page, 'tab-metronome');
  yield 'metronome-ready';
  await pressControls(page, 'metronome-readout');
  await page.getByTestId('tempo-input').fill('300');
  await pressControls(page, 'tempo-done');
  yield 'tempo-entry';
  await pressControls(page, 'sheet-close', 'open-practice');
  await pressControls(page, 'ramp-switch', 'silent-bars-switch', 'subdivisions-3');
  yield 'practice';
  await pressControls(page, 'practice-done', 'metronome-toggle');
  yield 'metronome-playing';
}

/** Walks through every screen, sheet and lasting state, and yields the name of each. */
export async function* visitScenes(page: Page, skinId: string) {
  await installSwitchableMicrophone(page);
  await writeStoredFiles(page, {
    'preferences.json': JSON.stringify({ version: 1, settings: { skinId } }),
    'readings.json': '{"damaged',
  });
  await page.goto('/');
  await expect(page.getByTestId('consent-accept')).toBeVisible();
  yield 'consent';
  await pressControls(page, 'consent-manage');
  yield 'consent-manage';
  await pressControls(page, 'consent-save');
  yield 'storage-notice';
  await pressControls(page, 'readings-notice-dismiss');
  await expect(page.getByTestId('ad-banner')).toBeVisible();

  yield* visitLiveScenes(page);
  yield* visitReadingScenes(page);
  yield* visitTapScenes(page);
  yield* visitMetronomeScenes(page);
}
