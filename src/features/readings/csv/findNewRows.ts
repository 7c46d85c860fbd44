import { rollup } from 'd3-array';
import { normalizeLabel } from '../label';
import type { Reading } from '../reading';
import type { CsvRow } from './rowSchema';

function getContentKey(bpm: number, label: string, createdAt?: string): string {
  return JSON.stringify([bpm, normalizeLabel(label), createdAt]);
}

/** A row copied in a spreadsheet repeats the id of its original, which then identifies neither. */
function removeRepeatedIds(rows: CsvRow[]): CsvRow[] {
  const rowCountById = rollup(
    rows,
    (group) => group.length,
    ({ id }) => id,
  );
  return rows.map((row) => (rowCountById.get(row.id) === 1 ? row : { ...row, id: undefined }));
}

/**
 * Drops each row that repeats a saved reading or an earlier row: by id, or by BPM, label and
 * date. A row without a date matches any date.
 */
export function findNewRows(rows: CsvRow[], savedReadings: Reading[]): CsvRow[] {
  const savedIds = new Set(savedReadings.map(({ id }) => id));
  const contentKeys = new Set<string>();
  function addContentKeys({ bpm, label, createdAt }: CsvRow | Reading) {
    contentKeys.add(getContentKey(bpm, label)).add(getContentKey(bpm, label, createdAt));
  }
  savedReadings.forEach(addContentKeys);

  const newRows: CsvRow[] = [];
  for (const row of removeRepeatedIds(rows)) {
    if (row.id && savedIds.has(row.id)) continue;
    if (contentKeys.has(getContentKey(row.bpm, row.label, row.createdAt))) continue;
    addContentKeys(row);
    newRows.push(row);
  }
  return newRows;
}
