import type { PlatformOSType } from 'react-native';
import type { AudioManager, SessionOptions } from 'react-native-audio-api';

export type SessionPurpose = 'recording' | 'playback';

type SessionManager = Pick<
  typeof AudioManager,
  'setAudioSessionOptions' | 'observeAudioInterruptions' | 'addSystemEventListener'
>;

interface Claim {
  purpose: SessionPurpose;
  onInterruption: () => void;
}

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

/**
 * The system's audio session, which the microphone and the click share. It is never deactivated:
 * a mixing session holds up no other app, and the library deactivates on a concurrent queue, where
 * it would stop whatever had started in the meantime.
 */
export interface AudioSession {
  /** Returns the function that releases this claim; calling it again does nothing. */
  acquire(purpose: SessionPurpose, onInterruption: () => void): () => void;
}

export function createAudioSession(
  manager: SessionManager,
  platform: PlatformOSType,
): AudioSession {
  // Claims overlap while one tool starts and the other is still stopping.
  const claims = new Set<Claim>();
  const listClaims = (purpose: SessionPurpose) =>
    [...claims].filter((claim) => claim.purpose === purpose);

  function applyClaims() {
    // iOS's engine cannot start in the playback category while the microphone is attached.
    const isRecording = listClaims('recording').length > 0;
    manager.setAudioSessionOptions(SESSION_OPTIONS[isRecording ? 'recording' : 'playback']);
    // On Android, observing takes audio focus, which would duck the music being measured.
    // On iOS, not observing makes the library resume by itself after a call.
    const observerCount = platform === 'android' ? listClaims('playback').length : claims.size;
    manager.observeAudioInterruptions(observerCount > 0 && 'gainTransientMayDuck');
  }

  manager.addSystemEventListener('interruption', ({ type }) => {
    if (type !== 'began') return;
    for (const claim of [...claims]) claim.onInterruption();
  });
  // iOS only. The library would move the click from unplugged headphones to the loudspeaker.
  manager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason !== 'OldDeviceUnavailable') return;
    for (const claim of listClaims('playback')) claim.onInterruption();
  });
  // Options apply asynchronously, and the library's default would pause the phone's own music.
  manager.setAudioSessionOptions(SESSION_OPTIONS.playback);

  return {
    acquire(purpose, onInterruption) {
      const claim = { purpose, onInterruption };
      claims.add(claim);
      applyClaims();
      return () => {
        if (claims.delete(claim)) applyClaims();
      };
    },
  };
}
