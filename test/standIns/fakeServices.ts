import type { Services } from '../../src/services/services';
import { FakeAdService } from './fakeAdService';
import { FakeAudioInput } from './fakeAudioInput';
import { FakeDevice } from './fakeDevice';
import { FakeFileStore } from './fakeFileStore';
import { FakeFileTransfer } from './fakeFileTransfer';
import { createFakeUuid } from './fakeUuid';

export function createFakeServices() {
  return {
    adService: new FakeAdService(),
    audioInput: new FakeAudioInput(),
    device: new FakeDevice(),
    fileStore: new FakeFileStore(),
    fileTransfer: new FakeFileTransfer(),
    createUuid: createFakeUuid,
  } satisfies Services;
}
