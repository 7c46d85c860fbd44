import { Result } from 'neverthrow';
import * as v from 'valibot';

export interface FileFormat<Content extends object> {
  /** The file name without its extension. */
  name: string;
  version: number;
  schema: v.GenericSchema<unknown, Content>;
  /** Extracts the valid part of JSON that `schema` rejects; null if there is none. */
  salvageContent(json: unknown): Content | null;
}

export type ParsedFile<Content> =
  | { status: 'valid'; content: Content; text: string }
  | { status: 'damaged'; salvagedContent: Content | null }
  | { status: 'missing' }
  | { status: 'newerVersion' };

const headerSchema = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) });

const parseJson = Result.fromThrowable((text: string): unknown => JSON.parse(text));

export function parseFile<Content extends object>(
  format: FileFormat<Content>,
  text: string | null,
): ParsedFile<Content> {
  if (text === null) return { status: 'missing' };
  const json = parseJson(text).unwrapOr(null);
  if (v.is(headerSchema, json)) {
    if (json.version > format.version) return { status: 'newerVersion' };
    const { success, output } = v.safeParse(format.schema, json);
    if (success) return { status: 'valid', content: output, text };
  }
  return { status: 'damaged', salvagedContent: format.salvageContent(json) };
}

export function serializeFile<Content extends object>(
  { version }: FileFormat<Content>,
  content: Content,
): string {
  return JSON.stringify({ version, ...content });
}
