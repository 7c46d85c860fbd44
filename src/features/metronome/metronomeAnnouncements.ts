import type { AddListener } from '../../app/storeTypes';
import { i18n } from '../../i18n/i18n';
import { selectMetronomeTempo, tempoStepped } from './metronomeSlice';

/** Longer than the repeat interval of a held key, so that only its final tempo is spoken. */
const TEMPO_DEBOUNCE_MS = 300;

/** Tells a screen reader the tempo after plus or minus, and why the click stopped by itself. */
export function addMetronomeAnnouncementListeners(addListener: AddListener): void {
  addListener({
    actionCreator: tempoStepped,
    async effect(_action, { cancelActiveListeners, delay, getState, extra }) {
      cancelActiveListeners();
      await delay(TEMPO_DEBOUNCE_MS);
      const value = selectMetronomeTempo(getState());
      extra.device.announceText(i18n.t('common.spokenBpm', { value }));
    },
  });

  addListener({
    predicate: (_action, state, previousState) =>
      state.metronome.stopReason !== previousState.metronome.stopReason,
    effect(_action, { getState, extra }) {
      const { stopReason } = getState().metronome;
      if (stopReason !== 'interruption' && stopReason !== 'error') return;
      extra.device.announceText(i18n.t(`metronome.spokenStatus.${stopReason}`));
    },
  });
}
