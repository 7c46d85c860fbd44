import { expect, test, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import { join } from 'node:path';
import { clickRequested } from '../../src/app/audioEvents';
import {
  settingsChanged,
  stopPressed,
  tempoStepped,
  tempoTyped,
} from '../../src/features/metronome/metronomeSlice';
import type { TempoEstimate } from '../../src/tempo/tempoEstimate';
import { getMaxErrorMs, type Onset } from './clickOnsets';
import type { Scenario } from './offlineRenderer';

const MAX_ERROR_MS = 0.1;
const FIRST_CLICK_SECONDS = 0.1;

/** The peaks of the bundled files. A doubled or truncated click matches none of them. */
const SYMBOL_BY_PEAK: Record<string, string> = { '0.95': 'A', '0.70': 'b', '0.28': '.' };

let rendererSource: string;

test.beforeAll(() => {
  rendererSource = buildSync({
    entryPoints: [join(__dirname, 'offlineRenderer.ts')],
    bundle: true,
    write: false,
    globalName: 'renderer',
    loader: { '.wav': 'binary' },
  }).outputFiles[0].text;
});

test.beforeEach(({ page }) => page.addScriptTag({ content: rendererSource }));

function renderOnsets(page: Page, scenario: Scenario): Promise<Onset[]> {
  return page.evaluate((argument) => window.renderer.renderOnsets(argument), scenario);
}

/** One symbol per click: "A" for an accent, "b" for a beat, "." for a subdivision. */
function getPattern(onsets: Onset[]): string {
  return onsets.map(({ peak }) => SYMBOL_BY_PEAK[peak.toFixed(2)] ?? '?').join('');
}

function repeatPattern(barPattern: string, clickCount: number): string {
  return ''.padEnd(clickCount, barPattern);
}

/** Asserts one interval per entry of `tempos`, with errors measured from the first click. */
function expectIntervalTempos(onsets: Onset[], tempos: number[]) {
  const getExpectedSeconds = (index: number) =>
    tempos.slice(0, index).reduce((seconds, bpm) => seconds + 60 / bpm, 0);
  expect(onsets).toHaveLength(tempos.length + 1);
  expect(getMaxErrorMs(onsets, getExpectedSeconds)).toBeLessThan(MAX_ERROR_MS);
}

for (const bpm of [40, 137, 220]) {
  test(`stays on the grid for ten minutes of 300 ms stalls at ${bpm} BPM`, async ({ page }) => {
    const durationSeconds = 600;
    const scenario = { settings: { bpm }, durationSeconds, stallSeconds: 0.3 };
    const onsets = await renderOnsets(page, scenario);
    const expectedCount = Math.ceil(((durationSeconds - FIRST_CLICK_SECONDS) * bpm) / 60);
    const maxErrorMs = getMaxErrorMs(onsets, (index) => (index * 60) / bpm);
    console.log(`${bpm} BPM: ${onsets.length} clicks, worst error ${maxErrorMs.toFixed(4)} ms`);
    expect(getPattern(onsets)).toBe(repeatPattern('Abbb', expectedCount));
    expect(maxErrorMs).toBeLessThan(MAX_ERROR_MS);
  });
}

test('puts the first click of each of 20 starts on the grid', async ({ page }) => {
  const startCount = 20;
  const events = Array.from({ length: startCount }, (_, index) => [
    { seconds: 2.1 * index, action: clickRequested() },
    { seconds: 2.1 * index + 1.7, action: stopPressed() },
  ]).flat();
  const scenario = { settings: { bpm: 137 }, durationSeconds: 43, stallSeconds: 0.3, events };
  const onsets = await renderOnsets(page, scenario);
  expect(getPattern(onsets)).toBe('Abbb'.repeat(startCount));
  for (let index = 0; index < onsets.length; index += 4) {
    expectIntervalTempos(onsets.slice(index, index + 4), [137, 137, 137]);
  }
});

test('holds a new tempo from the next beat, at the same bar position', async ({ page }) => {
  const events = [{ seconds: 0.8, action: tempoTyped(60) }];
  const onsets = await renderOnsets(page, { settings: { bpm: 120 }, durationSeconds: 5, events });
  expectIntervalTempos(onsets, [120, 120, 60, 60, 60]);
  expect(getPattern(onsets)).toBe('AbbbAb');
});

test('loses, delays and doubles no click through ten tempo changes a second', async ({ page }) => {
  // Every event is on a render quantum, so that its time is exact.
  const stepSeconds = 0.096;
  const events = Array.from({ length: 180 }, (_, index) => ({
    seconds: (index + 1) * stepSeconds - 1e-6,
    action: tempoStepped(1),
  }));
  const onsets = await renderOnsets(page, {
    settings: { bpm: 40, clicksPerBeat: 2 },
    durationSeconds: 20,
    stallSeconds: stepSeconds,
    events,
  });

  const expectedTempos = [];
  for (let seconds = FIRST_CLICK_SECONDS; seconds < 19;) {
    const bpm = 40 + events.filter((event) => event.seconds < seconds).length;
    expectedTempos.push(2 * bpm, 2 * bpm);
    seconds += 60 / bpm;
  }
  expectIntervalTempos(onsets.slice(0, expectedTempos.length + 1), expectedTempos);
  expect(getPattern(onsets)).toBe(repeatPattern('A.b.b.b.', onsets.length));
});

test('rejoins the grid, without a burst, after stalls longer than the queue', async ({ page }) => {
  const scenario = { settings: { bpm: 120 }, durationSeconds: 6, stallSeconds: 3 };
  const onsets = await renderOnsets(page, scenario);
  expect(onsets.map(({ seconds }) => seconds)).toEqual([0.1, 0.6, 3.1, 3.6]);
  expect(getPattern(onsets)).toBe('Abbb');
});

test('Stop silences the queued clicks', async ({ page }) => {
  const events = [{ seconds: 1.07, action: stopPressed() }];
  const onsets = await renderOnsets(page, { settings: { bpm: 120 }, durationSeconds: 4, events });
  expect(getPattern(onsets)).toBe('Ab');
});

for (const clicksPerBeat of [2, 3, 4]) {
  test(`plays ${clicksPerBeat} clicks per beat, quieter between the beats`, async ({ page }) => {
    const settings = { bpm: 220, beatsPerBar: 1, accentFirst: false, clicksPerBeat };
    const onsets = await renderOnsets(page, {
      settings,
      durationSeconds: 30.08,
      stallSeconds: 0.3,
    });
    expect(getPattern(onsets)).toBe('b'.padEnd(clicksPerBeat, '.').repeat(110));
    expectIntervalTempos(onsets, Array(onsets.length - 1).fill(220 * clicksPerBeat));
  });
}

test('ramps from 90 to 140 and holds there', async ({ page }) => {
  const settings = { bpm: 90, hasRamp: true, rampTargetBpm: 140, rampStepBpm: 10, rampBarCount: 2 };
  const onsets = await renderOnsets(page, { settings, durationSeconds: 30, stallSeconds: 0.3 });
  const tempos = [90, 100, 110, 120, 130, 140, 140].flatMap((bpm) => Array(8).fill(bpm));
  expectIntervalTempos(onsets.slice(0, tempos.length + 1), tempos);
});

test('returns on the grid after silent bars', async ({ page }) => {
  const silentBars = { hasSilentBars: true, playedBarCount: 1, mutedBarCount: 2 };
  const settings = { bpm: 137, beatsPerBar: 3, ...silentBars };
  const onsets = await renderOnsets(page, { settings, durationSeconds: 11, stallSeconds: 0.3 });
  const beatIndices = [0, 1, 2, 9, 10, 11, 18, 19, 20];
  expect(getPattern(onsets)).toBe('AbbAbbAbb');
  const maxErrorMs = getMaxErrorMs(onsets, (index) => (beatIndices[index] * 60) / 137);
  expect(maxErrorMs).toBeLessThan(MAX_ERROR_MS);
});

test('applies the volume to the very next click', async ({ page }) => {
  const events = [{ seconds: 0.5, action: settingsChanged({ volume: 5 }) }];
  const scenario = { settings: { bpm: 120, accentFirst: false }, durationSeconds: 1, events };
  const [loudClick, quietClick] = await renderOnsets(page, scenario);
  expect(quietClick.peak / loudClick.peak).toBeCloseTo(0.25, 3);
});

function detectTempo(page: Page, bpm: number): Promise<TempoEstimate> {
  const scenario = { settings: { bpm }, durationSeconds: 15, stallSeconds: 0.3 };
  return page.evaluate((argument) => window.renderer.detectRenderedTempo(argument), scenario);
}

for (const bpm of [40, 90, 137, 180, 220]) {
  test(`the tempo detector reads the click at ${bpm} BPM`, async ({ page }) => {
    expect((await detectTempo(page, bpm)).bpm).toBeCloseTo(bpm, 1);
  });
}
