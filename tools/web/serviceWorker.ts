import { join } from 'node:path';
import { generateSW, type BuildResult } from 'workbox-build';

/** Writes `sw.js`, which precaches the files of the web app in `directory`. */
export async function writeServiceWorker(directory: string): Promise<BuildResult> {
  const result = await generateSW({
    swDest: join(directory, 'sw.js'),
    globDirectory: directory,
    globPatterns: ['**/*'],
    // Replaces the default, which skips the fonts under assets/node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 8_000_000,
    // A content hash in the name lets the worker reuse the copy that the page has just fetched.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    ignoreURLParametersMatching: [/.*/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    // A waiting worker would keep serving the old version until every tab had been closed.
    skipWaiting: true,
  });
  // Workbox only warns when it leaves a file out.
  if (result.warnings.length > 0) throw new Error(result.warnings.join('\n'));
  return result;
}
