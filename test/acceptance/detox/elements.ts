import { minIndex } from 'd3-array';
import { by, device, element, expect } from 'detox';
import assert from 'node:assert/strict';
import { retryAssertion } from '../assertions';

/** Detox has no queries, only expectations that reject. */
async function isFulfilled(expectation: Promise<void>): Promise<boolean> {
  const [{ status }] = await Promise.allSettled([expectation]);
  return status === 'fulfilled';
}

/** The topmost element with `testId`: the order of matches differs between iOS and Android. */
export async function findElement(testId: string) {
  const result = await element(by.id(testId)).getAttributes();
  const matches = 'elements' in result ? result.elements : [result];
  const index = minIndex(matches, ({ frame }) => frame.y);
  return { target: element(by.id(testId)).atIndex(index), attributes: matches[index] };
}

export function isVisible(testId: string): Promise<boolean> {
  return isFulfilled(findElement(testId).then(({ target }) => expect(target).toBeVisible()));
}

export function isTextVisible(text: string): Promise<boolean> {
  return isFulfilled(expect(element(by.text(text))).toBeVisible());
}

export async function isEnabled(testId: string): Promise<boolean> {
  if (device.getPlatform() === 'android') return (await findElement(testId)).attributes.enabled;
  // On iOS a disabled Pressable differs only by its accessibility trait.
  const disabledElement = element(by.id(testId).and(by.traits(['notEnabled'])));
  return !(await isFulfilled(expect(disabledElement).toExist()));
}

export async function getText(testId: string): Promise<string> {
  const { label, text } = (await findElement(testId)).attributes;
  return label ?? text ?? '';
}

/** Waits until the element is visible, enabled and at rest. */
export async function waitForControl(testId: string) {
  await retryAssertion(async () => {
    const { frame } = (await findElement(testId)).attributes;
    assert.ok(await isVisible(testId), `${testId} is not visible.`);
    assert.ok(await isEnabled(testId), `${testId} is disabled.`);
    assert.deepEqual((await findElement(testId)).attributes.frame, frame);
  });
  return (await findElement(testId)).target;
}
