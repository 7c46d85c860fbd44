import { expect, test, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Scenario } from '../acceptance/driver';
import { assertClickTempo } from '../acceptance/steps';
import { pressControls } from '../browser/input';
import { listenUntilReading } from '../browser/toolUse';
import type { ProbeReport } from './Probe';
import { formatScenarioUrl } from './scenarioUrl';

const OUTPUT_DIRECTORY = 'build/testApp';
const BUNDLE_TIMEOUT_MS = 10 * 60_000;
const INDEX_HTML = `<!doctype html><meta charset="utf-8">
<div id="root" style="position: fixed; inset: 0; display: flex"></div>
<script src="app.js"></script>`;

async function launchTestApp(page: Page, scenario: Partial<Scenario> = {}): Promise<void> {
  await page.route('**', (route, request) =>
    route.fulfill({ path: join(OUTPUT_DIRECTORY, new URL(request.url()).pathname) }),
  );
  await page.goto(formatScenarioUrl(scenario, '/index.html'));
}

async function readProbe(page: Page): Promise<ProbeReport> {
  return JSON.parse((await page.getByTestId('probe').getAttribute('aria-label'))!);
}

// Without the permission, a reading can come only from the stand-in.
test.use({ permissions: [] });

test.beforeAll(() => {
  test.setTimeout(BUNDLE_TIMEOUT_MS);
  execFileSync(
    process.execPath,
    [
      ...[require.resolve('expo/bin/cli'), 'export:embed', '--platform', 'web', '--dev', 'false'],
      ...['--entry-file', 'test/browserEntry.ts', '--assets-dest', OUTPUT_DIRECTORY],
      ...['--bundle-output', join(OUTPUT_DIRECTORY, 'app.js')],
    ],
    { env: { ...process.env, EXPO_NO_TELEMETRY: '1' } },
  );
  writeFileSync(join(OUTPUT_DIRECTORY, 'index.html'), INDEX_HTML);
});

test('reads the bundled click track and reports it through the probe', async ({ page }) => {
  await launchTestApp(page);
  await listenUntilReading(page);
  await expect
    .poll(async () => (await readProbe(page)).liveUpdates.at(-1)?.bpm)
    .toBeCloseTo(128, 0);
});

test('the probe reports the clicks', async ({ page }) => {
  await launchTestApp(page);
  await pressControls(page, 'tab-metronome', 'metronome-toggle');
  await expect(async () => assertClickTempo((await readProbe(page)).clickSeconds, 120)).toPass();
});

for (const [microphone, expectedText] of [
  ['silence', "Can't hear music"],
  ['denied', 'Microphone access is off'],
] as const) {
  test(`the launch URL sets the microphone to ${microphone}`, async ({ page }) => {
    await launchTestApp(page, { microphone });
    await pressControls(page, 'live-toggle');
    await expect(page.getByText(expectedText)).toBeVisible();
  });
}
