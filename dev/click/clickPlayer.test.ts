import { createClickPlayer } from './clickPlayer';

// The samples are tested in Chromium; these tests cover the calls that the phone depends on.
function createPlayer() {
  const source = { buffer: null, connect: jest.fn(), start: jest.fn(), stop: jest.fn() };
  const context = {
    currentTime: 0,
    destination: {},
    createBufferSource: () => source,
    createGain: jest.fn(() => ({ gain: { value: 1 }, connect: jest.fn() })),
    resume: jest.fn(async () => undefined),
    suspend: jest.fn(async () => undefined),
    close: jest.fn(async () => undefined),
  };
  const releaseSession = jest.fn();
  const platform = {
    createContext: jest.fn(() => context),
    loadSound: jest.fn(async (sound: string) => sound),
    acquireSession: jest.fn(() => releaseSession),
  };
  const player = createClickPlayer(platform);
  const openOutput = () => player.openOutput(jest.fn());
  return { ...platform, source, context, releaseSession, openOutput };
}

beforeEach(() => jest.useFakeTimers());

test('preloads the sounds without creating a context', () => {
  const { loadSound, createContext } = createPlayer();
  expect(loadSound).toHaveBeenCalledTimes(3);
  expect(createContext).not.toHaveBeenCalled();
});

test('sets up the session before it starts the context', async () => {
  const { openOutput, acquireSession, context } = createPlayer();
  await openOutput();
  const [acquireOrder] = acquireSession.mock.invocationCallOrder;
  expect(acquireOrder).toBeLessThan(context.resume.mock.invocationCallOrder[0]);
});

test('reports no latency for a context without outputLatency', async () => {
  const output = (await createPlayer().openOutput())._unsafeUnwrap();
  expect(output.getLatencySeconds()).toBe(0);
});

test('close stops a click that is sounding, so that its tail cannot play at the next start', async () => {
  const { openOutput, context, source } = createPlayer();
  const output = (await openOutput())._unsafeUnwrap();
  output.scheduleClick({ sound: 'beat', timeSeconds: 1 });
  context.currentTime = 1.01;
  output.scheduleClick({ sound: 'beat', timeSeconds: 2 });
  await output.close();
  expect(source.stop).toHaveBeenCalledTimes(2);
});

test('close releases the session even if the context cannot be suspended', async () => {
  const { openOutput, context, releaseSession } = createPlayer();
  context.suspend.mockRejectedValue(new Error('Failed to suspend audio context.'));
  await (await openOutput())._unsafeUnwrap().close();
  expect(releaseSession).toHaveBeenCalledTimes(1);
});

test('a rejected resume is an error and releases the session', async () => {
  const { openOutput, context, releaseSession } = createPlayer();
  context.resume.mockRejectedValue(new Error('Failed to resume audio context.'));
  expect((await openOutput())._unsafeUnwrapErr()).toBe('playbackFailed');
  expect(releaseSession).toHaveBeenCalledTimes(1);
});

test('a resume that never settles times out', async () => {
  const { openOutput, context } = createPlayer();
  context.resume.mockReturnValue(new Promise(() => undefined));
  const result = openOutput();
  await jest.advanceTimersByTimeAsync(5000);
  expect((await result)._unsafeUnwrapErr()).toBe('playbackFailed');
});

test('a context that cannot be created is an error', async () => {
  const { openOutput, createContext } = createPlayer();
  createContext.mockImplementation(() => {
    throw new Error('No audio output.');
  });
  expect((await openOutput())._unsafeUnwrapErr()).toBe('playbackFailed');
});

test('reuses the context at the next start', async () => {
  const { openOutput, createContext } = createPlayer();
  await (await openOutput())._unsafeUnwrap().close();
  await openOutput();
  expect(createContext).toHaveBeenCalledTimes(1);
});

test('replaces a context that failed to resume', async () => {
  const { openOutput, context, createContext } = createPlayer();
  context.resume.mockRejectedValueOnce(new Error('Failed to resume audio context.'));
  await openOutput();
  await openOutput();
  expect(context.close).toHaveBeenCalledTimes(1);
  expect(createContext).toHaveBeenCalledTimes(2);
});
