import { createSelector } from '@reduxjs/toolkit';
import { roundBpm } from '../readings/reading';
import { fitRunTempo } from './runFit';
import { selectTaps } from './tapSlice';
import { AVERAGED_TAP_COUNT, estimateTapTempo, getPresses } from './tapTempo';

export const selectTapEstimate = createSelector([selectTaps], estimateTapTempo);

/** The number on the readout, as Save, Send and the units sheet take it. */
export const selectTapTempo = createSelector([selectTapEstimate], ({ bpm }) =>
  bpm === null ? null : { bpm: roundBpm(bpm), confidence: null },
);

/** The whole run's tempo, or the reason that there is none. */
export const selectRunFit = createSelector([selectTaps, selectTapEstimate], (taps, estimate) => {
  const presses = getPresses(taps);
  if (estimate.bpm === null || presses.length <= AVERAGED_TAP_COUNT) return estimate.state;
  return fitRunTempo(presses, estimate.bpm) ?? 'varied';
});
