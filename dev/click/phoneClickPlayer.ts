import {
  AudioContext,
  decodeAudioData,
  type AudioBuffer,
  type AudioNode,
} from 'react-native-audio-api';
import type { ClickPlayer } from '../../src/services/clickPlayer';
import type { AudioSession } from '../phone/audioSession';
import { CLICK_SAMPLE_RATE, createClickPlayer } from './clickPlayer';
import { SOUND_ASSETS } from './soundAssets';

export function createPhoneClickPlayer(audioSession: AudioSession): ClickPlayer {
  return createClickPlayer<AudioBuffer, AudioNode, AudioContext>({
    createContext: () => new AudioContext({ sampleRate: CLICK_SAMPLE_RATE }),
    loadSound: (sound) => decodeAudioData(SOUND_ASSETS[sound], CLICK_SAMPLE_RATE),
    acquireSession: (onInterruption) => audioSession.acquire('playback', onInterruption),
  });
}
