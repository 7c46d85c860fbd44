import type { Locator } from '@playwright/test';
import { pauseClock } from '../../browser/clock';
import { dragWithFinger, pressControls, tapWithFinger } from '../../browser/input';
import { getOnsets } from '../../metronome/outputProbe';
import { recordSwing } from '../../metronome/swingProbe';
import { DEFAULT_SCENARIO, type Driver } from '../driver';
import type { BrowserApp } from './browserApp';
import { measureSlipSeconds, recordLiveUpdates } from './liveProbe';

const SWIPE_DISTANCE = 160;
/** Within the 4 s that the detector follows, this is under 1 BPM at 128. */
const MAX_SLIP_SECONDS = 0.025;
const MAX_RECORDING_ATTEMPT_COUNT = 5;
/** Short, so that React renders between two of the app's timers. */
const CLOCK_STEP_MS = 50;

/** Holds for `durationMs` of the page's own clock, which CPU load cannot stretch. */
async function holdMouseButton(locator: Locator, durationMs: number): Promise<void> {
  const { clock, mouse } = locator.page();
  await pauseClock(locator.page());
  await locator.hover();
  await mouse.down();
  for (let heldMs = 0; heldMs < durationMs; heldMs += CLOCK_STEP_MS) {
    await clock.runFor(CLOCK_STEP_MS);
  }
  await mouse.up();
  await clock.resume();
}

export function createPlaywrightDriver(app: BrowserApp): Driver {
  const findElement = (testId: string) => app.page.getByTestId(testId).first();

  /** Presses the control while `recording`, which has already begun, goes on. */
  async function pressWhileRecording<Recording>(testId: string, recording: Promise<Recording>) {
    const [result] = await Promise.all([recording, pressControls(app.page, testId)]);
    return result;
  }

  return {
    tapToleranceBpm: 0,

    installApp: (scenario) => app.launch({ ...DEFAULT_SCENARIO, ...scenario }),
    async restartApp(scenario) {
      await app.waitForWrites();
      await app.close();
      await app.launch({ ...DEFAULT_SCENARIO, ...scenario });
    },

    pressControls: (...testIds) => pressControls(app.page, ...testIds),
    tapAtTimes: (testId, timesMs) => tapWithFinger(findElement(testId), timesMs),
    holdControl: (testId, durationMs) => holdMouseButton(findElement(testId), durationMs),
    swipeLeft: (testId) => dragWithFinger(findElement(testId), -SWIPE_DISTANCE),
    replaceText: (testId, text) => findElement(testId).fill(text),

    isVisible: (testId) => findElement(testId).isVisible(),
    isTextVisible: (text) => app.page.getByText(text, { exact: true }).isVisible(),
    isEnabled: (testId) => findElement(testId).isEnabled(),
    getText: (testId) => findElement(testId).evaluate((node) => node.ariaLabel ?? node.textContent),
    takeScreenshot: (testId) => findElement(testId).screenshot(),

    async recordLive(durationSeconds) {
      // A starved capture device stretches the track, and the app then rightly reads another tempo.
      for (let attemptCount = 1; ; attemptCount += 1) {
        const recording = recordLiveUpdates(app.page, durationSeconds);
        const { updates, envelope } = await pressWhileRecording('live-toggle', recording);
        const isTrackIntact = measureSlipSeconds(envelope) <= MAX_SLIP_SECONDS;
        if (isTrackIntact || attemptCount === MAX_RECORDING_ATTEMPT_COUNT) return updates;
        await app.page.getByTestId('live-toggle').click();
      }
    },
    async recordMetronome(durationSeconds) {
      const recording = recordSwing(app.page, durationSeconds);
      const frames = await pressWhileRecording('metronome-toggle', recording);
      const onsets = await getOnsets(app.page);
      return {
        clickSeconds: onsets.map(({ seconds }) => seconds),
        swing: frames.map((frame) => ({ seconds: frame.readSeconds, deflection: frame.radians })),
      };
    },
  };
}
