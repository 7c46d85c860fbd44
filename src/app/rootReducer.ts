import { combineSlices } from '@reduxjs/toolkit';
import { liveSlice } from '../features/live/liveSlice';
import { metronomeSlice } from '../features/metronome/metronomeSlice';
import { persistenceSlice } from '../features/persistence/persistenceSlice';
import { readingsSlice } from '../features/readings/readingsSlice';
import { settingsSlice } from '../features/settings/settingsSlice';
import { tapSlice } from '../features/tap/tapSlice';

export const rootReducer = combineSlices(
  liveSlice,
  metronomeSlice,
  persistenceSlice,
  readingsSlice,
  settingsSlice,
  tapSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
