import { errAsync, okAsync, ResultAsync } from 'neverthrow';
import {
  PREFERRED_FRAME_LENGTH,
  PREFERRED_SAMPLE_RATE,
  type AudioInput,
  type AudioInputError,
  type Capture,
  type CaptureListener,
} from '../../src/services/audioInput';

const WORKLET_URL = 'capture-worklet.js';
const WORKLET_NAME = 'capture';

const AUDIO_CONSTRAINTS: MediaTrackConstraints = {
  sampleRate: PREFERRED_SAMPLE_RATE,
  // Voice processing treats music as noise, and flattens its onsets.
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

const ERROR_BY_EXCEPTION_NAME: Partial<Record<string, AudioInputError>> = {
  NotAllowedError: 'permissionDenied',
  SecurityError: 'permissionDenied',
  NotFoundError: 'noMicrophone',
  NotReadableError: 'microphoneBusy',
};

function classifyException(exception: unknown): AudioInputError {
  const name = exception instanceof Error ? exception.name : '';
  return ERROR_BY_EXCEPTION_NAME[name] ?? 'captureFailed';
}

async function connectWorklet(
  stream: MediaStream,
  listener: CaptureListener,
  signal: AbortSignal,
): Promise<void> {
  const context = new AudioContext();
  signal.addEventListener('abort', () => void context.close());
  await context.audioWorklet.addModule(WORKLET_URL);

  const worklet = new AudioWorkletNode(context, WORKLET_NAME, {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
    processorOptions: { frameLength: PREFERRED_FRAME_LENGTH },
  });
  worklet.port.addEventListener(
    'message',
    ({ data }: MessageEvent<Float32Array>) => listener.onFrame(data, context.sampleRate),
    { signal },
  );
  worklet.port.start();
  signal.addEventListener('abort', () => worklet.port.close());
  worklet.addEventListener('processorerror', () => listener.onError('captureFailed'), { signal });
  context.createMediaStreamSource(stream).connect(worklet);

  await context.resume();
  context.addEventListener(
    'statechange',
    () => {
      if (context.state !== 'running') listener.onInterruption();
    },
    { signal },
  );
}

async function openMicrophone(listener: CaptureListener): Promise<Capture> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: AUDIO_CONSTRAINTS });
  const [track] = stream.getAudioTracks();
  const abortController = new AbortController();
  const { signal } = abortController;
  signal.addEventListener('abort', () => track.stop());
  track.addEventListener('ended', () => listener.onError('captureFailed'), { signal });
  track.addEventListener('mute', () => listener.onInterruption(), { signal });

  try {
    await connectWorklet(stream, listener, signal);
  } catch (exception) {
    abortController.abort();
    throw exception;
  }
  return { stop: async () => abortController.abort() };
}

export function createBrowserAudioInput(): AudioInput {
  return {
    requestPermission: () => (isSecureContext ? okAsync() : errAsync('insecureOrigin')),
    startCapture: (listener) =>
      ResultAsync.fromPromise(openMicrophone(listener), classifyException),
  };
}
