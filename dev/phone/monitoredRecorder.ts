import type { AudioRecorder } from 'react-native-audio-api';
import {
  PREFERRED_FRAME_LENGTH,
  PREFERRED_SAMPLE_RATE,
  type CaptureListener,
} from '../../src/services/audioInput';
import { createSampleRateMonitor } from './sampleRateMonitor';
import { startStallMonitor, type StallMonitor } from './stallMonitor';

export type Recorder = Pick<
  AudioRecorder,
  'start' | 'stop' | 'onAudioReady' | 'clearOnAudioReady' | 'onError' | 'clearOnError'
>;

const FRAME_OPTIONS = {
  sampleRate: PREFERRED_SAMPLE_RATE,
  bufferLength: PREFERRED_FRAME_LENGTH,
  channelCount: 1,
};

/** An input that needs more restarts than this within the window is reported as failed. */
const MAX_RESTART_COUNT = 2;
const RESTART_WINDOW_MS = 20_000;

/**
 * Restarts `recorder` when its frames cease or arrive at the wrong rate. Both can follow a route
 * change without any error: Android reopens the input but keeps the old resampler, and neither
 * platform checks that the reopened input started.
 */
export function createMonitoredRecorder(recorder: Recorder, listener: CaptureListener) {
  let stallMonitor: StallMonitor | undefined;
  let restartTimesMs: number[] = [];
  let pendingRestart = Promise.resolve();
  let isStopped = false;

  function reportFailure() {
    if (!isStopped) listener.onError('captureFailed');
  }

  async function startRecorder() {
    const hasRateMismatch = createSampleRateMonitor();
    recorder.onError(reportFailure);
    recorder.onAudioReady(FRAME_OPTIONS, ({ buffer }) => {
      stallMonitor?.recordFrame();
      listener.onFrame(buffer.getChannelData(0), buffer.sampleRate);
      if (hasRateMismatch(buffer.duration * 1000, performance.now())) requestRestart();
    });
    const result = await recorder.start();
    if (result.status === 'error') throw new Error(result.message);
    stallMonitor = startStallMonitor(requestRestart);
  }

  async function stopRecorder() {
    stallMonitor?.stop();
    // Cleared first, so that the short frame which stopping flushes is not delivered.
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    // Without file output, the only error result is that the recorder was already idle.
    await recorder.stop();
  }

  async function restartRecorder() {
    await stopRecorder();
    if (isStopped) return;
    const nowMs = performance.now();
    restartTimesMs = [...restartTimesMs, nowMs].filter((ms) => nowMs - ms < RESTART_WINDOW_MS);
    if (restartTimesMs.length > MAX_RESTART_COUNT) return reportFailure();
    listener.onDiscontinuity();
    await startRecorder();
  }

  function requestRestart() {
    pendingRestart = restartRecorder().catch(reportFailure);
  }

  return {
    /** Rejects with the library's message. `stop` is required even then. */
    start: startRecorder,
    async stop() {
      isStopped = true;
      // The library runs start and stop on a thread pool, so overlapping calls can swap order.
      await pendingRestart;
      await stopRecorder();
    },
  };
}
