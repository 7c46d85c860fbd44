import { createKeepAwakeSetter } from './keepAwake';

/** As expo-keep-awake in a browser: activation takes time, and releasing no lock throws. */
function createWakeLock() {
  const lock = { isHeld: false, isAllowed: true };
  const setKeepAwake = createKeepAwakeSetter({
    async activateKeepAwakeAsync() {
      await new Promise((resolve) => setTimeout(resolve, 10));
      if (!lock.isAllowed) throw new Error('NotAllowedError');
      lock.isHeld = true;
    },
    async deactivateKeepAwake() {
      if (!lock.isHeld) throw new Error('ERR_KEEP_AWAKE_TAG_INVALID');
      lock.isHeld = false;
    },
  });
  return { lock, setKeepAwake };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

it('releases a lock that is still being acquired', async () => {
  const { lock, setKeepAwake } = createWakeLock();
  setKeepAwake(true);
  setKeepAwake(false);
  await jest.runAllTimersAsync();
  expect(lock.isHeld).toBe(false);
});

it('acquires the lock after an earlier refusal', async () => {
  const { lock, setKeepAwake } = createWakeLock();
  lock.isAllowed = false;
  setKeepAwake(true);
  setKeepAwake(false);
  await jest.runAllTimersAsync();
  lock.isAllowed = true;
  setKeepAwake(true);
  await jest.runAllTimersAsync();
  expect(lock.isHeld).toBe(true);
});
