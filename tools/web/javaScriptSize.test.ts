import { randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkJavaScriptSize } from './javaScriptSize';

let directory: string;

/** Random bytes do not compress. */
function writeRandomFile(path: string, kilobytes: number): void {
  writeFileSync(join(directory, path), randomBytes(kilobytes * 1000));
}

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'tempo-size-'));
  mkdirSync(join(directory, 'static'));
  writeRandomFile('static/index.js', 700);
});
afterEach(() => rmSync(directory, { recursive: true }));

it('counts only scripts', () => {
  writeRandomFile('font.ttf', 100);
  expect(checkJavaScriptSize(directory)).toBe(701);
});

it('fails when the scripts together exceed the limit', () => {
  writeRandomFile('sw.js', 50);
  expect(() => checkJavaScriptSize(directory)).toThrow('751 kB gzipped; the limit is 750 kB');
});
