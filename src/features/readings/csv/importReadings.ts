import { errAsync, okAsync, type ResultAsync } from 'neverthrow';
import type { AppThunk } from '../../../app/storeTypes';
import type { PickedFile } from '../../../services/fileTransfer';
import { normalizeLabel } from '../label';
import type { Reading } from '../reading';
import { readingsImported, selectAllReadings } from '../readingsSlice';
import { findNewRows } from './findNewRows';
import { parseReadingsCsv, type CsvError, type ParsedCsv } from './parseCsv';

export const MAX_IMPORT_MEGABYTES = 10;
const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1_000_000;

export type ImportError = CsvError | 'openFailed' | 'tooLarge';

export interface ImportSummary extends Omit<ParsedCsv, 'rows'> {
  addedCount: number;
  duplicateCount: number;
  shortenedLabelCount: number;
}

function parsePickedFile(file: PickedFile): ResultAsync<ParsedCsv, ImportError> {
  if (file.byteCount > MAX_IMPORT_BYTES) return errAsync('tooLarge');
  return file.readBytes().andThen(parseReadingsCsv);
}

function addNewRows({ rows, hasLabelColumn, rejectedRows }: ParsedCsv): AppThunk<ImportSummary> {
  return (dispatch, getState, { createUuid }) => {
    const newRows = findNewRows(rows, selectAllReadings(getState()));
    const nowMs = Date.now();
    const readings = newRows.map((row, index): Reading => ({
      id: row.id ?? createUuid(),
      bpm: row.bpm,
      source: row.source,
      confidence: row.confidence ?? null,
      label: normalizeLabel(row.label),
      // A millisecond apart, so that rows without a date are listed in the file's order.
      createdAt: row.createdAt ?? new Date(nowMs - index).toISOString(),
    }));
    if (readings.length > 0) dispatch(readingsImported(readings));
    return {
      addedCount: readings.length,
      duplicateCount: rows.length - readings.length,
      shortenedLabelCount: newRows.filter(({ label }) => label !== normalizeLabel(label)).length,
      hasLabelColumn,
      rejectedRows,
    };
  };
}

/** Adds the readings of a file that the user picks. The summary is null if they cancel. */
export function importReadings(): AppThunk<ResultAsync<ImportSummary | null, ImportError>> {
  return (dispatch, _getState, { fileTransfer }) =>
    fileTransfer
      .pickCsv()
      .andThen((file) =>
        file ? parsePickedFile(file).map((csv) => dispatch(addNewRows(csv))) : okAsync(null),
      );
}
