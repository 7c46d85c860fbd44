import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

const MAX_GZIPPED_KILOBYTES = 750;

/** Returns the gzipped size in kB of all scripts under `directory`, or throws if over the limit. */
export function checkJavaScriptSize(directory: string): number {
  const byteCount = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.js'))
    .reduce((total, path) => total + gzipSync(readFileSync(join(directory, path))).length, 0);
  const kilobytes = Math.ceil(byteCount / 1000);
  if (kilobytes > MAX_GZIPPED_KILOBYTES) {
    throw new Error(
      `JavaScript in ${directory} is ${kilobytes} kB gzipped; the limit is ${MAX_GZIPPED_KILOBYTES} kB.`,
    );
  }
  return kilobytes;
}
