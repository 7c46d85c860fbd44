import { chromium, expect, type Page } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeServiceWorker } from '../../tools/web/serviceWorker';
import { createLaunchOptions } from './chromium';
import { openAndCacheApp, test, type Deployment } from './deployment';
import { enterTempo, generateMicrophoneLoop, listenUntilReading, playUntilClick } from './toolUse';

const NEW_TITLE = 'Tempo Detector 2';

/** Deploys a version with NEW_TITLE, and waits until its worker controls `page`. */
async function deployNewVersion({ directory }: Deployment, page: Page): Promise<void> {
  const indexPath = join(directory, 'index.html');
  const html = readFileSync(indexPath, 'utf8');
  writeFileSync(indexPath, html.replace(/<title>.*<\/title>/, `<title>${NEW_TITLE}</title>`));
  await writeServiceWorker(directory);

  const oldWorker = await page.evaluateHandle(() => navigator.serviceWorker.controller);
  await page.evaluate(async () => void (await navigator.serviceWorker.ready).update());
  await page.waitForFunction((worker) => {
    const { controller } = navigator.serviceWorker;
    return controller !== worker && controller?.state === 'activated';
  }, oldWorker);
}

test('Chromium finds the app installable', async ({ deployment }, testInfo) => {
  // An ordinary context is incognito, where nothing can be installed.
  const context = await chromium.launchPersistentContext(
    testInfo.outputPath('profile'),
    createLaunchOptions(),
  );
  const page = await context.newPage();
  await openAndCacheApp(page, deployment.url);
  const session = await context.newCDPSession(page);
  const { errors: manifestErrors } = await session.send('Page.getAppManifest');
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  await context.close();
  expect([...manifestErrors, ...installabilityErrors]).toEqual([]);
});

test('no request fails after an offline reload', async ({ createPageWithAudio, deployment }) => {
  const page = await createPageWithAudio(generateMicrophoneLoop());
  await openAndCacheApp(page, deployment.url);
  deployment.stopServer();
  await page.context().setOffline(true);
  const failedUrls: string[] = [];
  page.on('requestfailed', (request) => failedUrls.push(request.url()));

  await page.reload();
  await listenUntilReading(page);
  await enterTempo(page, 120);
  await playUntilClick(page);
  expect(failedUrls).toEqual([]);
});

test('opens offline from a link with a query', async ({ page, deployment }) => {
  await openAndCacheApp(page, deployment.url);
  deployment.stopServer();
  await page.goto(`${deployment.url}?source=message`);
  await expect(page.getByTestId('live-toggle')).toBeVisible();
});

test('a new version is in place, offline too, at the next load', async ({ page, deployment }) => {
  await openAndCacheApp(page, deployment.url);
  await deployNewVersion(deployment, page);
  deployment.stopServer();
  await page.reload();
  await expect(page).toHaveTitle(NEW_TITLE);
  await expect(page.getByTestId('live-toggle')).toBeVisible();
});

test('a new version does not disturb listening', async ({ createPageWithAudio, deployment }) => {
  const page = await createPageWithAudio(generateMicrophoneLoop());
  await openAndCacheApp(page, deployment.url);
  await listenUntilReading(page);
  await deployNewVersion(deployment, page);
  await enterTempo(page, 120);
  await expect(page.getByTestId('tab-live-running')).toBeVisible();
  await expect(page).toHaveTitle('Tempo Detector');
});
