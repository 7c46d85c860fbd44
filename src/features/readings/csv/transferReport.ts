import { groups } from 'd3-array';
import { i18n } from '../../../i18n/i18n';
import { MAX_BPM, MIN_BPM } from '../../../tempo/tempoRange';
import { formatCount } from '../readingText';
import { MAX_IMPORT_MEGABYTES, type ImportError, type ImportSummary } from './importReadings';
import { MAX_ROW_COUNT } from './parseCsv';

const MAX_LISTED_ROW_COUNT = 30;

/** The outcome of an import or export, in the user's words. */
export interface TransferReport {
  title: string;
  notes: string[];
  problems: { rows: string; reason: string }[];
}

function formatRowNumbers(rejectedRows: ImportSummary['rejectedRows']): string {
  const rowNumbers = rejectedRows
    .slice(0, MAX_LISTED_ROW_COUNT)
    .map(({ rowNumber }) => rowNumber)
    .join(', ');
  const unlistedCount = rejectedRows.length - MAX_LISTED_ROW_COUNT;
  return unlistedCount > 0
    ? i18n.t('readings.import.rowsAndMore', { rowNumbers, total: unlistedCount.toLocaleString() })
    : i18n.t(`readings.import.${rejectedRows.length === 1 ? 'row' : 'rows'}`, { rowNumbers });
}

export function describeImport(summary: ImportSummary): TransferReport {
  const { addedCount, duplicateCount, shortenedLabelCount, rejectedRows } = summary;
  const counts = [
    ['added', addedCount],
    ['duplicates', duplicateCount],
    ['shortenedLabels', shortenedLabelCount],
    ['rejectedRows', rejectedRows.length],
  ] as const;
  const notes = counts
    .filter(([, count]) => count > 0)
    .map(([key, count]) => formatCount(key, count));
  if (!summary.hasLabelColumn) notes.push(i18n.t('readings.import.noLabelColumn'));
  return {
    title: i18n.t(addedCount > 0 ? 'readings.import.finished' : 'readings.import.nothingAdded'),
    notes: notes.length > 0 ? notes : [i18n.t('readings.import.noRows')],
    problems: groups(rejectedRows, ({ error }) => error).map(([error, rows]) => ({
      rows: formatRowNumbers(rows),
      reason: i18n.t(`readings.import.rowErrors.${error}`, { minBpm: MIN_BPM, maxBpm: MAX_BPM }),
    })),
  };
}

export function describeImportError(error: ImportError): TransferReport {
  const note = i18n.t(`readings.import.errors.${error}`, {
    maxMegabytes: MAX_IMPORT_MEGABYTES,
    maxRowCount: MAX_ROW_COUNT.toLocaleString(),
  });
  return { title: i18n.t('readings.import.nothingAdded'), notes: [note], problems: [] };
}

export function describeExportError(): TransferReport {
  return {
    title: i18n.t('readings.export.failed'),
    notes: [i18n.t('readings.export.advice')],
    problems: [],
  };
}
