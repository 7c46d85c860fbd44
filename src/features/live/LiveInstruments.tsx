import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector } from '../../app/hooks';
import type { RootState } from '../../app/rootReducer';
import { useSkin } from '../../skins/SkinContext';
import { TempoInstruments } from '../../ui/TempoInstruments';
import type { TraceData } from '../../ui/traceGeometry';
import { roundBpm } from '../readings/reading';
import { selectShownReading } from './liveSelectors';
import { HISTORY_SECONDS } from './liveState';

/** Changes under 0.1 BPM are invisible, and would keep the needle's spring running. */
function selectNeedleBpm(state: RootState): number | null {
  const reading = selectShownReading(state);
  return reading && roundBpm(reading.bpm);
}

const selectTraceData = createSelector(
  [({ live }: RootState) => live.history, ({ live }: RootState) => live.elapsedSeconds],
  (points, nowSeconds): TraceData => ({ points, nowSeconds, spanSeconds: HISTORY_SECONDS }),
);

export function LiveInstruments() {
  const { trace } = useSkin();
  const bpm = useAppSelector(selectNeedleBpm);
  const traceData = useAppSelector((state) => (trace ? selectTraceData(state) : null));
  return <TempoInstruments bpm={bpm} traceData={traceData} />;
}
