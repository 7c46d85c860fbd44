import type { StopReason } from '../../app/audioEvents';
import type { AudioInputError } from '../../services/audioInput';
import type { TempoEstimate } from '../../tempo/tempoEstimate';
import type { TracePoint } from '../../ui/traceGeometry';
import type { LiveReading } from './liveReading';
import type { RivalChoice } from './rivalChoice';

export const HISTORY_SECONDS = 60;

export interface LiveState {
  status: 'idle' | 'permission' | 'error' | TempoEstimate['status'];
  /** Increments at each Start, so that late replies to an earlier one can be ignored. */
  captureId: number;
  error: AudioInputError | null;
  stopReason: StopReason | null;
  isForeground: boolean;
  reading: LiveReading | null;
  lastConfidentReading: LiveReading | null;
  rivalChoice: RivalChoice | null;
  song: { index: number; startSeconds: number };
  elapsedSeconds: number;
  history: TracePoint[];
}

export const initialLiveState: LiveState = {
  status: 'idle',
  captureId: 0,
  error: null,
  stopReason: null,
  isForeground: true,
  reading: null,
  lastConfidentReading: null,
  rivalChoice: null,
  song: { index: 0, startSeconds: 0 },
  elapsedSeconds: 0,
  history: [],
};

export function isActive({ status }: LiveState): boolean {
  return status !== 'idle' && status !== 'error';
}

export function getShownReading(state: LiveState): LiveReading | null {
  return state.reading ?? state.lastConfidentReading;
}
