import { err, ok } from 'neverthrow';
import { FakeAudioManager, type PhonePlatform } from '../../test/phone/fakeAudioManager';
import { FakeAudioRecorder } from '../../test/phone/fakeAudioRecorder';
import { createAudioSession } from './audioSession';
import { createPhoneAudioInput } from './phoneAudioInput';

const NATIVE_CALLS_MS = 200;

async function finishNativeCalls<Value>(promise: PromiseLike<Value>): Promise<Value> {
  await jest.advanceTimersByTimeAsync(NATIVE_CALLS_MS);
  return promise;
}

async function advanceUntil(isMet: () => boolean) {
  const deadlineMs = performance.now() + 10_000;
  while (!isMet() && performance.now() < deadlineMs) await jest.advanceTimersByTimeAsync(2);
  expect(isMet()).toBe(true);
}

function createPhone(platform: PhonePlatform) {
  const audioManager = new FakeAudioManager(platform);
  const recorder = new FakeAudioRecorder(audioManager);
  const audioSession = createAudioSession(audioManager, platform);
  const audioInput = createPhoneAudioInput({ audioManager, audioSession, recorder });
  const listener = {
    onFrame: jest.fn(),
    onDiscontinuity: jest.fn(),
    onInterruption: jest.fn(),
    onError: jest.fn(),
  };
  const startCapture = () => finishNativeCalls(audioInput.startCapture(listener));
  return { audioManager, recorder, audioInput, listener, startCapture };
}

async function createCapturingPhone(platform: PhonePlatform) {
  const phone = createPhone(platform);
  const capture = (await phone.startCapture())._unsafeUnwrap();
  return { ...phone, stopCapture: () => finishNativeCalls(capture.stop()) };
}

/** Seconds of audio delivered per second, over the next 10 s. */
async function measureDeliveryRate(onFrame: jest.Mock): Promise<number> {
  onFrame.mockClear();
  await jest.advanceTimersByTimeAsync(10_000);
  return (
    onFrame.mock.calls.reduce((total, [samples, rate]) => total + samples.length / rate, 0) / 10
  );
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  describe('permission', () => {
    it('is not requested again once granted', async () => {
      const { audioInput, audioManager } = createPhone(platform);
      expect(await audioInput.requestPermission()).toEqual(ok());
      expect(audioManager.permissionRequestCount).toBe(0);
    });

    it.each([
      ['Undetermined', 'Granted', ok()],
      ['Undetermined', 'Denied', err('permissionDenied')],
      ['Undetermined', 'Undetermined', err('permissionDenied')],
      ['Denied', 'Granted', ok()],
    ] as const)(
      'follows the request when the check is %s and the request %s',
      async (permission, dialogAnswer, expected) => {
        const { audioInput, audioManager } = createPhone(platform);
        Object.assign(audioManager, { permission, dialogAnswer });
        expect(await audioInput.requestPermission()).toEqual(expected);
      },
    );
  });

  describe('a capture', () => {
    it('delivers only whole frames of 1024 samples at 44.1 kHz', async () => {
      const { listener, stopCapture } = await createCapturingPhone(platform);
      await stopCapture();
      const formats = listener.onFrame.mock.calls.map(
        ([samples, rate]) => `${samples.length} at ${rate}`,
      );
      expect(new Set(formats)).toEqual(new Set(['1024 at 44100']));
    });

    it('runs for a minute without a restart', async () => {
      const { recorder } = await createCapturingPhone(platform);
      await jest.advanceTimersByTimeAsync(60_000);
      expect(recorder.startCount).toBe(1);
    });

    it("leaves the phone's own music playing", async () => {
      const { audioManager } = await createCapturingPhone(platform);
      expect(audioManager).toMatchObject({ isOtherMusicPlaying: true, audioFocus: null });
    });

    it('reports an error of the recorder', async () => {
      const { recorder, listener } = await createCapturingPhone(platform);
      recorder.failStream('ErrorInternal');
      expect(listener.onError.mock.calls).toEqual([['captureFailed']]);
    });

    it('can start again after an error of the recorder', async () => {
      const { recorder, listener, startCapture, stopCapture } =
        await createCapturingPhone(platform);
      recorder.failStream('ErrorInternal');
      await stopCapture();
      await startCapture();
      expect(await measureDeliveryRate(listener.onFrame)).toBeCloseTo(1);
    });

    it('leaves no input, subscription, timer or session after stop', async () => {
      const { audioManager, recorder, stopCapture } = await createCapturingPhone(platform);
      await stopCapture();
      expect(recorder).toMatchObject({ isOpen: false, hasSubscriptions: false });
      expect(audioManager.sessionOptions.iosCategory).toBe('playback');
      expect(jest.getTimerCount()).toBe(0);
    });
  });

  describe('a failed start', () => {
    it.each([
      ['noMicrophone', { hasMicrophone: false }],
      ['microphoneBusy', { isInCall: true }],
    ])('reports %s', async (expectedError, phoneState) => {
      const { audioManager, startCapture } = createPhone(platform);
      Object.assign(audioManager, phoneState);
      expect(await startCapture()).toEqual(err(expectedError));
    });

    it('reports captureFailed for any other cause', async () => {
      const { recorder, startCapture } = createPhone(platform);
      recorder.isOpen = true;
      expect(await startCapture()).toEqual(err('captureFailed'));
    });

    it('leaves no subscription or session', async () => {
      const { audioManager, recorder, startCapture } = createPhone(platform);
      audioManager.hasMicrophone = false;
      await startCapture();
      expect(recorder.hasSubscriptions).toBe(false);
      expect(audioManager.sessionOptions.iosCategory).toBe('playback');
    });
  });

  describe('a route change', () => {
    it.each([16_000, 44_100, 96_000])(
      'to %i Hz runs at the true speed within 6 s',
      async (sampleRate) => {
        const { recorder, listener } = await createCapturingPhone(platform);
        recorder.changeRoute({ sampleRate });
        await jest.advanceTimersByTimeAsync(6000);
        expect(await measureDeliveryRate(listener.onFrame)).toBeCloseTo(1);
      },
    );

    it('that stalls the input is recovered within 3 s', async () => {
      const { recorder, listener } = await createCapturingPhone(platform);
      recorder.changeRoute({ doesStreamStart: false });
      await jest.advanceTimersByTimeAsync(3000);
      expect(await measureDeliveryRate(listener.onFrame)).toBeCloseTo(1);
    });

    it('fails the capture when restarts do not help', async () => {
      const { recorder, listener } = await createCapturingPhone(platform);
      recorder.isHardwareWorking = false;
      recorder.changeRoute({ doesStreamStart: false });
      await jest.advanceTimersByTimeAsync(10_000);
      expect(listener.onError.mock.calls).toEqual([['captureFailed']]);
    });

    it('is recovered any number of times when they are far apart', async () => {
      const { recorder, listener } = await createCapturingPhone(platform);
      for (let index = 0; index < 4; index++) {
        recorder.changeRoute({ doesStreamStart: false });
        await jest.advanceTimersByTimeAsync(15_000);
      }
      expect(listener.onDiscontinuity).toHaveBeenCalledTimes(4);
      expect(listener.onError).not.toHaveBeenCalled();
    });
  });

  describe('stop during a restart', () => {
    it('does not reopen an input that is closing', async () => {
      const { recorder, stopCapture } = await createCapturingPhone(platform);
      recorder.changeRoute({ doesStreamStart: false });
      await advanceUntil(() => !recorder.hasSubscriptions);
      await stopCapture();
      expect(recorder.startCount).toBe(1);
    });

    it('closes an input that is opening', async () => {
      const { recorder, stopCapture } = await createCapturingPhone(platform);
      recorder.changeRoute({ doesStreamStart: false });
      await advanceUntil(() => recorder.startCount === 2);
      await stopCapture();
      expect(recorder.isOpen).toBe(false);
    });
  });
});

it('discards the audio that Android delivered at the wrong rate', async () => {
  const { recorder, listener } = await createCapturingPhone('android');
  recorder.changeRoute({ sampleRate: 16_000 });
  await jest.advanceTimersByTimeAsync(20_000);
  expect(listener.onDiscontinuity).toHaveBeenCalledTimes(1);
});

it('reports a call on iOS as an interruption', async () => {
  const { audioManager, listener } = await createCapturingPhone('ios');
  audioManager.emitInterruption('began');
  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
});
