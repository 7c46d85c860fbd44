import { Asset } from 'expo-asset';
import type { ClickPlayer, ClickSound } from '../../src/services/clickPlayer';
import { CLICK_SAMPLE_RATE, createClickPlayer } from './clickPlayer';
import { SOUND_ASSETS } from './soundAssets';

async function loadSound(sound: ClickSound): Promise<AudioBuffer> {
  const response = await fetch(Asset.fromModule(SOUND_ASSETS[sound]).uri);
  // Unlike a real-time context, an offline one needs no user gesture.
  const decoder = new OfflineAudioContext({ length: 1, sampleRate: CLICK_SAMPLE_RATE });
  return decoder.decodeAudioData(await response.arrayBuffer());
}

export function createBrowserClickPlayer(): ClickPlayer {
  return createClickPlayer<AudioBuffer, AudioNode, AudioContext>({
    createContext: () => new AudioContext({ sampleRate: CLICK_SAMPLE_RATE }),
    loadSound,
    acquireSession(onInterruption, context) {
      // The event for the previous Stop can arrive after this call.
      let hasStarted = context.state === 'running';
      function handleStateChange() {
        if (context.state === 'running') hasStarted = true;
        else if (hasStarted) onInterruption();
      }
      context.addEventListener('statechange', handleStateChange);
      return () => context.removeEventListener('statechange', handleStateChange);
    },
  });
}
