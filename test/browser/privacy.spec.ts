import { expect, type Page } from '@playwright/test';
import { openAndCacheApp, test } from './deployment';
import { pressControls } from './input';
import { enterTempo, generateMicrophoneLoop, listenUntilReading, playUntilClick } from './toolUse';

/** Collects the URLs that the page and its service worker request from now on. */
function recordRequests(page: Page): string[] {
  const urls: string[] = [];
  page.context().on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));
  return urls;
}

test.describe('without the Content Security Policy, which would hide an attempt', () => {
  test.use({ bypassCSP: true });

  test("no request leaves the app's directory", async ({ createPageWithAudio, deployment }) => {
    const page = await createPageWithAudio(generateMicrophoneLoop());
    const urls = recordRequests(page);
    await openAndCacheApp(page, deployment.url);
    await listenUntilReading(page);
    await enterTempo(page, 120);
    await playUntilClick(page);
    await pressControls(page, 'open-saved', 'go-back', 'open-settings', 'skin-risograph');

    expect(urls).toContain(deployment.url);
    expect(urls.filter((url) => !url.startsWith(deployment.url))).toEqual([]);
  });

  test('listening sends no request', async ({ createPageWithAudio, deployment }) => {
    const page = await createPageWithAudio(generateMicrophoneLoop());
    await openAndCacheApp(page, deployment.url);
    const urls = recordRequests(page);
    deployment.server.on('request', (request) => urls.push(request.url!));
    await listenUntilReading(page);
    await page.getByTestId('live-toggle').click();
    await expect(page.getByTestId('live-status')).toHaveText('Stopped');
    expect(urls).toEqual([]);
  });
});

test('the page cannot reach another origin', async ({ page, deployment }) => {
  await page.goto('/');
  const request = page.evaluate(
    async (url) => void (await fetch(url, { mode: 'no-cors' })),
    deployment.url,
  );
  await expect(request).rejects.toThrow('Failed to fetch');
});
