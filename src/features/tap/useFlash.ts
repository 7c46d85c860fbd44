import { useCallback } from 'react';
import {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

/** Shorter than a beat at MAX_BPM, so that each tap is distinct. */
const FADE_DURATION_MS = 240;
const PRESSED_SCALE_REDUCTION = 0.035;

/** Tap feedback that runs without a React render. Reduced motion keeps the fade and omits the scaling. */
export function useFlash() {
  const intensity = useSharedValue(0);
  const scaleReduction = useReducedMotion() ? 0 : PRESSED_SCALE_REDUCTION;

  const startFlash = useCallback(() => {
    intensity.set(
      withSequence(
        ReduceMotion.Never,
        withTiming(1, { duration: 0 }),
        withTiming(0, { duration: FADE_DURATION_MS }),
      ),
    );
  }, [intensity]);

  const flashStyle = useAnimatedStyle(() => ({ opacity: intensity.get() }));
  const faceStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - scaleReduction * intensity.get() }],
  }));
  return { startFlash, flashStyle, faceStyle };
}
