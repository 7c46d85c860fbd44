import { act } from '@testing-library/react-native';

/** Advances Jest's fake timers, then lets React render. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
