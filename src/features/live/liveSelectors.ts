import type { RootState } from '../../app/rootReducer';
import type { live as liveStrings } from '../../i18n/en/live';
import { isConfident, type LiveReading } from './liveReading';
import { getShownReading, isActive } from './liveState';

type LiveStatusKey = keyof typeof liveStrings.status;

export function selectIsLiveActive({ live }: RootState): boolean {
  return isActive(live);
}

export function selectShownReading({ live }: RootState): LiveReading | null {
  return getShownReading(live);
}

/** True while the number on screen is an earlier reading, kept after the beat was lost. */
export function selectIsLastReadingShown({ live }: RootState): boolean {
  return live.reading === null && live.lastConfidentReading !== null;
}

export function selectStatusKey({ live }: RootState): LiveStatusKey {
  if (live.status === 'idle') return live.stopReason ?? 'ready';
  if (live.status !== 'listening') return live.status;
  if (!live.reading) return 'noBeat';
  return isConfident(live.reading) ? 'listening' : 'uncertain';
}
