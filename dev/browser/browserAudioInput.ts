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
/** An interrupted context does not run the processor, which then never replies. */
const PROCESSOR_STOP_TIMEOUT_MS = 1000;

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

/** Chromium never frees a node, or its context, whose processor was active when it closed. */
function stopProcessor({ port }: AudioWorkletNode): Promise<void> {
  return new Promise<void>((resolve) => {
    setTimeout(resolve, PROCESSOR_STOP_TIMEOUT_MS);
    port.addEventListener('message', ({ data }) => {
      if (data === 'stopped') resolve();
    });
    port.postMessage('stop');
  }).finally(() => port.close());
}

async function connectWorklet(
  stream: MediaStream,
  listener: CaptureListener,
  signal: AbortSignal,
): Promise<void> {
  const context = new AudioContext();
  let source: MediaStreamAudioSourceNode | null = null;
  let worklet: AudioWorkletNode | null = null;
  signal.addEventListener('abort', async () => {
    // A processor with a connected input stays active.
    source?.disconnect();
    if (worklet) await stopProcessor(worklet);
    await context.close();
  });
  await context.audioWorklet.addModule(WORKLET_URL);

  worklet = new AudioWorkletNode(context, WORKLET_NAME, {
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
  worklet.addEventListener('processorerror', () => listener.onError('captureFailed'), { signal });
  source = context.createMediaStreamSource(stream);
  source.connect(worklet);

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
