import { randomUUID } from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { AudioContext, AudioManager, AudioRecorder, decodeAudioData } from 'react-native-audio-api';
import type { AppProps } from '../../src/app/App';
import { createLocalAds } from '../ads/localAds';
import { createPhoneClickPlayer } from '../click/phoneClickPlayer';
import { SOUND_ASSETS } from '../click/soundAssets';
import { createAudioSession } from './audioSession';
import { createPhoneAudioInput } from './phoneAudioInput';
import { createPhoneDevice } from './phoneDevice';
import { createPhoneFileStore } from './phoneFileStore';
import { createPhoneFileTransfer } from './phoneFileTransfer';
import { phoneVibrator } from './phoneVibrator';
import { WindowBackground } from './WindowBackground';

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
      clickPlayer: createPhoneClickPlayer({
        AudioContextClass: AudioContext,
        decodeAudioData,
        audioSession,
        soundAssets: SOUND_ASSETS,
      }),
      vibrator: phoneVibrator,
      device: createPhoneDevice(),
      fileStore: createPhoneFileStore(File, Paths.document),
      fileTransfer: createPhoneFileTransfer({
        FileClass: File,
        cacheDirectory: Paths.cache,
        sharing: Sharing,
        documentPicker: DocumentPicker,
      }),
      createUuid: randomUUID,
    },
    children: (
      <>
        <WindowBackground />
        {consentForm}
      </>
    ),
  };
}
