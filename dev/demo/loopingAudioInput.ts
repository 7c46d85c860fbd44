import { okAsync } from 'neverthrow';
import { PREFERRED_FRAME_LENGTH, type AudioInput } from '../../src/services/audioInput';

/** An AudioInput that delivers `samples` in real time, over and over. */
export function createLoopingAudioInput(samples: Float32Array, sampleRate: number): AudioInput {
  const frameMs = (1000 * PREFERRED_FRAME_LENGTH) / sampleRate;
  return {
    requestPermission: () => okAsync(),
    startCapture(listener) {
      let deliveredUntilMs = performance.now();
      let position = 0;
      const interval = setInterval(() => {
        // Timers run late, so each tick delivers every frame that is due.
        while (deliveredUntilMs + frameMs <= performance.now()) {
          const frame = samples.subarray(position, position + PREFERRED_FRAME_LENGTH);
          position = (position + frame.length) % samples.length;
          deliveredUntilMs += (1000 * frame.length) / sampleRate;
          listener.onFrame(frame, sampleRate);
        }
      }, frameMs);
      return okAsync({ stop: async () => clearInterval(interval) });
    },
  };
}
