import type { Services } from '../../src/services/services';
import { FakeAdService } from './fakeAdService';
import { FakeAudioInput } from './fakeAudioInput';
import { FakeDevice } from './fakeDevice';

export function createFakeServices() {
  return {
    adService: new FakeAdService(),
    audioInput: new FakeAudioInput(),
    device: new FakeDevice(),
  } satisfies Services;
}
