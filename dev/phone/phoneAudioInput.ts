import { err, ok, ResultAsync } from 'neverthrow';
import type { AudioManager, AudioRecorder } from 'react-native-audio-api';
import {
  PREFERRED_FRAME_LENGTH,
  PREFERRED_SAMPLE_RATE,
  type AudioInput,
  type AudioInputError,
  type Capture,
  type CaptureListener,
} from '../../src/services/audioInput';
import type { AudioSession } from './audioSession';
import { createSampleRateMonitor } from './sampleRateMonitor';

interface PhoneAudioDependencies {
  audioManager: Pick<typeof AudioManager, 'requestRecordingPermissions'>;
  audioSession: AudioSession;
  recorder: AudioRecorder;
}

const FRAME_OPTIONS = {
  sampleRate: PREFERRED_SAMPLE_RATE,
  bufferLength: PREFERRED_FRAME_LENGTH,
  channelCount: 1,
};

async function openMicrophone(
  { audioSession, recorder }: PhoneAudioDependencies,
  listener: CaptureListener,
): Promise<Capture> {
  const releaseSession = audioSession.acquire('recording', listener.onInterruption);
  let pendingRestart = Promise.resolve();

  async function startRecorder() {
    const hasRateMismatch = createSampleRateMonitor();
    recorder.onError(() => listener.onError('captureFailed'));
    recorder.onAudioReady(FRAME_OPTIONS, ({ buffer }) => {
      listener.onFrame(buffer.getChannelData(0), buffer.sampleRate);
      if (hasRateMismatch(buffer.duration * 1000, performance.now())) {
        pendingRestart = restartRecorder().catch(() => listener.onError('captureFailed'));
      }
    });
    const result = await recorder.start();
    if (result.status === 'error') throw new Error(result.message);
  }

  async function stopRecorder() {
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    await recorder.stop();
  }

  // Android reopens a changed input without preparing its resampler again.
  async function restartRecorder() {
    await stopRecorder();
    listener.onDiscontinuity();
    await startRecorder();
  }

  async function stop() {
    await Promise.allSettled([pendingRestart.then(stopRecorder)]);
    releaseSession();
  }

  try {
    await startRecorder();
  } catch (exception) {
    await stop();
    throw exception;
  }
  return { stop };
}

export function createPhoneAudioInput(dependencies: PhoneAudioDependencies): AudioInput {
  const toCaptureFailure = (): AudioInputError => 'captureFailed';
  return {
    // After "don't ask again" Android's check says Undetermined; only the request is reliable.
    requestPermission: () =>
      ResultAsync.fromPromise(
        dependencies.audioManager.requestRecordingPermissions(),
        toCaptureFailure,
      ).andThen((status) => (status === 'Granted' ? ok() : err('permissionDenied' as const))),
    startCapture: (listener) =>
      ResultAsync.fromPromise(openMicrophone(dependencies, listener), toCaptureFailure),
  };
}
