import Papa from 'papaparse';
import { formatBpm, type Reading } from '../reading';
import { COLUMNS } from './columns';
import { createCellEscaper } from './textEscaping';

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

export function formatReadingsCsv(readings: Reading[]): string {
  const escapeCellText = createCellEscaper();
  const rows = readings.map((reading) => {
    const cells = { ...reading, label: escapeCellText(reading.label), bpm: formatBpm(reading.bpm) };
    return COLUMNS.map(({ field }) => cells[field]);
  });
  const header = COLUMNS.map(({ headings }) => headings[0]);
  // A spreadsheet that splits at semicolons must not start a new cell inside a label.
  const csv = Papa.unparse([header, ...rows], { quotes: (cell) => String(cell).includes(';') });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
