import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { build } from 'esbuild';

import { streamFromWorkers, type WorkerJob } from '../../workerPool';
import type { Example } from './example';

const CACHE_DIRECTORY = path.join(__dirname, '../../../.cache/fit');

/** Returns the code of `modulePath` and of every project file it imports, without comments. */
async function bundleSource(modulePath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [modulePath],
    bundle: true,
    minify: true,
    packages: 'external',
    platform: 'node',
    write: false,
  });
  return outputFiles[0].text;
}

/** Runs the tasks of `job`, except those that the same code has already run. */
export async function renderWithCache<Task>(job: WorkerJob<Task>): Promise<Example[]> {
  const sourceHash = createHash('sha256').update(await bundleSource(job.workerPath));
  const getCachePath = (task: Task) =>
    path.join(CACHE_DIRECTORY, sourceHash.copy().update(JSON.stringify(task)).digest('hex'));

  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const tasks = job.tasks.filter((task) => !existsSync(getCachePath(task)));
  let taskIndex = 0;
  for await (const outcome of streamFromWorkers<Task, Example[]>({ ...job, tasks })) {
    if (outcome.status === 'rejected') throw outcome.reason;
    const cachePath = getCachePath(tasks[taskIndex++]);
    await writeFile(`${cachePath}.tmp`, serialize(outcome.value));
    await rename(`${cachePath}.tmp`, cachePath);
  }

  const examples: Example[] = [];
  for (const task of job.tasks) examples.push(...deserialize(await readFile(getCachePath(task))));
  return examples;
}
