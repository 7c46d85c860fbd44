import type { ResultAsync } from 'neverthrow';
import type { AppThunk } from '../../../app/storeTypes';
import { selectAllReadings } from '../readingsSlice';
import { formatReadingsCsv } from './formatCsv';

const EXPORT_FILE_NAME = 'tempo-readings.csv';

export function exportReadings(): AppThunk<ResultAsync<void, 'shareFailed'>> {
  return (_dispatch, getState, { fileTransfer }) =>
    fileTransfer.shareCsv(EXPORT_FILE_NAME, formatReadingsCsv(selectAllReadings(getState())));
}
