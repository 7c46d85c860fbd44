import { audioInterrupted } from '../../app/audioEvents';
import { addAudioTaskListener, type AudioTask } from '../../app/audioTask';
import type { AddListener, ListenerApi } from '../../app/storeTypes';
import { selectPreferredRangeId } from '../settings/settingsSlice';
import { selectIsLiveActive } from './liveSelectors';
import { captureFailed, captureStarted, estimateReceived, foregroundTimedOut } from './liveSlice';
import { createRestartableDetector } from './restartableDetector';

/** Android delivers the permission result just before the app returns to the foreground. */
const FOREGROUND_TIMEOUT_MS = 1000;

async function waitForForeground(api: ListenerApi): Promise<boolean> {
  if (api.getState().live.isForeground) return true;
  const deadline = Date.now() + FOREGROUND_TIMEOUT_MS;
  const hasReturned = await api.condition(
    (_action, state) => state.live.isForeground,
    FOREGROUND_TIMEOUT_MS,
  );
  // Timers are suspended in the background, so the timeout alone could let a late return through.
  return hasReturned && Date.now() <= deadline;
}

/** Runs one capture from the permission request until the microphone is released. */
async function runCapture({ api, isCurrent, dispatchIfCurrent }: AudioTask): Promise<void> {
  const { audioInput } = api.extra;
  const permission = await audioInput.requestPermission();
  if (permission.isErr()) return dispatchIfCurrent(captureFailed(permission.error));
  if (!(await waitForForeground(api))) dispatchIfCurrent(foregroundTimedOut());
  if (!isCurrent()) return;

  const detector = createRestartableDetector((estimate) =>
    dispatchIfCurrent(
      estimateReceived({ estimate, rangeId: selectPreferredRangeId(api.getState()) }),
    ),
  );
  const capture = await audioInput.startCapture({
    onFrame(samples, sampleRate) {
      const result = detector.processFrame(samples, sampleRate);
      if (result.isErr()) dispatchIfCurrent(captureFailed('captureFailed'));
    },
    onDiscontinuity: detector.restart,
    onInterruption: () => dispatchIfCurrent(audioInterrupted()),
    onError: (error) => dispatchIfCurrent(captureFailed(error)),
  });
  if (capture.isErr()) return dispatchIfCurrent(captureFailed(capture.error));

  dispatchIfCurrent(captureStarted());
  if (isCurrent()) await api.condition(() => !isCurrent());
  await capture.value.stop();
}

/** Keeps the microphone open exactly while the live slice is active. */
export function addLiveCaptureListener(addListener: AddListener): void {
  addAudioTaskListener(
    addListener,
    (state) => (selectIsLiveActive(state) ? state.live.captureId : null),
    runCapture,
  );
}
