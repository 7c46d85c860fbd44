import { test as base, chromium, type Browser, type Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { createLaunchOptions } from './chromium';

export const MICROPHONE_SAMPLE_RATE = 44_100;

export function writeMicrophoneWav(path: string, samples: Float32Array): void {
  const wav = new WaveFile();
  wav.fromScratch(1, MICROPHONE_SAMPLE_RATE, '32f', samples);
  wav.toBitDepth('16');
  writeFileSync(path, wav.toBuffer());
}

interface MicrophoneFixtures {
  /** A blank page in a browser whose capture device plays `samples` in a loop. */
  createPageWithAudio: (samples: Float32Array) => Promise<Page>;
}

export const test = base.extend<MicrophoneFixtures>({
  createPageWithAudio: async ({ contextOptions }, provide, testInfo) => {
    const browsers: Browser[] = [];
    await provide(async (samples) => {
      const wavPath = testInfo.outputPath(`microphone-${browsers.length}.wav`);
      writeMicrophoneWav(wavPath, samples);
      // The capture file is a launch argument, so each sound needs its own browser.
      const browser = await chromium.launch(createLaunchOptions(wavPath));
      browsers.push(browser);
      const context = await browser.newContext(contextOptions);
      return context.newPage();
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },
});
