import fc from 'fast-check';
import { createFakeServices } from '../../test/standIns/fakeServices';
import { selectIsLiveActive } from '../features/live/liveSelectors';
import { stopPressed as liveStopPressed } from '../features/live/liveSlice';
import { selectIsClickPlaying, stopPressed } from '../features/metronome/metronomeSlice';
import { clickRequested, foregroundChanged, listeningRequested } from './audioEvents';
import { createAppStore } from './store';

function createApp() {
  const services = createFakeServices();
  return { ...services, store: createAppStore(services) };
}

type App = ReturnType<typeof createApp>;

/** A control cannot be pressed while the app is in the background. */
function pressControl({ store }: App, action: { type: string }) {
  if (store.getState().live.isForeground) store.dispatch(action);
}

const EVENTS = {
  startLive: (app: App) => pressControl(app, listeningRequested()),
  stopLive: (app: App) => pressControl(app, liveStopPressed()),
  startClick: (app: App) => pressControl(app, clickRequested()),
  stopClick: (app: App) => pressControl(app, stopPressed()),
  grantPermission: (app: App) => app.audioInput.answerPrompt('granted'),
  denyPermission: (app: App) => app.audioInput.answerPrompt('denied'),
  leaveApp: (app: App) => app.store.dispatch(foregroundChanged({ isForeground: false })),
  returnToApp: (app: App) => app.store.dispatch(foregroundChanged({ isForeground: true })),
  interruptAudio(app: App) {
    app.audioInput.emitInterruption();
    app.clickPlayer.emitInterruption();
  },
};

type EventName = keyof typeof EVENTS;

// Starts and grants are favoured, so that most sequences open both the microphone and the output.
const anyEventName = fc.oneof(
  fc.constantFrom(...(Object.keys(EVENTS) as EventName[])),
  fc.constantFrom<EventName>('startLive', 'startClick', 'grantPermission', 'returnToApp'),
);

/** `microtaskCount` decides how far pending replies get before the next event. */
const anySequence = fc.array(fc.record({ name: anyEventName, microtaskCount: fc.nat(30) }), {
  minLength: 10,
  maxLength: 40,
  size: 'max',
});

type Invariant = (app: App) => boolean;

/** Asserts that each given invariant holds, at its moment, in every sequence. */
async function assertInvariant({
  afterMicrotask = () => true,
  afterSettling = () => true,
}: Partial<Record<'afterMicrotask' | 'afterSettling', Invariant>>) {
  let microphoneRunCount = 0;
  const property = fc.asyncProperty(anySequence, async (sequence) => {
    jest.useFakeTimers();
    const app = createApp();
    app.audioInput.permission = 'prompt';
    const startCapture = jest.spyOn(app.audioInput, 'startCapture');
    for (const { name, microtaskCount } of sequence) {
      EVENTS[name](app);
      for (let count = 0; count < microtaskCount; count++) {
        await Promise.resolve();
        if (!afterMicrotask(app)) return false;
      }
    }
    await jest.advanceTimersByTimeAsync(1500);
    if (startCapture.mock.calls.length > 0) microphoneRunCount += 1;
    return afterSettling(app);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
  expect(microphoneRunCount).toBeGreaterThan(40);
}

const countMicrophones = (app: App) => app.audioInput.listeners.size;
const countOutputs = (app: App) => app.clickPlayer.interruptionHandlers.size;
const isListening = (app: App) => app.store.getState().live.status === 'buffering';
const isPlaying = (app: App) => selectIsClickPlaying(app.store.getState());

test('Live and the click are never both running', () =>
  assertInvariant({
    afterMicrotask: (app) => !(selectIsLiveActive(app.store.getState()) && isPlaying(app)),
  }));

test('two microphones or two outputs are never open together', () =>
  assertInvariant({
    afterMicrotask: (app) => countMicrophones(app) <= 1 && countOutputs(app) <= 1,
  }));

test('the microphone is left open only while Live listens', () =>
  assertInvariant({
    afterSettling: (app) => countMicrophones(app) === (isListening(app) ? 1 : 0),
  }));

test('the output is left open only while the click plays', () =>
  assertInvariant({ afterSettling: (app) => countOutputs(app) === (isPlaying(app) ? 1 : 0) }));
