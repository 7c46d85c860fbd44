import type * as AudioApi from 'react-native-audio-api';
import type { ClickPlayer, ClickSound } from '../../src/services/clickPlayer';
import type { AudioSession } from '../phone/audioSession';
import { CLICK_SAMPLE_RATE, createClickPlayer } from './clickPlayer';

interface PhoneClickDependencies {
  AudioContextClass: typeof AudioApi.AudioContext;
  decodeAudioData: typeof AudioApi.decodeAudioData;
  audioSession: AudioSession;
  soundAssets: Record<ClickSound, number>;
}

export function createPhoneClickPlayer({
  AudioContextClass,
  decodeAudioData,
  audioSession,
  soundAssets,
}: PhoneClickDependencies): ClickPlayer {
  return createClickPlayer<AudioApi.AudioBuffer, AudioApi.AudioNode, AudioApi.AudioContext>({
    createContext: () => new AudioContextClass({ sampleRate: CLICK_SAMPLE_RATE }),
    loadSound: (sound) => decodeAudioData(soundAssets[sound], CLICK_SAMPLE_RATE),
    acquireSession: (onInterruption) => audioSession.acquire('playback', onInterruption),
  });
}
