import { execFileSync } from 'node:child_process';
import { reportError } from '../commandLine';
import { checkJavaScriptSize } from './javaScriptSize';
import { writeServiceWorker } from './serviceWorker';

const OUTPUT_DIRECTORY = 'dist';

const EXPORT_ENVIRONMENT = {
  // Relative URLs let one build run from any directory of a server.
  WEB_BASE_URL: '.',
  EXPO_NO_TELEMETRY: '1',
  // Removes unused exports: https://docs.expo.dev/guides/tree-shaking/
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
};

function exportWebApp(): void {
  const expoArguments = ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: { ...process.env, ...EXPORT_ENVIRONMENT },
  });
}

async function buildWebApp(): Promise<void> {
  exportWebApp();
  const precache = await writeServiceWorker(OUTPUT_DIRECTORY);
  console.log(`Precached: ${precache.count} files, ${Math.round(precache.size / 1000)} kB`);
  console.log(`JavaScript: ${checkJavaScriptSize(OUTPUT_DIRECTORY)} kB gzipped`);
}

buildWebApp().catch(reportError);
