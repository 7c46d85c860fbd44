import { err, ok, okAsync, ResultAsync, type Result } from 'neverthrow';
import {
  PREFERRED_FRAME_LENGTH,
  type AudioInput,
  type AudioInputError,
  type CaptureListener,
} from '../../src/services/audioInput';
import { generateClickTrack } from '../sound/clickTrack';
import { generateSilence, splitIntoFrames } from '../sound/signal';

const GENERATED_SAMPLE_RATE = 11_025;

/** An AudioInput that the test drives: it answers the prompt, feeds samples and interrupts. */
export class FakeAudioInput implements AudioInput {
  /** `prompt` leaves each request pending until `answerPrompt`. */
  permission: 'granted' | 'denied' | 'prompt' = 'granted';
  startError: AudioInputError | null = null;
  /** One listener per open microphone. */
  readonly listeners = new Set<CaptureListener>();
  private readonly pendingPrompts: ((result: Result<void, AudioInputError>) => void)[] = [];

  requestPermission() {
    const result = new ResultAsync(new Promise((resolve) => this.pendingPrompts.push(resolve)));
    if (this.permission !== 'prompt') this.answerPrompt(this.permission);
    return result;
  }

  startCapture(listener: CaptureListener) {
    return okAsync().andThen(() => {
      if (this.startError) return err(this.startError);
      this.listeners.add(listener);
      return ok({ stop: async () => void this.listeners.delete(listener) });
    });
  }

  answerPrompt(answer: 'granted' | 'denied') {
    const result = answer === 'granted' ? ok() : err('permissionDenied' as const);
    for (const resolve of this.pendingPrompts.splice(0)) resolve(result);
  }

  feedSamples(samples: Float32Array, sampleRate: number) {
    for (const frame of splitIntoFrames(samples, PREFERRED_FRAME_LENGTH)) {
      for (const listener of this.listeners) listener.onFrame(frame, sampleRate);
    }
  }

  feedClicks(bpm: number, durationSeconds: number) {
    const sampleRate = GENERATED_SAMPLE_RATE;
    this.feedSamples(generateClickTrack({ bpm, durationSeconds, sampleRate }), sampleRate);
  }

  feedSilence(durationSeconds: number) {
    const sampleRate = GENERATED_SAMPLE_RATE;
    this.feedSamples(generateSilence({ durationSeconds, sampleRate }), sampleRate);
  }

  emitInterruption() {
    for (const listener of this.listeners) listener.onInterruption();
  }

  emitError(error: AudioInputError) {
    for (const listener of this.listeners) listener.onError(error);
  }
}
