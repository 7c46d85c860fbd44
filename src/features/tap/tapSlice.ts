import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A tap that follows a longer gap starts a new run. */
export const RUN_TIMEOUT_MS = 2000;

interface TapState {
  /** The current run, as ascending event timestamps in ms. */
  taps: number[];
}

const initialState: TapState = { taps: [] };

export const tapSlice = createSlice({
  name: 'tap',
  initialState,
  reducers: {
    padTapped(state, { payload: timestampMs }: PayloadAction<number>) {
      const gapMs = timestampMs - (state.taps.at(-1) ?? -Infinity);
      if (gapMs > RUN_TIMEOUT_MS) state.taps = [];
      // A browser can report one press twice, as a pointer event and as a touch event.
      if (gapMs > 0) state.taps.push(timestampMs);
    },
    resetPressed: () => initialState,
  },
  selectors: {
    selectTaps: (state) => state.taps,
    selectTapCount: (state) => state.taps.length,
  },
});

export const { padTapped, resetPressed } = tapSlice.actions;
export const { selectTaps, selectTapCount } = tapSlice.selectors;
