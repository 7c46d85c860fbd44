import type { AdService } from './adService';
import type { AudioInput } from './audioInput';
import type { ClickPlayer } from './clickPlayer';
import type { Device } from './device';
import type { FileStore } from './fileStore';
import type { FileTransfer } from './fileTransfer';
import type { Vibrator } from './vibrator';

/** Everything that an entry point hands to the app. */
export interface Services {
  adService: AdService;
  audioInput: AudioInput;
  clickPlayer: ClickPlayer;
  vibrator: Vibrator;
  device: Device;
  fileStore: FileStore;
  fileTransfer: FileTransfer;
  createUuid: () => string;
}
