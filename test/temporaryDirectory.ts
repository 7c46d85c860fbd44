import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Creates a directory that is removed after the calling test file has run. */
export function createTemporaryDirectory() {
  const directoryPath = mkdtempSync(path.join(tmpdir(), 'tempo-test-'));
  afterAll(() => rmSync(directoryPath, { recursive: true }));

  return {
    path: directoryPath,
    /** Returns the absolute path of the written file. */
    writeFile(relativePath: string, contents: string | Uint8Array): string {
      const filePath = path.join(directoryPath, relativePath);
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, contents);
      return filePath;
    },
  };
}
