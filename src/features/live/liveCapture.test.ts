import { createFakeServices } from '../../../test/standIns/fakeServices';
import { foregroundChanged, listeningRequested } from '../../app/audioEvents';
import { createAppStore, type AppStore } from '../../app/store';
import { selectStatusKey } from './liveSelectors';
import { stopPressed } from './liveSlice';

let services: ReturnType<typeof createFakeServices>;
let store: AppStore;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  store = createAppStore(services);
});

async function dispatchAndSettle(...actions: { type: string }[]) {
  for (const action of actions) store.dispatch(action);
  await jest.advanceTimersByTimeAsync(0);
}

async function startWithPrompt() {
  services.audioInput.permission = 'prompt';
  await dispatchAndSettle(listeningRequested());
}

async function grantPermission() {
  services.audioInput.answerPrompt('granted');
  await dispatchAndSettle();
}

const setForeground = (isForeground: boolean) =>
  dispatchAndSettle(foregroundChanged({ isForeground }));
const countOpenMicrophones = () => services.audioInput.listeners.size;
const getStatusKey = () => selectStatusKey(store.getState());

test('Stop releases the microphone', async () => {
  await dispatchAndSettle(listeningRequested());
  expect(countOpenMicrophones()).toBe(1);
  await dispatchAndSettle(stopPressed());
  expect(countOpenMicrophones()).toBe(0);
});

test('Stop and Start in one tick leave one microphone open', async () => {
  await dispatchAndSettle(listeningRequested());
  await dispatchAndSettle(stopPressed(), listeningRequested(), stopPressed(), listeningRequested());
  expect(countOpenMicrophones()).toBe(1);
  expect(getStatusKey()).toBe('buffering');
});

test('a grant that arrives after Stop opens nothing', async () => {
  await startWithPrompt();
  await dispatchAndSettle(stopPressed());
  await grantPermission();
  expect(countOpenMicrophones()).toBe(0);
  expect(getStatusKey()).toBe('stopped');
});

test('listens after Start, background, active, granted', async () => {
  await startWithPrompt();
  await setForeground(false);
  await setForeground(true);
  await grantPermission();
  expect(getStatusKey()).toBe('buffering');
});

test('listens when the grant arrives just before the return to the foreground', async () => {
  await startWithPrompt();
  await setForeground(false);
  await grantPermission();
  expect(countOpenMicrophones()).toBe(0);
  await setForeground(true);
  expect(countOpenMicrophones()).toBe(1);
});

test('does not listen when the app stays in the background after the grant', async () => {
  await startWithPrompt();
  await setForeground(false);
  await grantPermission();
  await jest.advanceTimersByTimeAsync(5000);
  await setForeground(true);
  expect(countOpenMicrophones()).toBe(0);
  expect(getStatusKey()).toBe('background');
});

test('does not resume after the background', async () => {
  await dispatchAndSettle(listeningRequested());
  await setForeground(false);
  await setForeground(true);
  expect(countOpenMicrophones()).toBe(0);
  expect(getStatusKey()).toBe('background');
});

test('a recorder error releases the microphone', async () => {
  await dispatchAndSettle(listeningRequested());
  services.audioInput.emitError('captureFailed');
  await dispatchAndSettle();
  expect(countOpenMicrophones()).toBe(0);
  expect(getStatusKey()).toBe('error');
});

test('an unsupported sample rate is an error', async () => {
  await dispatchAndSettle(listeningRequested());
  services.audioInput.feedSamples(new Float32Array(1024), 0);
  expect(store.getState().live.error).toBe('captureFailed');
});

test('a discontinuity discards the evidence but not the elapsed time', async () => {
  await dispatchAndSettle(listeningRequested());
  services.audioInput.feedClicks(110, 10);
  for (const listener of services.audioInput.listeners) listener.onDiscontinuity();
  services.audioInput.feedClicks(120, 5);
  const { reading, elapsedSeconds } = store.getState().live;
  expect(reading?.bpm).toBeCloseTo(120, 0);
  expect(elapsedSeconds).toBeGreaterThan(14);
});

test('keeps the screen awake only while listening', async () => {
  await dispatchAndSettle(listeningRequested());
  expect(services.device.isKeptAwake).toBe(true);
  await dispatchAndSettle(stopPressed());
  expect(services.device.isKeptAwake).toBe(false);
});

test('announces a steady tempo once', async () => {
  await dispatchAndSettle(listeningRequested());
  services.audioInput.feedClicks(128, 15);
  expect(services.device.announcements).toEqual([
    expect.stringMatching(/^12[78]\.\d beats per minute$/),
  ]);
});
