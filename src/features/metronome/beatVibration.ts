import type { AddListener } from '../../app/storeTypes';
import { isAccented } from './beatPlan';
import { beatHeard, selectMetronomeSettings } from './metronomeSlice';

/** A vibration cannot be queued on the audio clock, and a later one would mark a false beat. */
const MAX_VIBRATION_DELAY_MS = 60;

export function addBeatVibrationListener(addListener: AddListener): void {
  addListener({
    actionCreator: beatHeard,
    effect({ payload: beat }, { getState, extra }) {
      const settings = selectMetronomeSettings(getState());
      const isLate = Date.now() - beat.timestampMs > MAX_VIBRATION_DELAY_MS;
      if (!settings.hasVibration || beat.isMuted || isLate) return;
      extra.vibrator.playPulse(isAccented(settings, beat.indexInBar) ? 'strong' : 'normal');
    },
  });
}
