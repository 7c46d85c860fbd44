import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Reading } from './reading';

interface ReadingsState {
  /** Newest first. */
  items: Reading[];
}

const initialState: ReadingsState = { items: [] };

export const readingsSlice = createSlice({
  name: 'readings',
  initialState,
  reducers: {
    readingSaved(state, { payload }: PayloadAction<Reading>) {
      state.items.unshift(payload);
    },
  },
  selectors: {
    selectAllReadings: (state) => state.items,
  },
});

export const { readingSaved } = readingsSlice.actions;
export const { selectAllReadings } = readingsSlice.selectors;
