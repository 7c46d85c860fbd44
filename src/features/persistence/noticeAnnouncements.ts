import type { AddListener } from '../../app/storeTypes';
import { i18n } from '../../i18n/i18n';
import { selectNotice, STORED_FILE_NAMES } from './persistenceSlice';

/** Tells a screen reader that a storage notice has appeared. */
export function addStorageNoticeListener(addListener: AddListener): void {
  addListener({
    predicate: (_action, state, previousState) =>
      STORED_FILE_NAMES.some((fileName) => {
        const notice = selectNotice(state, fileName);
        return notice !== null && notice !== selectNotice(previousState, fileName);
      }),
    effect: (_action, { extra }) => extra.device.announceText(i18n.t('storage.announcement')),
  });
}
