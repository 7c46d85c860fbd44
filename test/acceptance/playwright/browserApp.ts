import { chromium, expect, type BrowserContext, type Page } from '@playwright/test';
import { join } from 'node:path';
import { createLaunchOptions } from '../../browser/chromium';
import { waitForServiceWorker, type Deployment } from '../../browser/deployment';
import { MICROPHONE_SAMPLE_RATE, writeMicrophoneWav } from '../../browser/microphone';
import { generateMicrophoneLoop } from '../../browser/toolUse';
import { installOutputProbe } from '../../metronome/outputProbe';
import { generateSilence } from '../../sound/signal';
import type { Scenario } from '../driver';

/** The built app in a Chromium process of its own, whose profile outlives a restart. */
export class BrowserApp {
  page!: Page;
  private context?: BrowserContext;

  constructor(
    private readonly deployment: Deployment,
    private readonly outputDirectory: string,
  ) {}

  async launch({ microphone, isOffline }: Scenario): Promise<void> {
    const wavPath = join(this.outputDirectory, 'microphone.wav');
    const silence = generateSilence({ durationSeconds: 1, sampleRate: MICROPHONE_SAMPLE_RATE });
    writeMicrophoneWav(wavPath, microphone === 'clickTrack' ? generateMicrophoneLoop() : silence);
    this.context = await chromium.launchPersistentContext(join(this.outputDirectory, 'profile'), {
      ...createLaunchOptions(wavPath),
      permissions: microphone === 'denied' ? [] : ['microphone'],
      hasTouch: true,
      offline: isOffline,
    });
    [this.page] = this.context.pages();
    if (isOffline) {
      this.deployment.stopServer();
      // Chromium's offline emulation does not reach `navigator.onLine` in a new document.
      await this.page.addInitScript(() =>
        Object.defineProperty(navigator, 'onLine', { value: false }),
      );
    }
    await installOutputProbe(this.page);
    await this.page.goto(this.deployment.url);
    await this.page.getByTestId('live-toggle').waitFor();
  }

  /** Waits until the app is cached and no save, each of which holds a lock, is in progress. */
  async waitForWrites(): Promise<void> {
    await waitForServiceWorker(this.page);
    await expect
      .poll(() => this.page.evaluate(() => navigator.locks.query()))
      .toEqual({ held: [], pending: [] });
  }

  async close(): Promise<void> {
    await this.context?.close();
  }
}
