import type { AddListener } from '../../app/storeTypes';
import { addBeatVibrationListener } from './beatVibration';
import { addClickPlaybackListeners } from './clickPlayback';
import { addMetronomeAnnouncementListeners } from './metronomeAnnouncements';

export function addMetronomeListeners(addListener: AddListener): void {
  addClickPlaybackListeners(addListener);
  addBeatVibrationListener(addListener);
  addMetronomeAnnouncementListeners(addListener);
}
