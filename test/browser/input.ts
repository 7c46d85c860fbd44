import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const TAP_DURATION_MS = 40;
const DRAG_STEP_COUNT = 10;

/** Clicks the first element with each test id, in turn. */
export async function pressControls(page: Page, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) await page.getByTestId(testId).first().click();
}

/** Activates each control without a pointer, and without waiting for it to stop moving. */
export async function dispatchClicks(page: Page, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) await page.getByTestId(testId).dispatchEvent('click');
}

/** Waits until the element has stopped moving. */
export async function getCenter(locator: Locator): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

function createSession(locator: Locator): Promise<CDPSession> {
  const page = locator.page();
  return page.context().newCDPSession(page);
}

/** Taps at each of `timesMs` from now. The events carry their timestamps, so no time passes. */
export async function tapWithFinger(locator: Locator, timesMs: number[]): Promise<void> {
  const session = await createSession(locator);
  const touchPoints = [await getCenter(locator)];
  const startMs = Date.now();
  for (const timeMs of timesMs) {
    const sendTouch = (type: 'touchStart' | 'touchEnd', delayMs: number) => {
      const timestamp = (startMs + timeMs + delayMs) / 1000;
      return session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    };
    await sendTouch('touchStart', 0);
    await sendTouch('touchEnd', TAP_DURATION_MS);
  }
}

export async function dragWithMouse(locator: Locator, deltaX: number): Promise<void> {
  const { mouse } = locator.page();
  const { x, y } = await getCenter(locator);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + deltaX, y, { steps: DRAG_STEP_COUNT });
  await mouse.up();
}

export async function dragWithFinger(locator: Locator, deltaX: number, deltaY = 0): Promise<void> {
  const session = await createSession(locator);
  const { x, y } = await getCenter(locator);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + deltaX * fraction, y: y + deltaY * fraction }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
