import { combineSlices } from '@reduxjs/toolkit';
import { liveSlice } from '../features/live/liveSlice';
import { metronomeSlice } from '../features/metronome/metronomeSlice';
import { readingsSlice } from '../features/readings/readingsSlice';
import { settingsSlice } from '../features/settings/settingsSlice';

export const rootReducer = combineSlices(liveSlice, metronomeSlice, readingsSlice, settingsSlice);

export type RootState = ReturnType<typeof rootReducer>;
