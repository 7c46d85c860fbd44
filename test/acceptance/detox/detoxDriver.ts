import { device } from 'detox';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ProbeReport } from '../../testApp/Probe';
import { formatScenarioUrl } from '../../testApp/scenarioUrl';
import type { Driver, MetronomeRecording, Scenario } from '../driver';
import {
  findElement,
  getText,
  isEnabled,
  isTextVisible,
  isVisible,
  waitForControl,
} from './elements';

/** Covers a save in progress, and the probe's publishing interval. */
const SETTLE_DELAY_MS = 1000;

async function launchApp(
  scenario: Partial<Scenario>,
  { isFreshInstall }: { isFreshInstall: boolean },
) {
  await device.launchApp({
    newInstance: true,
    delete: isFreshInstall,
    url: formatScenarioUrl(scenario),
    // Detox would wait for the app to go idle, which it never does while listening or playing.
    launchArgs: { detoxEnableSynchronization: 0 },
  });
  await waitForControl('live-toggle');
}

async function pressControls(...testIds: string[]): Promise<void> {
  for (const testId of testIds) await (await waitForControl(testId)).tap();
}

async function tapAtTimes(testId: string, timesMs: number[]): Promise<void> {
  const target = await waitForControl(testId);
  const startMs = performance.now();
  for (const timeMs of timesMs) {
    await sleep(Math.max(0, startMs + timeMs - performance.now()));
    await target.tap();
  }
}

async function readProbe(): Promise<ProbeReport> {
  return JSON.parse(await getText('probe'));
}

async function getCenterX(testId: string): Promise<number> {
  const { x, width } = (await findElement(testId)).attributes.frame;
  return x + width / 2;
}

async function recordMetronome(durationSeconds: number): Promise<MetronomeRecording> {
  const toggle = await waitForControl('metronome-toggle');
  const centerX = await getCenterX('metronome-toggle');
  const startMs = performance.now();
  const getSeconds = () => (performance.now() - startMs) / 1000;
  const swing: MetronomeRecording['swing'] = [];

  async function sampleSwing() {
    const deflection = (await getCenterX('pendulum')) - centerX;
    swing.push({ seconds: getSeconds(), deflection });
  }

  await sampleSwing();
  await toggle.tap();
  while (getSeconds() < durationSeconds) await sampleSwing();
  return { swing, clickSeconds: (await readProbe()).clickSeconds };
}

export const detoxDriver: Driver = {
  // Each tap is a round trip to the device, with no timestamp of ours.
  tapToleranceBpm: 5,

  installApp: (scenario = {}) => launchApp(scenario, { isFreshInstall: true }),
  async restartApp(scenario = {}) {
    await sleep(SETTLE_DELAY_MS);
    await launchApp(scenario, { isFreshInstall: false });
  },

  pressControls,
  tapAtTimes,
  holdControl: async (testId, durationMs) => (await waitForControl(testId)).longPress(durationMs),
  swipeLeft: async (testId) => (await waitForControl(testId)).swipe('left'),
  replaceText: async (testId, text) => (await waitForControl(testId)).replaceText(text),

  isVisible,
  isTextVisible,
  isEnabled,
  getText,
  async takeScreenshot(testId) {
    const { target } = await findElement(testId);
    return readFile(await target.takeScreenshot(testId));
  },

  async recordLive(durationSeconds) {
    await pressControls('live-toggle');
    await sleep(1000 * durationSeconds + SETTLE_DELAY_MS);
    return (await readProbe()).liveUpdates;
  },
  recordMetronome,
};
