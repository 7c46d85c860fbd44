import { expect, test, type Page } from '@playwright/test';

/** Records each call of getUserMedia. A call waits for `window.permissionReply`, if there is one. */
async function recordMicrophoneRequests(page: Page) {
  await page.addInitScript(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.microphoneRequests = [];
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const request: { track?: MediaStreamTrack } = {};
      window.microphoneRequests.push(request);
      await window.permissionReply?.promise;
      const stream = await getUserMedia(constraints);
      [request.track] = stream.getTracks();
      return stream;
    };
  });
}

/** The distinct states of the requested tracks; 'pending' for a request that has no track yet. */
function getTrackStates(page: Page) {
  return page.evaluate(() => [
    ...new Set(window.microphoneRequests.map(({ track }) => track?.readyState ?? 'pending')),
  ]);
}

test.beforeEach(async ({ page }) => {
  await recordMicrophoneRequests(page);
  await page.goto('/');
});

test('opens the microphone without voice processing', async ({ page }) => {
  await page.getByTestId('live-toggle').click();
  await expect.poll(() => getTrackStates(page)).toEqual(['live']);
  expect(await page.evaluate(() => window.microphoneRequests[0].track.getSettings())).toMatchObject(
    {
      echoCancellation: false,
      noiseSuppression: false,
      autoGainControl: false,
    },
  );
});

test('releases the microphone after quick Start and Stop presses', async ({ page }) => {
  await page.getByTestId('live-toggle').click({ clickCount: 10, delay: 10 });
  await expect(page.getByTestId('live-status')).toHaveText('Stopped');
  await expect.poll(() => getTrackStates(page)).toEqual(['ended']);
});

test('releases a microphone that is granted after Stop', async ({ page }) => {
  await page.evaluate(() => void (window.permissionReply = Promise.withResolvers()));
  await page.getByTestId('live-toggle').dblclick({ delay: 50 });
  await expect.poll(() => getTrackStates(page)).toEqual(['pending']);
  await page.evaluate(() => window.permissionReply.resolve());
  await expect.poll(() => getTrackStates(page)).toEqual(['ended']);
  await expect(page.getByTestId('live-status')).toHaveText('Stopped');
});
