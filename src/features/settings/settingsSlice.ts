import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { ConsentChoice, ConsentStatus } from '../../services/adService';
import type { SkinId } from '../../skins/skins';
import type { PreferredRangeId } from '../live/preferredRange';
import { settingsSchema, type Settings } from './settingsSchema';

const initialState: Settings = v.parse(settingsSchema, {});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsLoaded: (_state, { payload }: PayloadAction<Settings>) => payload,
    skinChosen(state, { payload }: PayloadAction<SkinId>) {
      state.skinId = payload;
    },
    preferredRangeChosen(state, { payload }: PayloadAction<PreferredRangeId>) {
      state.preferredRangeId = payload;
    },
    consentStatusReceived(state, { payload }: PayloadAction<ConsentStatus>) {
      state.consentStatus = payload;
    },
    consentChosen(state, { payload }: PayloadAction<ConsentChoice>) {
      state.consentStatus = 'obtained';
      state.consentChoice = payload;
    },
  },
  selectors: {
    selectSettings: (state) => state,
    selectSkinId: (state) => state.skinId,
    selectPreferredRangeId: (state) => state.preferredRangeId,
    selectConsentStatus: (state) => state.consentStatus,
    selectConsentChoice: (state) => state.consentChoice,
  },
});

export const {
  settingsLoaded,
  skinChosen,
  preferredRangeChosen,
  consentStatusReceived,
  consentChosen,
} = settingsSlice.actions;
export const {
  selectSettings,
  selectSkinId,
  selectPreferredRangeId,
  selectConsentStatus,
  selectConsentChoice,
} = settingsSlice.selectors;
