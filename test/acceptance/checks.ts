import assert from 'node:assert/strict';
import { live as liveStrings } from '../../src/i18n/en/live';
import { generateTaps } from '../tapRuns';
import {
  assertDominantColor,
  assertHidden,
  assertInRange,
  assertReadout,
  assertText,
  assertTextVisible,
  assertVisible,
} from './assertions';
import type { Driver } from './driver';
import {
  assertClickTempo,
  listenToClickTrack,
  setMetronomeTempo,
  submitLabel,
  tapTempo,
} from './steps';

const CLASSIC_WALNUT = { r: 56, g: 35, b: 22 };
const RISOGRAPH_PAPER = { r: 247, g: 238, b: 218 };

/** The twelve acceptance checks by title. Playwright and Detox each run them with their driver. */
export const ACCEPTANCE_CHECKS: Record<string, (driver: Driver) => Promise<void>> = {
  async '1. Empty saved list'(driver) {
    await driver.installApp();
    await driver.pressControls('tab-tap', 'open-saved');
    await assertTextVisible(driver, 'No saved tempos yet');
    await driver.pressControls('saved-open-live');
    await assertVisible(driver, 'live-toggle');
    await assertHidden(driver, 'tap-pad');
  },

  async '2. Microphone permission denied'(driver) {
    await driver.installApp({ microphone: 'denied' });
    await driver.pressControls('live-toggle');
    await assertTextVisible(driver, liveStrings.errors.permissionDenied.body);
    await assertVisible(driver, 'live-open-settings');
    await driver.pressControls('tab-tap');
    await tapTempo(driver, 100);
  },

  async '3. Live detection'(driver) {
    await driver.installApp();
    // A steady tempo redraws the same digits. This skin's trace makes each update observable.
    await driver.pressControls('open-settings', 'skin-seismograph', 'go-back');
    const updates = await driver.recordLive(10);

    const lastWrongIndex = updates.findLastIndex(({ bpm }) => !bpm || bpm < 127 || bpm > 129);
    const settledUpdates = updates.slice(lastWrongIndex + 1);
    assertInRange('The time to a lasting 127-129 in s', settledUpdates[0]?.seconds, 0, 5);
    const spanSeconds = settledUpdates.at(-1)!.seconds - settledUpdates[0].seconds;
    assertInRange('The update rate in Hz', (settledUpdates.length - 1) / spanSeconds, 3.5, 4.5);
  },

  async '4. Quiet input'(driver) {
    await driver.installApp({ microphone: 'silence' });
    const updates = await driver.recordLive(3);
    const notice = updates.find(({ status }) => status.startsWith("Can't hear music"));
    assertInRange('The time of the notice in s', notice?.seconds, 2, 3);
    await assertTextVisible(driver, "Can't hear music. Move closer or try Tap.");
  },

  async '5. Tap tempo'(driver) {
    await driver.installApp();
    await driver.pressControls('tab-tap');
    for (const [tapCount, expectedStatus] of [
      [3, /^3 taps · keep going$/],
      [4, /^4 taps · stable$/],
      [5, /^5 taps · stable$/],
    ] as const) {
      await tapTempo(driver, 120, tapCount);
      await assertText(driver, 'tap-status', expectedStatus);
      await driver.pressControls('tap-reset');
    }
  },

  async '6. Tap reset'(driver) {
    await driver.installApp();
    await driver.pressControls('tab-tap');
    const taps = generateTaps(120, 4);
    await driver.tapAtTimes('tap-pad', [...taps, taps.at(-1)! + 3000]);
    await assertText(driver, 'tap-status', /^1 tap$/);
    await assertText(driver, 'tap-readout', /^No reading$/);
  },

  async '7. Metronome lower limit'(driver) {
    await driver.installApp();
    await setMetronomeTempo(driver, 41);
    await driver.tapAtTimes('metronome-minus', [0, 500]);
    await assertReadout(driver, 'metronome-readout', 40);
    assert.equal(await driver.isEnabled('metronome-minus'), false);
  },

  async '8. Hold to repeat'(driver) {
    await driver.installApp();
    await setMetronomeTempo(driver, 100);
    await driver.holdControl('metronome-plus', 1400);
    await assertReadout(driver, 'metronome-readout', 110, 1);
  },

  async '9. Pendulum start'(driver) {
    const bpm = 48;
    const phaseToleranceBeats = 0.1;
    await driver.installApp();
    await setMetronomeTempo(driver, bpm);
    const { clickSeconds, swing } = await driver.recordMetronome(6);
    assertClickTempo(clickSeconds, bpm);

    const deflections = swing.map(({ deflection }) => deflection);
    const amplitude = Math.max(...deflections);
    assertInRange('The ratio of the two sides', -Math.min(...deflections) / amplitude, 0.5, 2);
    for (const { seconds, deflection } of swing) {
      // The rod leaves the centre at the first click and reaches its side half a beat later.
      const beats = ((seconds - clickSeconds[0]) * bpm) / 60 + phaseToleranceBeats;
      if (beats > 0.5) break;
      const limit = Math.sin(Math.PI * Math.max(0, beats)) + 0.05;
      assertInRange(`The deflection at ${seconds} s`, deflection / amplitude, -limit, limit);
    }
  },

  async '10. Save, edit and undo delete'(driver) {
    await driver.installApp();
    await listenToClickTrack(driver);
    for (const label of ['Earlier', 'Warmup']) {
      await driver.pressControls('live-save');
      await submitLabel(driver, label);
    }
    await driver.pressControls('open-saved');
    await assertText(driver, 'reading-row', /^12[78]\.\d beats per minute, Warmup, from Live/);

    await driver.pressControls('reading-row');
    await submitLabel(driver, 'Cooldown');
    await assertText(driver, 'reading-row', /Cooldown/);
    await driver.restartApp();
    await driver.pressControls('open-saved');
    await assertText(driver, 'reading-row', /Cooldown/);

    await driver.swipeLeft('reading-row');
    await assertText(driver, 'reading-row', /Earlier/);
    await driver.pressControls('undo-delete');
    await assertText(driver, 'reading-row', /Cooldown/);
  },

  async '11. Skin picker'(driver) {
    await driver.installApp();
    await driver.pressControls('open-settings');
    await assertDominantColor(driver, 'go-back', CLASSIC_WALNUT);
    await driver.pressControls('skin-risograph');
    await assertDominantColor(driver, 'go-back', RISOGRAPH_PAPER);
    await assertDominantColor(driver, 'settings-screen', RISOGRAPH_PAPER);
    await driver.pressControls('go-back');
    await assertVisible(driver, 'live-readout');
    await assertDominantColor(driver, 'live-readout', RISOGRAPH_PAPER);
  },

  async '12. Offline use'(driver) {
    const assertNoAd = async () => assert.equal(await driver.isVisible('ad-slot'), false);
    await driver.installApp();
    await assertVisible(driver, 'ad-slot');
    await driver.restartApp({ isOffline: true });

    await listenToClickTrack(driver);
    await assertNoAd();
    await driver.pressControls('tab-tap');
    await tapTempo(driver, 100);
    await assertNoAd();
    await setMetronomeTempo(driver, 150);
    assertClickTempo((await driver.recordMetronome(3)).clickSeconds, 150);
    await assertNoAd();
  },
};
