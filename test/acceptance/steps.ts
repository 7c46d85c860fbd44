import { pairs } from 'd3-array';
import { generateTaps } from '../tapRuns';
import { assertHidden, assertInRange, assertReadout } from './assertions';
import type { Driver } from './driver';

const MAX_CLICK_JITTER_MS = 2;

/** Presses Start and waits for the click track's tempo. */
export async function listenToClickTrack(driver: Driver): Promise<void> {
  await driver.pressControls('live-toggle');
  await assertReadout(driver, 'live-readout', 128, 1);
}

/** Taps evenly and waits for that tempo. */
export async function tapTempo(driver: Driver, bpm: number, tapCount = 4): Promise<void> {
  await driver.tapAtTimes('tap-pad', generateTaps(bpm, tapCount));
  await assertReadout(driver, 'tap-readout', bpm, driver.tapToleranceBpm);
}

export async function setMetronomeTempo(driver: Driver, bpm: number): Promise<void> {
  await driver.pressControls('tab-metronome', 'metronome-readout');
  await driver.replaceText('tempo-input', String(bpm));
  await driver.pressControls('tempo-done');
  await assertHidden(driver, 'tempo-input');
  await assertReadout(driver, 'metronome-readout', bpm);
}

/** Fills in and closes the open label sheet. */
export async function submitLabel(driver: Driver, label: string): Promise<void> {
  await driver.replaceText('label-input', label);
  await driver.pressControls('label-done');
  await assertHidden(driver, 'label-input');
}

export function assertClickTempo(clickSeconds: number[], bpm: number): void {
  assertInRange('The click count', clickSeconds.length, 3, Infinity);
  for (const [earlier, later] of pairs(clickSeconds)) {
    const errorMs = 1000 * (later - earlier - 60 / bpm);
    assertInRange('The click error in ms', errorMs, -MAX_CLICK_JITTER_MS, MAX_CLICK_JITTER_MS);
  }
}
