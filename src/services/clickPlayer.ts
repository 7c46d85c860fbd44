import type { ResultAsync } from 'neverthrow';

export const CLICK_SOUNDS = ['accent', 'beat', 'subdivision'] as const;

export type ClickSound = (typeof CLICK_SOUNDS)[number];

export interface Click {
  sound: ClickSound;
  /** On the audio clock. */
  timeSeconds: number;
}

export interface ClickOutput {
  /** The audio clock: the time of the next sample to be rendered. */
  getCurrentSeconds(): number;
  /** The delay from rendering a sample to hearing it; 0 where the platform does not report it. */
  getLatencySeconds(): number;
  scheduleClick(click: Click): void;
  /** A click at exactly `timeSeconds` stays scheduled. */
  cancelClicksAfter(timeSeconds: number): void;
  /** Linear, from 0 to 1. Applies to scheduled clicks too. */
  setGain(gain: number): void;
  /** Silences every click at once and releases the audio output. Never rejects. */
  close(): Promise<void>;
}

export interface ClickPlayer {
  /** The app opens one output at a time. A failed call leaves nothing open. */
  openOutput(onInterruption: () => void): ResultAsync<ClickOutput, 'playbackFailed'>;
}
