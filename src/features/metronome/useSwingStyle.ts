import { useEffect } from 'react';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useAppSelector } from '../../app/hooks';
import { MS_PER_MINUTE } from '../units/tempoUnits';
import { selectHeardBeat } from './metronomeSlice';

/** The swing continues on the UI thread for this many beats if the JavaScript thread stalls. */
const EXTRAPOLATED_BEAT_COUNT = 4;
const RETURN_DURATION_MS = 250;

/**
 * The rotation of the rod: at the centre on each heard click, out to one side and back per beat.
 * Every animation ends on a whole beat, so with reduced motion, where Reanimated skips to the end,
 * the rod stays at the centre.
 */
export function useSwingStyle(swingDegrees: number) {
  const beat = useAppSelector(selectHeardBeat);
  const phaseBeats = useSharedValue(0);

  useEffect(() => {
    if (!beat) {
      phaseBeats.set(withTiming(Math.round(phaseBeats.get()), { duration: RETURN_DURATION_MS }));
      return;
    }
    const beatMs = MS_PER_MINUTE / beat.bpm;
    const elapsedMs = Date.now() - beat.timestampMs;
    phaseBeats.set(beat.index + elapsedMs / beatMs);
    phaseBeats.set(
      withTiming(beat.index + EXTRAPOLATED_BEAT_COUNT, {
        duration: EXTRAPOLATED_BEAT_COUNT * beatMs - elapsedMs,
        easing: Easing.linear,
      }),
    );
  }, [beat, phaseBeats]);

  return useAnimatedStyle(() => {
    const degrees = swingDegrees * Math.sin(Math.PI * phaseBeats.get());
    return { transform: [{ rotate: `${degrees.toFixed(2)}deg` }] };
  });
}
