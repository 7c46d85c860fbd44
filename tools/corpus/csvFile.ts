import { readFile } from 'node:fs/promises';

import Papa from 'papaparse';
import * as v from 'valibot';

import { createFileError } from '../errors';

export type Row<Columns extends v.ObjectEntries> = v.InferOutput<
  v.ObjectSchema<Columns, undefined>
>;

export const textCell = v.pipe(v.string(), v.nonEmpty('must not be empty'));

export const numberCell = v.pipe(
  v.string(),
  v.decimal((issue) => `must be a number with a decimal point, got ${issue.received}`),
  v.transform(Number),
);

function parseCsv<Columns extends v.ObjectEntries>(text: string, columns: Columns): Row<Columns>[] {
  // Papa Parse expects one kind of line ending; a list that was appended to may have two.
  const { data, errors, meta } = Papa.parse(text.replace(/\r\n?/g, '\n'), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim().toLowerCase(),
    transform: (cell) => cell.trim(),
  });
  // An unclosed quote would silently swallow all following rows.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) throw new Error(quoteError.message);

  const missingNames = Object.keys(columns).filter((name) => !meta.fields?.includes(name));
  if (missingNames.length > 0) {
    throw new Error(
      `Columns missing from the first row: ${missingNames.join(', ')}. Expected UTF-8 CSV that starts with its header`,
    );
  }

  const schema = v.object(columns, 'is missing');
  return data.map((row, index) => {
    const result = v.safeParse(schema, row);
    if (result.success) return result.output;
    const [issue] = result.issues;
    throw new Error(`Data row ${index + 1}: column "${v.getDotPath(issue)}" ${issue.message}`);
  });
}

/** Reads a UTF-8 CSV file with a header. Columns other than `columns` are ignored. */
export async function readCsvFile<Columns extends v.ObjectEntries>(
  filePath: string,
  columns: Columns,
): Promise<Row<Columns>[]> {
  try {
    return parseCsv(await readFile(filePath, 'utf8'), columns);
  } catch (cause) {
    throw createFileError(filePath, cause);
  }
}
