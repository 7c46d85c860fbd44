import { selectIsLiveActive } from '../features/live/liveSelectors';
import { selectIsClickPlaying } from '../features/metronome/metronomeSlice';
import type { RootState } from './rootReducer';
import type { AddListener } from './storeTypes';

function selectIsAudioRunning(state: RootState): boolean {
  return selectIsLiveActive(state) || selectIsClickPlaying(state);
}

export function addKeepAwakeListener(addListener: AddListener): void {
  addListener({
    predicate: (_action, state, previousState) =>
      selectIsAudioRunning(state) !== selectIsAudioRunning(previousState),
    effect: (_action, { extra, getState }) =>
      extra.device.setKeepAwake(selectIsAudioRunning(getState())),
  });
}
