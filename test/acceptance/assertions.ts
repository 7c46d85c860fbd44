import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import type { Driver } from './driver';

const RETRY_TIMEOUT_MS = 20_000;
const RETRY_INTERVAL_MS = 50;
/** Sharp finds the dominant colour in a histogram with bins of this width. */
const COLOR_BIN_WIDTH = 16;

/** Repeats `assertState` until it passes. After RETRY_TIMEOUT_MS its last error is thrown. */
export async function retryAssertion(assertState: () => Promise<void>): Promise<void> {
  const deadlineMs = Date.now() + RETRY_TIMEOUT_MS;
  while (true) {
    try {
      return await assertState();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await sleep(RETRY_INTERVAL_MS);
    }
  }
}

export function assertInRange(
  name: string,
  value: number | null | undefined,
  min: number,
  max: number,
): void {
  const isInRange = typeof value === 'number' && value >= min && value <= max;
  assert.ok(isInRange, `${name} is ${value}; expected ${min} to ${max}.`);
}

export function assertVisible(driver: Driver, testId: string): Promise<void> {
  return retryAssertion(async () =>
    assert.ok(await driver.isVisible(testId), `${testId} is not visible.`),
  );
}

export function assertHidden(driver: Driver, testId: string): Promise<void> {
  return retryAssertion(async () =>
    assert.ok(!(await driver.isVisible(testId)), `${testId} is visible.`),
  );
}

export function assertTextVisible(driver: Driver, text: string): Promise<void> {
  return retryAssertion(async () =>
    assert.ok(await driver.isTextVisible(text), `"${text}" is not visible.`),
  );
}

export function assertText(driver: Driver, testId: string, expected: RegExp): Promise<void> {
  return retryAssertion(async () => assert.match(await driver.getText(testId), expected));
}

export function assertReadout(
  driver: Driver,
  testId: string,
  expectedBpm: number,
  toleranceBpm = 0,
): Promise<void> {
  return retryAssertion(async () => {
    const bpm = Number.parseFloat(await driver.getText(testId));
    assertInRange(testId, bpm, expectedBpm - toleranceBpm, expectedBpm + toleranceBpm);
  });
}

export function assertDominantColor(
  driver: Driver,
  testId: string,
  expectedColor: Record<'r' | 'g' | 'b', number>,
): Promise<void> {
  return retryAssertion(async () => {
    const { dominant } = await sharp(await driver.takeScreenshot(testId)).stats();
    for (const channel of ['r', 'g', 'b'] as const) {
      const error = dominant[channel] - expectedColor[channel];
      assertInRange(`The ${channel} error of ${testId}`, error, -COLOR_BIN_WIDTH, COLOR_BIN_WIDTH);
    }
  });
}
