import { execFileSync } from 'node:child_process';
import { reportError } from '../commandLine';
import { checkJavaScriptSize } from './javaScriptSize';
import { writeServiceWorker } from './serviceWorker';

const OUTPUT_DIRECTORY = 'dist';

function exportWebApp(): void {
  const expoArguments = ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    // Relative URLs let one build run from any directory of a server.
    env: { ...process.env, WEB_BASE_URL: '.' },
  });
}

async function buildWebApp(): Promise<void> {
  exportWebApp();
  const precache = await writeServiceWorker(OUTPUT_DIRECTORY);
  console.log(`Precached: ${precache.count} files, ${Math.round(precache.size / 1000)} kB`);
  console.log(`JavaScript: ${checkJavaScriptSize(OUTPUT_DIRECTORY)} kB gzipped`);
}

buildWebApp().catch(reportError);
