import { expect, type Page } from '@playwright/test';
import { generateClickTrack } from '../sound/clickTrack';
import { generateTaps } from '../tapRuns';
import { pressControls, tapWithFinger } from './input';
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

/** Opens the Tap tab and taps four times. */
export async function enterTempo(page: Page, bpm: number): Promise<void> {
  await page.getByTestId('tab-tap').click();
  await tapWithFinger(page.getByTestId('tap-pad'), generateTaps(bpm, 4));
  await expect(page.getByTestId('tap-save')).toBeEnabled();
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
  await pressControls(page, 'tab-metronome', 'metronome-toggle');
  await page.waitForFunction(() => window.hasRenderedClick);
}
