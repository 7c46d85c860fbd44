import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SKIN_ID, type SkinId } from '../../skins/skins';
import type { PreferredRangeId } from '../live/preferredRange';

export interface SettingsState {
  skinId: SkinId;
  preferredRangeId: PreferredRangeId;
}

const initialState: SettingsState = { skinId: DEFAULT_SKIN_ID, preferredRangeId: 'auto' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    skinChosen(state, { payload }: PayloadAction<SkinId>) {
      state.skinId = payload;
    },
    preferredRangeChosen(state, { payload }: PayloadAction<PreferredRangeId>) {
      state.preferredRangeId = payload;
    },
  },
  selectors: {
    selectSkinId: (state) => state.skinId,
    selectPreferredRangeId: (state) => state.preferredRangeId,
  },
});

export const { skinChosen, preferredRangeChosen } = settingsSlice.actions;
export const { selectSkinId, selectPreferredRangeId } = settingsSlice.selectors;
