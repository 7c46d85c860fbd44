import type { RootState } from '../../app/rootReducer';
import type { AddListener, ListenerApi } from '../../app/storeTypes';
import { i18n } from '../../i18n/i18n';
import { formatBpm } from '../readings/reading';
import { selectTapEstimate } from './tapSelectors';
import { padTapped, RUN_TIMEOUT_MS, selectTapCount } from './tapSlice';

function selectSpokenText(rootState: RootState): string | null {
  const { state, bpm } = selectTapEstimate(rootState);
  if (state === 'stable') return i18n.t('common.spokenBpm', { value: formatBpm(bpm) });
  if (state === 'tooFast' || state === 'tooSlow') return i18n.t(`tap.spokenStatus.${state}`);
  return null;
}

/**
 * Tells a screen reader the first stable tempo of a run, and the final result if it differs.
 * Speech at every tap would mask the music.
 */
export function addTapAnnouncementListener(addListener: AddListener): void {
  let announcedText: string | null = null;

  function announceResult({ getState, extra }: ListenerApi) {
    const text = selectSpokenText(getState());
    if (text === null || text === announcedText) return;
    announcedText = text;
    extra.device.announceText(text);
  }

  addListener({
    actionCreator: padTapped,
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const state = listenerApi.getState();
      if (selectTapCount(state) === 1) announcedText = null;
      const isStable = selectTapEstimate(state).state === 'stable';
      if (isStable && announcedText === null) announceResult(listenerApi);
      await listenerApi.delay(RUN_TIMEOUT_MS);
      announceResult(listenerApi);
    },
  });
}
