import type { AdService } from './adService';
import type { AudioInput } from './audioInput';
import type { Device } from './device';

/** Everything that an entry point hands to the app. */
export interface Services {
  adService: AdService;
  audioInput: AudioInput;
  device: Device;
}
