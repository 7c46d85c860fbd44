import type { AudioInput } from './audioInput';
import type { Device } from './device';

/** Everything that an entry point hands to the app. */
export interface Services {
  audioInput: AudioInput;
  device: Device;
}
