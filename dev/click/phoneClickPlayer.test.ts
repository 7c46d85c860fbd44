import { createFakeAudioLibrary } from '../../test/phone/fakeAudioContext';
import { FakeAudioManager, type PhonePlatform } from '../../test/phone/fakeAudioManager';
import { createAudioSession } from '../phone/audioSession';
import { createPhoneClickPlayer } from './phoneClickPlayer';

const soundAssets = { accent: 1, beat: 2, subdivision: 3 };

const waitForNativeCalls = () => jest.advanceTimersByTimeAsync(100);

async function createPlayer(platform: PhonePlatform) {
  const manager = new FakeAudioManager(platform);
  const { listAudibleSounds, ...library } = createFakeAudioLibrary(manager);
  const audioSession = createAudioSession(manager, platform);
  const player = createPhoneClickPlayer({ ...library, audioSession, soundAssets });
  const onInterruption = jest.fn();
  await waitForNativeCalls();

  async function openOutput() {
    const result = await player.openOutput(onInterruption);
    await waitForNativeCalls();
    return result;
  }

  async function playTwoClicks() {
    const output = (await openOutput())._unsafeUnwrap();
    output.scheduleClick({ sound: 'accent', timeSeconds: 0.5 });
    output.scheduleClick({ sound: 'beat', timeSeconds: 1 });
    return output;
  }

  return { manager, onInterruption, listAudibleSounds, openOutput, playTwoClicks };
}

beforeEach(() => jest.useFakeTimers());

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  test('each click plays its own sound, on time and at its recorded speed', async () => {
    const { playTwoClicks, listAudibleSounds } = await createPlayer(platform);
    await playTwoClicks();
    expect(listAudibleSounds()).toEqual([
      { assetId: soundAssets.accent, startSeconds: 0.5, speed: 1 },
      { assetId: soundAssets.beat, startSeconds: 1, speed: 1 },
    ]);
  });

  test('a cancelled click is not heard', async () => {
    const { playTwoClicks, listAudibleSounds } = await createPlayer(platform);
    (await playTwoClicks()).cancelClicksAfter(0.5);
    expect(listAudibleSounds()).toMatchObject([{ startSeconds: 0.5 }]);
  });

  test('clicks queued before a stop are not heard at the next start', async () => {
    const { playTwoClicks, openOutput, listAudibleSounds } = await createPlayer(platform);
    await (await playTwoClicks()).close();
    expect((await openOutput()).isOk()).toBe(true);
    expect(listAudibleSounds()).toEqual([]);
  });

  test('an interruption is reported', async () => {
    const { openOutput, manager, onInterruption } = await createPlayer(platform);
    await openOutput();
    manager.emitInterruption('began');
    expect(onInterruption).toHaveBeenCalledTimes(1);
  });
});

test("on iOS the first start leaves the phone's own music playing", async () => {
  const { playTwoClicks, manager } = await createPlayer('ios');
  await playTwoClicks();
  expect(manager.isOtherMusicPlaying).toBe(true);
});

test('on iOS a start that fails during a call succeeds after it', async () => {
  const { openOutput, playTwoClicks, manager, listAudibleSounds } = await createPlayer('ios');
  manager.isInCall = true;
  expect((await openOutput())._unsafeUnwrapErr()).toBe('playbackFailed');
  manager.isInCall = false;
  await playTwoClicks();
  expect(listAudibleSounds()).toHaveLength(2);
});

test('on Android audio focus is held only while the output is open', async () => {
  const { playTwoClicks, manager } = await createPlayer('android');
  const output = await playTwoClicks();
  expect(manager.audioFocus).toBe('gainTransientMayDuck');
  await output.close();
  await waitForNativeCalls();
  expect(manager.audioFocus).toBeNull();
});
