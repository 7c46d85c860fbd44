import path from 'node:path';

import { build } from 'esbuild';

import { CACHE_DIRECTORY } from './cacheDirectory';

/**
 * Bundles `modulePath` with every project file it imports, and returns the bundle's path, which
 * contains a hash of its code. A bundle avoids the getter through which tsx reads each import.
 */
export async function bundleWorker(modulePath: string): Promise<string> {
  const { metafile } = await build({
    entryPoints: [modulePath],
    entryNames: '[name]-[hash]',
    outdir: CACHE_DIRECTORY,
    bundle: true,
    minify: true,
    metafile: true,
    packages: 'external',
    platform: 'node',
  });
  return path.resolve(Object.keys(metafile.outputs)[0]);
}
