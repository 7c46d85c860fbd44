import { err, ok, ResultAsync, type Result } from 'neverthrow';
import type { AudioManager } from 'react-native-audio-api';
import type {
  AudioInput,
  AudioInputError,
  Capture,
  CaptureListener,
} from '../../src/services/audioInput';
import type { AudioSession } from './audioSession';
import { createMonitoredRecorder, type Recorder } from './monitoredRecorder';

type InputManager = Pick<
  typeof AudioManager,
  | 'checkRecordingPermissions'
  | 'requestRecordingPermissions'
  | 'setAudioSessionActivity'
  | 'getDevicesInfo'
>;

interface PhoneAudioDependencies {
  audioManager: InputManager;
  audioSession: AudioSession;
  recorder: Recorder;
}

const BUSY_MESSAGE_PREFIXES = [
  // iOS refuses to activate the session during a call, or while Siri listens.
  '[InsufficientPriority]',
  '[SiriIsRecording]',
  // Android 9 and older open a second input but refuse to start it. Later ones deliver silence.
  'Failed to start stream',
];

async function requestRecordingPermission(audioManager: InputManager): Promise<boolean> {
  // Android's request can pause the activity even when permission is already granted.
  if ((await audioManager.checkRecordingPermissions()) === 'Granted') return true;
  // Its check says Denied when asking again is still possible, so only the request is final.
  return (await audioManager.requestRecordingPermissions()) === 'Granted';
}

async function classifyStartFailure(
  audioManager: InputManager,
  exception: unknown,
): Promise<AudioInputError> {
  const message = exception instanceof Error ? exception.message : '';
  if (BUSY_MESSAGE_PREFIXES.some((prefix) => message.startsWith(prefix))) return 'microphoneBusy';
  // No message of the library tells a missing microphone from any other failure.
  return audioManager.getDevicesInfo().then(
    ({ availableInputs }) => (availableInputs.length === 0 ? 'noMicrophone' : 'captureFailed'),
    () => 'captureFailed',
  );
}

async function openMicrophone(
  { audioManager, audioSession, recorder }: PhoneAudioDependencies,
  listener: CaptureListener,
): Promise<Result<Capture, AudioInputError>> {
  const releaseSession = audioSession.acquire('recording', listener.onInterruption);
  const monitoredRecorder = createMonitoredRecorder(recorder, listener);

  async function stop() {
    await monitoredRecorder.stop();
    releaseSession();
  }

  try {
    // iOS queues this behind the session's options. `recorder.start` runs on another thread, and
    // could activate the session in the playback category, which has no input.
    await audioManager.setAudioSessionActivity(true);
    await monitoredRecorder.start();
    return ok({ stop });
  } catch (exception) {
    // iOS lists inputs only in a recording category, so this precedes the release.
    const error = await classifyStartFailure(audioManager, exception);
    await stop();
    return err(error);
  }
}

export function createPhoneAudioInput(dependencies: PhoneAudioDependencies): AudioInput {
  return {
    requestPermission: () =>
      ResultAsync.fromPromise(
        requestRecordingPermission(dependencies.audioManager),
        (): AudioInputError => 'captureFailed',
      ).andThen((isGranted) => (isGranted ? ok() : err('permissionDenied' as const))),
    startCapture: (listener) => new ResultAsync(openMicrophone(dependencies, listener)),
  };
}
