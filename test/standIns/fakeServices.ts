import type { Services } from '../../src/services/services';
import { FakeAdService } from './fakeAdService';
import { FakeAudioInput } from './fakeAudioInput';
import { FakeClickPlayer } from './fakeClickPlayer';
import { FakeDevice } from './fakeDevice';
import { FakeFileStore } from './fakeFileStore';
import { FakeFileTransfer } from './fakeFileTransfer';
import { createFakeUuid } from './fakeUuid';
import { FakeVibrator } from './fakeVibrator';

export function createFakeServices() {
  return {
    adService: new FakeAdService(),
    audioInput: new FakeAudioInput(),
    clickPlayer: new FakeClickPlayer(),
    vibrator: new FakeVibrator(),
    device: new FakeDevice(),
    fileStore: new FakeFileStore(),
    fileTransfer: new FakeFileTransfer(),
    createUuid: createFakeUuid,
  } satisfies Services;
}
