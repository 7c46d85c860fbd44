export type PulseStrength = 'normal' | 'strong';

export interface Vibrator {
  /** False on a device with no vibration motor. */
  readonly isAvailable: boolean;
  playPulse(strength: PulseStrength): void;
}
