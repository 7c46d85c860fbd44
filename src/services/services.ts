import type { AdService } from './adService';
import type { AudioInput } from './audioInput';
import type { Device } from './device';
import type { FileStore } from './fileStore';
import type { FileTransfer } from './fileTransfer';

/** Everything that an entry point hands to the app. */
export interface Services {
  adService: AdService;
  audioInput: AudioInput;
  device: Device;
  fileStore: FileStore;
  fileTransfer: FileTransfer;
  createUuid: () => string;
}
