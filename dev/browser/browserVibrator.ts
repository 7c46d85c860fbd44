import type { Vibrator } from '../../src/services/vibrator';

const PULSE_DURATIONS_MS = { normal: 25, strong: 55 };

// Desktop Chromium has the method but no motor.
const isAvailable = 'vibrate' in navigator && matchMedia('(pointer: coarse)').matches;

export const browserVibrator: Vibrator = {
  isAvailable,
  playPulse(strength) {
    if (isAvailable) navigator.vibrate(PULSE_DURATIONS_MS[strength]);
  },
};
