import type { PlatformOSType } from 'react-native';
import type { AudioManager, SessionOptions } from 'react-native-audio-api';

export type SessionPurpose = 'recording' | 'playback';

type SessionManager = Pick<
  typeof AudioManager,
  'setAudioSessionOptions' | 'observeAudioInterruptions' | 'addSystemEventListener'
>;

const SESSION_OPTIONS: Record<SessionPurpose, SessionOptions> = {
  // `measurement` turns voice processing off; `mixWithOthers` keeps the phone's own music playing.
  recording: {
    iosCategory: 'playAndRecord',
    iosMode: 'measurement',
    iosOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
  },
  // `playback` sounds with the ringer off, and from the loudspeaker after recording.
  playback: { iosCategory: 'playback', iosMode: 'default', iosOptions: ['mixWithOthers'] },
};

/** The system's audio session, which the microphone and the click take in turns. */
export interface AudioSession {
  /** Returns the function that releases the session; after a later `acquire` it does nothing. */
  acquire(purpose: SessionPurpose, onInterruption: () => void): () => void;
}

export function createAudioSession(
  manager: SessionManager,
  platform: PlatformOSType,
): AudioSession {
  let owner: { onInterruption: () => void } | null = null;
  manager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') owner?.onInterruption();
  });

  return {
    acquire(purpose, onInterruption) {
      const claim = { onInterruption };
      owner = claim;
      manager.setAudioSessionOptions(SESSION_OPTIONS[purpose]);
      // On Android, observing takes audio focus, which would pause the music being measured.
      // On iOS, not observing makes the library resume by itself after a call.
      const shouldObserve = purpose === 'playback' || platform !== 'android';
      manager.observeAudioInterruptions(shouldObserve && 'gainTransientMayDuck');

      return () => {
        if (owner !== claim) return;
        owner = null;
        manager.observeAudioInterruptions(false);
        manager.setAudioSessionOptions(SESSION_OPTIONS.playback);
      };
    },
  };
}
