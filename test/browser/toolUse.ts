import { expect, type Page } from '@playwright/test';
import { generateClickTrack } from '../sound/clickTrack';
import { MICROPHONE_SAMPLE_RATE } from './microphone';

/** 32 whole beats, so that it loops on the beat. */
export function generateMicrophoneLoop(): Float32Array {
  return generateClickTrack({ bpm: 128, durationSeconds: 15, sampleRate: MICROPHONE_SAMPLE_RATE });
}

/** Starts Live and waits for it to read `generateMicrophoneLoop`. */
export async function listenUntilReading(page: Page): Promise<void> {
  await page.getByTestId('live-toggle').click();
  await expect(page.getByTestId('live-readout')).toHaveAccessibleName(/^12[78]\b/, {
    timeout: 30_000,
  });
}

/** Presses Play and waits until the audio graph has rendered a click to its end. */
export async function playUntilClick(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (...startArguments) {
      this.addEventListener('ended', () => (window.hasRenderedClick = true));
      start.apply(this, startArguments);
    };
  });
  await page.getByTestId('tab-metronome').click();
  await page.getByTestId('metronome-toggle').click();
  await page.waitForFunction(() => window.hasRenderedClick);
}
