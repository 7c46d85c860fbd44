import type { Services } from '../../src/services/services';
import { FakeAudioInput } from './fakeAudioInput';
import { FakeDevice } from './fakeDevice';

export function createFakeServices() {
  return {
    audioInput: new FakeAudioInput(),
    device: new FakeDevice(),
  } satisfies Services;
}
