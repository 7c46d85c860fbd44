import type { AppThunk } from '../../app/storeTypes';
import { clampBpm } from '../../tempo/tempoRange';
import { roundBpm, type Reading } from './reading';
import { readingSaved } from './readingsSlice';

/** Stores the tempo without a label, and returns the new reading's id. */
export function saveReading({
  bpm,
  source,
  confidence,
}: Pick<Reading, 'bpm' | 'source' | 'confidence'>): AppThunk<string> {
  return (dispatch, _getState, { createUuid }) => {
    const id = createUuid();
    dispatch(
      readingSaved({
        id,
        bpm: roundBpm(clampBpm(bpm)),
        source,
        confidence: confidence === null ? null : Number(confidence.toFixed(2)),
        label: '',
        createdAt: new Date().toISOString(),
      }),
    );
    return id;
  };
}
