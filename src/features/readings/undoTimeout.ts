import type { AddListener } from '../../app/storeTypes';
import { i18n } from '../../i18n/i18n';
import { readingDeleted, undoExpired } from './readingsSlice';

const UNDO_TIMEOUT_MS = 5000;

/** Each deletion restarts the timeout, so one Undo restores a whole run of them. */
export function addUndoTimeoutListener(addListener: AddListener): void {
  addListener({
    actionCreator: readingDeleted,
    async effect(_action, { cancelActiveListeners, delay, dispatch, extra }) {
      cancelActiveListeners();
      extra.device.announceText(i18n.t('readings.undo.announcement'));
      await delay(UNDO_TIMEOUT_MS);
      dispatch(undoExpired());
    },
  });
}
