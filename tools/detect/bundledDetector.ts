import { compileFunction } from 'node:vm';

import { buildSync } from 'esbuild';

import type { createTempoDetector } from '../../src/tempo/tempoDetector';

function bundleDetector(): typeof createTempoDetector {
  const { outputFiles } = buildSync({
    entryPoints: [require.resolve('../../src/tempo/tempoDetector')],
    bundle: true,
    format: 'iife',
    globalName: 'bundle',
    write: false,
  });
  return compileFunction(`${outputFiles[0].text}\nreturn bundle.createTempoDetector;`)();
}

/**
 * `createTempoDetector`, built from the current source as one bundle. Run module by module, tsx
 * reads every imported constant through a getter, which can triple the detector's CPU time.
 */
export const createBundledDetector = bundleDetector();
