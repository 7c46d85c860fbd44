import { greatest } from 'd3-array';
import { err, ok, Result } from 'neverthrow';
import Papa from 'papaparse';
import * as v from 'valibot';
import { COLUMNS, type Field } from './columns';
import { rowSchema, type CsvRow } from './rowSchema';

export const MAX_ROW_COUNT = 150_000;
const HEADER_SEARCH_ROW_COUNT = 20;
// The comma is last, so that a file with one column keeps its decimal commas.
const DELIMITERS = [';', '\t', ','];

export type CsvError = 'notUtf8' | 'noBpmColumn' | 'tooManyRows';
export type RowError = 'bpm' | 'source' | 'confidence' | 'createdAt' | 'quotes' | 'extraCells';

export interface ParsedCsv {
  rows: CsvRow[];
  hasLabelColumn: boolean;
  /** `rowNumber` is as a spreadsheet shows it: from 1, with the header and blank rows. */
  rejectedRows: { rowNumber: number; error: RowError }[];
}

interface Header {
  delimiter: string;
  rowIndex: number;
  columnCount: number;
  columnIndexes: Map<Field, number>;
}

const decodeUtf8 = Result.fromThrowable(
  (bytes: Uint8Array) => new TextDecoder('utf-8', { fatal: true }).decode(bytes),
  (): CsvError => 'notUtf8',
);

/** Papa Parse expects one kind of line ending; a file that was appended to may have two. */
function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

function findColumnIndexes(cells: string[]): Header['columnIndexes'] {
  const names = cells.map((cell) => cell.trim().toLowerCase());
  const columnIndexes = new Map<Field, number>();
  for (const { field, headings } of COLUMNS) {
    const heading = headings.map((name) => name.toLowerCase()).find((name) => names.includes(name));
    if (heading) columnIndexes.set(field, names.indexOf(heading));
  }
  return columnIndexes;
}

/** Of the rows with a BPM column, the first with the most known headings: a title may be "Tempo". */
function findHeader(text: string): Header | undefined {
  const rows = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return data.map((cells, rowIndex): Header => ({
      delimiter,
      rowIndex,
      columnCount: cells.length,
      columnIndexes: findColumnIndexes(cells),
    }));
  });
  const candidates = rows.filter(({ columnIndexes }) => columnIndexes.has('bpm'));
  return greatest(candidates, ({ columnIndexes }) => columnIndexes.size);
}

function parseRow(cells: string[], header: Header): Result<CsvRow, RowError> {
  if (cells.slice(header.columnCount).some(Boolean)) return err('extraCells');
  const cellsByField = Object.fromEntries(
    [...header.columnIndexes].map(([field, index]) => [field, cells[index] || undefined]),
  );
  const { success, output, issues } = v.safeParse(rowSchema, cellsByField);
  return success ? ok(output) : err(v.getDotPath(issues[0]) as RowError);
}

function parseText(text: string): Result<ParsedCsv, CsvError> {
  const header = findHeader(text);
  if (!header) return err('noBpmColumn');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    preview: MAX_ROW_COUNT + 1,
  });
  if (data.length > MAX_ROW_COUNT) return err('tooManyRows');

  const misquotedRowIndexes = new Set(errors.map(({ row }) => row));
  const parsed: ParsedCsv = {
    rows: [],
    hasLabelColumn: header.columnIndexes.has('label'),
    rejectedRows: [],
  };
  for (let rowIndex = header.rowIndex + 1; rowIndex < data.length; rowIndex += 1) {
    const cells = data[rowIndex].map((cell) => cell.trim());
    if (!cells.some(Boolean)) continue;
    const row = misquotedRowIndexes.has(rowIndex) ? err('quotes') : parseRow(cells, header);
    if (row.isOk()) parsed.rows.push(row.value);
    else parsed.rejectedRows.push({ rowNumber: rowIndex + 1, error: row.error });
  }
  return ok(parsed);
}

export function parseReadingsCsv(bytes: Uint8Array): Result<ParsedCsv, CsvError> {
  return decodeUtf8(bytes).map(normalizeLineEndings).andThen(parseText);
}
