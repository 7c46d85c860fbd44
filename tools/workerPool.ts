import { availableParallelism } from 'node:os';

import { SingleBar } from 'cli-progress';
import { Piscina } from 'piscina';

export interface WorkerJob<Task> {
  /** Absolute path of a module whose default export handles one task. */
  workerPath: string;
  tasks: Task[];
  /** Shown beside the progress bar, which is drawn only if stderr is a terminal. */
  label: string;
}

/** Runs the tasks on all cores and yields each outcome, in task order, as soon as it is known. */
export async function* streamFromWorkers<Task, Result>({
  workerPath,
  tasks,
  label,
}: WorkerJob<Task>): AsyncGenerator<PromiseSettledResult<Result>> {
  if (tasks.length === 0) return;
  const threadCount = Math.min(tasks.length, availableParallelism());
  const pool = new Piscina<Task, Result>({
    filename: workerPath,
    minThreads: threadCount,
    maxThreads: threadCount,
    // By default a task that finds every thread busy moves to the end of the queue.
    stricterFIFO: true,
  });
  const progressBar = new SingleBar({
    format: `${label} [{bar}] {value}/{total}`,
    clearOnComplete: true,
    // Leaves the terminal's wrapping mode alone, so that Ctrl+C cannot leave it changed.
    linewrap: true,
  });

  let finishedCount = 0;
  const pendingOutcomes = tasks.map((task) =>
    Promise.allSettled([pool.run(task)]).finally(() => progressBar.update(++finishedCount)),
  );
  try {
    for (const pendingOutcome of pendingOutcomes) {
      progressBar.start(tasks.length, finishedCount);
      const [outcome] = await pendingOutcome;
      // Erases the bar, because the caller may print to the same terminal.
      progressBar.stop();
      yield outcome;
    }
  } finally {
    progressBar.stop();
    await pool.destroy();
  }
}

/** Runs the tasks on all cores and returns the results in task order. Rejects if a task fails. */
export async function mapInWorkers<Task, Result>(job: WorkerJob<Task>): Promise<Result[]> {
  const results: Result[] = [];
  for await (const outcome of streamFromWorkers<Task, Result>(job)) {
    if (outcome.status === 'rejected') throw outcome.reason;
    results.push(outcome.value);
  }
  return results;
}
