import type { ResultAsync } from 'neverthrow';

export const PREFERRED_SAMPLE_RATE = 44_100;
export const PREFERRED_FRAME_LENGTH = 1024;

export type AudioInputError =
  'permissionDenied' | 'noMicrophone' | 'microphoneBusy' | 'insecureOrigin' | 'captureFailed';

export interface CaptureListener {
  /** Mono PCM at its true rate. `samples` is valid only during the call. */
  onFrame(samples: Float32Array, sampleRate: number): void;
  /** Earlier frames are unreliable: the input was reopened to correct its sample rate. */
  onDiscontinuity(): void;
  /** The system took the audio away, for example for a phone call. */
  onInterruption(): void;
  onError(error: AudioInputError): void;
}

export interface Capture {
  /** Releases the microphone. Required after an interruption or error too. Never rejects. */
  stop(): Promise<void>;
}

export interface AudioInput {
  /** Where opening the microphone is what prompts, this succeeds and `startCapture` reports a denial. */
  requestPermission(): ResultAsync<void, AudioInputError>;
  /** The app runs one capture at a time. A failed start leaves nothing open. */
  startCapture(listener: CaptureListener): ResultAsync<Capture, AudioInputError>;
}
