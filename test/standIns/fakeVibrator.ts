import type { PulseStrength, Vibrator } from '../../src/services/vibrator';

export class FakeVibrator implements Vibrator {
  isAvailable = true;
  readonly pulses: PulseStrength[] = [];

  playPulse(strength: PulseStrength) {
    this.pulses.push(strength);
  }
}
