import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { clampBpm } from '../../tempo/tempoRange';

export const metronomeSlice = createSlice({
  name: 'metronome',
  initialState: { settings: { bpm: 120 }, isPlaying: false },
  reducers: {
    tempoSent(state, { payload: bpm }: PayloadAction<number>) {
      state.settings.bpm = clampBpm(Math.round(bpm));
    },
  },
  selectors: {
    selectIsClickPlaying: (state) => state.isPlaying,
  },
});

export const { tempoSent } = metronomeSlice.actions;
export const { selectIsClickPlaying } = metronomeSlice.selectors;
