import * as v from 'valibot';
import { convertToSingleLine } from '../label';
import { readingSchema, roundBpm } from '../reading';
import { parseTimestamp } from './parseTimestamp';
import { unescapeCellText } from './textEscaping';

const { entries } = readingSchema;

const decimalSchema = v.pipe(
  v.string(),
  v.regex(/^\d*[.,]?\d+$/),
  v.transform((text) => Number(text.replace(',', '.'))),
);

/** Parses the cells of one row, by field. An empty cell is undefined; only the BPM is required. */
export const rowSchema = v.object({
  label: v.optional(
    v.pipe(v.string(), v.transform(unescapeCellText), v.transform(convertToSingleLine)),
    '',
  ),
  bpm: v.pipe(
    v.string(),
    v.transform((text) => text.replace(/\s*bpm$/i, '')),
    decimalSchema,
    v.transform(roundBpm),
    entries.bpm,
  ),
  source: v.optional(v.pipe(v.string(), v.toLowerCase(), entries.source), 'tap'),
  confidence: v.optional(v.pipe(decimalSchema, v.unwrap(entries.confidence))),
  createdAt: v.optional(v.pipe(v.string(), v.transform(parseTimestamp), entries.createdAt)),
  // A list from another program may number its rows under this heading.
  id: v.fallback(v.optional(v.pipe(entries.id, v.toLowerCase())), undefined),
});

export type CsvRow = v.InferOutput<typeof rowSchema>;
