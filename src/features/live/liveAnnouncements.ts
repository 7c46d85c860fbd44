import type { RootState } from '../../app/rootReducer';
import type { AddListener } from '../../app/storeTypes';
import { i18n } from '../../i18n/i18n';
import { isConfident } from '../../tempo/tempoEstimate';
import { formatReading, type LiveReading } from './liveReading';
import { selectStatusKey } from './liveSelectors';
import { estimateReceived } from './liveSlice';

const SETTLED_ESTIMATE_COUNT = 6;
const SETTLED_TOLERANCE_BPM = 0.5;
const MIN_ANNOUNCED_CHANGE_BPM = 1.5;

const ANNOUNCED_STATUS_KEYS = ['quiet', 'noBeat', 'interruption', 'error'] as const;

function selectSettledReading({ live: { reading, history } }: RootState): LiveReading | null {
  if (!reading || !isConfident(reading) || history.length < SETTLED_ESTIMATE_COUNT) return null;
  const isSettled = history
    .slice(-SETTLED_ESTIMATE_COUNT)
    .every((point) => Math.abs(point.bpm - reading.bpm) <= SETTLED_TOLERANCE_BPM);
  return isSettled ? reading : null;
}

/** Tells a screen reader the tempo once it settles, and each notice when it appears. */
export function addLiveAnnouncementListener(addListener: AddListener): void {
  let announced: { captureId: number; bpm: number } | null = null;
  addListener({
    actionCreator: estimateReceived,
    effect(_action, { getState, extra }) {
      const reading = selectSettledReading(getState());
      if (!reading) return;
      const { captureId } = getState().live;
      const isRepeat =
        announced?.captureId === captureId &&
        Math.abs(reading.bpm - announced.bpm) < MIN_ANNOUNCED_CHANGE_BPM;
      if (isRepeat) return;
      announced = { captureId, bpm: reading.bpm };
      extra.device.announceText(i18n.t('common.spokenBpm', { value: formatReading(reading) }));
    },
  });

  addListener({
    predicate: (_action, state, previousState) =>
      selectStatusKey(state) !== selectStatusKey(previousState),
    effect(_action, { getState, extra }) {
      const statusKey = ANNOUNCED_STATUS_KEYS.find((key) => key === selectStatusKey(getState()));
      if (statusKey) extra.device.announceText(i18n.t(`live.spokenStatus.${statusKey}`));
    },
  });
}
