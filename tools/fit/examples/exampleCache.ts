import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { streamFromWorkers, type WorkerJob } from '../../workerPool';
import { CACHE_DIRECTORY } from '../cacheDirectory';
import { bundleWorker } from '../workerBundle';
import type { Example } from './example';

/** Runs the tasks of `job`, except those that the same code has already run. */
export async function renderWithCache<Task>(job: WorkerJob<Task>): Promise<Example[]> {
  const workerPath = await bundleWorker(job.workerPath);
  const getCachePath = (task: Task) => {
    const key = JSON.stringify([path.basename(workerPath), task]);
    return path.join(CACHE_DIRECTORY, createHash('sha256').update(key).digest('hex'));
  };

  const tasks = job.tasks.filter((task) => !existsSync(getCachePath(task)));
  let taskIndex = 0;
  for await (const outcome of streamFromWorkers<Task, Example[]>({ ...job, workerPath, tasks })) {
    if (outcome.status === 'rejected') throw outcome.reason;
    const cachePath = getCachePath(tasks[taskIndex++]);
    await writeFile(`${cachePath}.tmp`, serialize(outcome.value));
    await rename(`${cachePath}.tmp`, cachePath);
  }

  const examples: Example[] = [];
  for (const task of job.tasks) examples.push(...deserialize(await readFile(getCachePath(task))));
  return examples;
}
