import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import type { AppProps } from '../../src/app/App';
import { Platform } from 'react-native';
import { createLocalAds } from '../ads/localAds';
import { createAudioSession } from './audioSession';
import { createPhoneAudioInput } from './phoneAudioInput';
import { createPhoneDevice } from './phoneDevice';

export function createPhoneAppProps(): AppProps {
  const audioSession = createAudioSession(AudioManager, Platform.OS);
  const { adService, consentForm } = createLocalAds();
  return {
    services: {
      adService,
      audioInput: createPhoneAudioInput({
        audioManager: AudioManager,
        audioSession,
        recorder: new AudioRecorder(),
      }),
      device: createPhoneDevice(),
    },
    children: consentForm,
  };
}
