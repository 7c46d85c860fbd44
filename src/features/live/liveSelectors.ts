import type { RootState } from '../../app/rootReducer';
import type { live as liveStrings } from '../../i18n/en/live';
import { roundBpm } from '../readings/reading';
import { isConfident } from '../../tempo/tempoEstimate';
import type { LiveReading } from './liveReading';
import { getShownReading, isActive } from './liveState';

type LiveStatusKey = keyof typeof liveStrings.status;

export function selectIsLiveActive({ live }: RootState): boolean {
  return isActive(live);
}

export function selectShownReading({ live }: RootState): LiveReading | null {
  return getShownReading(live);
}

/** The tempo for Save and Send. Shown as 127.5, it must round to 128 even if it is 127.46. */
export function selectLiveTempo(state: RootState): LiveReading | null {
  const reading = selectShownReading(state);
  return reading && isConfident(reading) ? { ...reading, bpm: roundBpm(reading.bpm) } : reading;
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
