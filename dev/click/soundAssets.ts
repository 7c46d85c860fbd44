import type { ClickSound } from '../../src/services/clickPlayer';

/** The files are written by `npm run click-sounds`. */
export const SOUND_ASSETS: Record<ClickSound, number> = {
  accent: require('./sounds/accent.wav'),
  beat: require('./sounds/beat.wav'),
  subdivision: require('./sounds/subdivision.wav'),
};
