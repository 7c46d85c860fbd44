import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  audioInterrupted,
  clickRequested,
  foregroundChanged,
  listeningRequested,
  renderFailed,
  type StopReason,
} from '../../app/audioEvents';
import type { AudioInputError } from '../../services/audioInput';
import type { TempoEstimate } from '../../tempo/tempoEstimate';
import { initialLiveState, isActive, type LiveState } from './liveState';
import type { PreferredRangeId } from './preferredRange';
import { applyEstimate, applyRivalChoice } from './readingReducers';

function stopListening(state: LiveState, reason: StopReason): void {
  if (!isActive(state)) return;
  state.status = 'idle';
  state.stopReason = reason;
}

export const liveSlice = createSlice({
  name: 'live',
  initialState: initialLiveState,
  reducers: {
    stopPressed: (state) => stopListening(state, 'stopped'),
    foregroundTimedOut: (state) => stopListening(state, 'background'),
    captureStarted(state) {
      if (!state.isForeground) stopListening(state, 'background');
      if (state.status === 'permission') state.status = 'buffering';
    },
    captureFailed(state, { payload: error }: PayloadAction<AudioInputError>) {
      state.status = 'error';
      state.error = error;
    },
    estimateReceived(
      state,
      { payload }: PayloadAction<{ estimate: TempoEstimate; rangeId: PreferredRangeId }>,
    ) {
      if (isActive(state)) applyEstimate(state, payload.estimate, payload.rangeId);
    },
    rivalChosen: (state, { payload: bpm }: PayloadAction<number>) => applyRivalChoice(state, bpm),
  },
  extraReducers: (builder) =>
    builder
      .addCase(listeningRequested, (state): LiveState => {
        if (isActive(state)) return state;
        const { captureId, isForeground } = state;
        return {
          ...initialLiveState,
          status: 'permission',
          captureId: captureId + 1,
          isForeground,
        };
      })
      .addCase(clickRequested, (state) => stopListening(state, 'stopped'))
      .addCase(renderFailed, (state) => stopListening(state, 'stopped'))
      .addCase(audioInterrupted, (state) => stopListening(state, 'interruption'))
      .addCase(foregroundChanged, (state, { payload: { isForeground } }) => {
        state.isForeground = isForeground;
        // Android reports its permission dialog as the background.
        if (!isForeground && state.status !== 'permission') stopListening(state, 'background');
      }),
});

export const {
  stopPressed,
  foregroundTimedOut,
  captureStarted,
  captureFailed,
  estimateReceived,
  rivalChosen,
} = liveSlice.actions;
