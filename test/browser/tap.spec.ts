import { expect, test, type CDPSession, type Page } from '@playwright/test';
import { generateTaps } from '../tapRuns';
import { findAxeViolations } from './accessibility';
import { dragWithFinger, getCenter, tapWithFinger, type Point } from './input';

// Input events carry explicit timestamps, so the results do not depend on the machine's speed.
let session: CDPSession;
let startTimeMs: number;
let padCenter: Point;

function toTimestamp(timeMs: number): number {
  return (startTimeMs + timeMs) / 1000;
}

function sendTouch(isDown: boolean, timeMs: number, fingerIds = [0]) {
  return session.send('Input.dispatchTouchEvent', {
    type: isDown ? 'touchStart' : 'touchEnd',
    touchPoints: fingerIds.map((id) => ({ id, x: padCenter.x + 60 * id, y: padCenter.y })),
    timestamp: toTimestamp(timeMs),
  });
}

function sendMouseButton(isDown: boolean, timeMs: number) {
  return session.send('Input.dispatchMouseEvent', {
    type: isDown ? 'mousePressed' : 'mouseReleased',
    ...padCenter,
    button: 'left',
    clickCount: 1,
    timestamp: toTimestamp(timeMs),
  });
}

function sendSpaceBar(isDown: boolean, timeMs: number) {
  return session.send('Input.dispatchKeyEvent', {
    type: isDown ? 'keyDown' : 'keyUp',
    key: ' ',
    code: 'Space',
    timestamp: toTimestamp(timeMs),
  });
}

async function expectStatus(page: Page, expectedText: string) {
  await expect(page.getByTestId('tap-status')).toHaveText(expectedText);
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page, context }) => {
  await page.goto('/');
  // The banner's arrival resizes the pad.
  await expect(page.getByTestId('ad-slot')).toBeVisible();
  await page.getByTestId('tab-tap').click();
  padCenter = await getCenter(page.getByTestId('tap-pad'));
  session = await context.newCDPSession(page);
  startTimeMs = Date.now();
});

for (const [inputName, sendInput] of Object.entries({
  touch: sendTouch,
  mouse: sendMouseButton,
  'space bar': sendSpaceBar,
})) {
  test(`${inputName} presses every 500 ms read 120.0, however long they are held`, async ({
    page,
  }) => {
    for (const [index, holdMs] of [30, 250, 60, 300].entries()) {
      await sendInput(true, index * 500);
      await sendInput(false, index * 500 + holdMs);
    }
    await expect(page.getByTestId('tap-readout')).toHaveAccessibleName(/^120\.0 /);
    await expectStatus(page, '4 taps · stable');
  });
}

test('counts a finger that lands while the other is still down', async ({ page }) => {
  await sendTouch(true, 0);
  for (const index of [1, 2, 3, 4, 5]) {
    await sendTouch(true, index * 300, [0, 1]);
    await sendTouch(false, index * 300 + 50, [(index + 1) % 2]);
  }
  await expect(page.getByTestId('tap-readout')).toHaveAccessibleName(/^200\.0 /);
  await expectStatus(page, '6 taps · stable');
});

test('ignores the secondary mouse button', async ({ page }) => {
  await page.getByTestId('tap-pad').click({ button: 'right' });
  await page.getByTestId('tap-pad').click();
  await expectStatus(page, '1 tap');
});

test("counts a screen reader's click", async ({ page }) => {
  await page.getByTestId('tap-pad').dispatchEvent('click');
  await expectStatus(page, '1 tap');
});

for (const key of ['Space', 'Enter']) {
  test(`holding ${key} on the focused pad is one tap`, async ({ page }) => {
    await page.keyboard.press('Tab');
    await page.getByTestId('tap-pad').focus();
    await page.keyboard.down(key);
    await page.keyboard.down(key);
    await page.keyboard.up(key);
    await expectStatus(page, '1 tap');
  });
}

test.describe('the space bar', () => {
  test('taps after Reset was clicked', async ({ page }) => {
    await page.keyboard.press('Space');
    await page.getByTestId('tap-reset').click();
    await page.keyboard.press('Space');
    await expectStatus(page, '1 tap');
  });

  test('presses a control that was reached with the Tab key', async ({ page }) => {
    await page.getByTestId('tap-pad').click();
    await page.keyboard.press('Shift+Tab');
    await expect(page.getByTestId('tap-reset')).toBeFocused();
    await page.keyboard.press('Space');
    await expectStatus(page, '0 taps');
  });

  test('does not tap from another tab', async ({ page }) => {
    await page.getByTestId('tab-live').click();
    await page.keyboard.press('Space');
    await page.getByTestId('tab-tap').click();
    await expectStatus(page, '0 taps');
  });
});

test.describe('when the screen overflows', () => {
  test.use({ viewport: { width: 320, height: 460 } });

  test('a finger sliding on the pad does not scroll the screen', async ({ page }) => {
    await expect(page.getByTestId('tap-send')).not.toBeInViewport({ ratio: 1 });
    const pad = page.getByTestId('tap-pad');
    await pad.click({ trial: true });
    const bounds = await pad.boundingBox();
    await dragWithFinger(pad, 0, -60);
    await expectStatus(page, '1 tap');
    expect(await pad.boundingBox()).toEqual(bounds);
  });
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
]) {
  test.describe(`at ${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport });

    test('TAP is centred on the pad', async ({ page }) => {
      const pad = page.getByTestId('tap-pad');
      await expect(async () => {
        const { x, y } = await getCenter(pad);
        expect(await getCenter(pad.getByText('TAP'))).toEqual({
          x: expect.closeTo(x, 0),
          y: expect.closeTo(y, 0),
        });
      }).toPass();
    });
  });
}

test.describe('on a small screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("one press on the readout gives a waltz's bars per minute", async ({ page }) => {
    await tapWithFinger(page.getByTestId('tap-pad'), generateTaps(87, 4));
    await page.getByTestId('tap-readout').click();
    await expect(page.getByTestId('units-bars-3')).toHaveText('29.0');
    await expect(page.getByTestId('units-bars-3')).toBeInViewport();
  });

  test('the units sheet has no accessibility violations', async ({ page }) => {
    await tapWithFinger(page.getByTestId('tap-pad'), generateTaps(120, 4));
    await page.getByTestId('tap-readout').click();
    await expect(page.getByTestId('units-sheet')).toBeVisible();
    expect(await findAxeViolations(page)).toEqual([]);
  });

  test('tapping does not move the pad', async ({ page }) => {
    const pad = page.getByTestId('tap-pad');
    const { x, y } = (await pad.boundingBox())!;
    for (const tap of generateTaps(120, 10)) await sendSpaceBar(true, tap);
    await expect(page.getByTestId('tap-detail')).toHaveText('120.0 ±0.1 over 10 taps');
    expect(await pad.boundingBox()).toMatchObject({ x, y });
  });
});
