import { FakeAudioManager, type PhonePlatform } from '../../test/phone/fakeAudioManager';
import { createAudioSession, type SessionPurpose } from './audioSession';

function createPhone(platform: PhonePlatform) {
  const manager = new FakeAudioManager(platform);
  const session = createAudioSession(manager, platform);

  async function acquireSession(purpose: SessionPurpose) {
    const onInterruption = jest.fn();
    const release = session.acquire(purpose, onInterruption);
    await jest.runAllTimersAsync();
    async function releaseSession() {
      release();
      await jest.runAllTimersAsync();
    }
    return { onInterruption, releaseSession };
  }

  return { manager, acquireSession };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe.each(['ios', 'android'] as const)('the click on %s', (platform) => {
  it('is told when an interruption begins, and not when it ends', async () => {
    const { manager, acquireSession } = createPhone(platform);
    const { onInterruption } = await acquireSession('playback');
    manager.emitInterruption('began');
    manager.emitInterruption('ended');
    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  it('is still told after the microphone that it replaced is released', async () => {
    const { manager, acquireSession } = createPhone(platform);
    const recording = await acquireSession('recording');
    const playback = await acquireSession('playback');
    await recording.releaseSession();
    manager.emitInterruption('began');
    expect(playback.onInterruption).toHaveBeenCalledTimes(1);
    expect(recording.onInterruption).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  it('mixes with other music before any claim', async () => {
    const { manager } = createPhone('ios');
    await jest.runAllTimersAsync();
    manager.activateSession();
    expect(manager.isOtherMusicPlaying).toBe(true);
  });

  it('records without voice processing', async () => {
    const { manager, acquireSession } = createPhone('ios');
    await acquireSession('recording');
    expect(manager.sessionOptions.iosMode).toBe('measurement');
  });

  it('keeps the input while the click starts and the microphone is still stopping', async () => {
    const { manager, acquireSession } = createPhone('ios');
    await acquireSession('recording');
    await acquireSession('playback');
    expect(manager.hasInput).toBe(true);
  });

  it('returns to the playback category after recording', async () => {
    const { manager, acquireSession } = createPhone('ios');
    const { releaseSession } = await acquireSession('recording');
    await releaseSession();
    expect(manager.sessionOptions).toMatchObject({ iosCategory: 'playback', iosMode: 'default' });
  });

  it.each([
    ['playback', 'OldDeviceUnavailable', 1],
    ['playback', 'NewDeviceAvailable', 0],
    ['playback', 'CategoryChange', 0],
    ['recording', 'OldDeviceUnavailable', 0],
  ] as const)('interrupts %s at %s %i times', async (purpose, reason, expectedCount) => {
    const { manager, acquireSession } = createPhone('ios');
    const { onInterruption } = await acquireSession(purpose);
    manager.emitRouteChange(reason);
    expect(onInterruption).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('on Android', () => {
  it('takes a focus for the click that does not pause other music', async () => {
    const { manager, acquireSession } = createPhone('android');
    await acquireSession('playback');
    expect(manager.audioFocus).toBe('gainTransientMayDuck');
  });

  it('abandons the focus when the microphone replaces the click', async () => {
    const { manager, acquireSession } = createPhone('android');
    const { releaseSession } = await acquireSession('playback');
    await acquireSession('recording');
    await releaseSession();
    expect(manager.audioFocus).toBeNull();
  });
});
