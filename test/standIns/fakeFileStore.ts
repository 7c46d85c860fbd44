import { errAsync, okAsync, ResultAsync } from 'neverthrow';
import type { FileStore, FileStoreError, JournalStore } from '../../src/services/fileStore';

/** What outlives an instance of the app, and what two instances share. */
export class FakeDisk {
  readonly files: Map<string, string>;
  readonly lockQueues = new Map<string, Promise<unknown>>();

  constructor(files: Record<string, string> = {}) {
    this.files = new Map(Object.entries(files));
  }
}

export function createFakeJournalStore(): JournalStore {
  const entries = new Map<string, string | null>();
  return {
    readEntry: (name) => entries.get(name) ?? null,
    writeEntry: (name, text) => void entries.set(name, text),
  };
}

/** Works as a phone does: a write truncates and then fills, a move deletes and then renames. */
export class FakeFileStore implements FileStore {
  journalStore?: JournalStore;
  isDiskFull = false;
  isUnreadable = false;
  /** The number of steps that may change the disk before the process counts as killed. */
  stepLimit = Infinity;
  stepCount = 0;
  isKilled = false;
  private readonly moveListeners = new Set<(targetName: string) => void>();

  constructor(readonly disk = new FakeDisk()) {}

  readText(name: string): ResultAsync<string | null, FileStoreError> {
    if (this.isUnreadable || this.isKilled) return errAsync('readFailed');
    return okAsync(this.disk.files.get(name) ?? null);
  }

  writeText(name: string, text: string) {
    const lengths = [0, text.length / 2, text.length];
    const steps = lengths.map((length) => () => this.disk.files.set(name, text.slice(0, length)));
    if (!this.isDiskFull) return this.runSteps(steps);
    return this.runSteps(steps.slice(0, -1)).andThen(() => errAsync('writeFailed' as const));
  }

  moveFile(sourceName: string, targetName: string) {
    const { files } = this.disk;
    const text = files.get(sourceName);
    if (text === undefined) return errAsync('writeFailed' as const);
    return this.runSteps([
      () => files.delete(targetName),
      () => files.set(targetName, text).delete(sourceName),
    ]);
  }

  runExclusive<Value, Failure>(lockName: string, task: () => ResultAsync<Value, Failure>) {
    const result = Promise.resolve(this.disk.lockQueues.get(lockName)).then(task);
    this.disk.lockQueues.set(lockName, result);
    return new ResultAsync(result);
  }

  subscribeToMoves(listener: (targetName: string) => void) {
    this.moveListeners.add(listener);
    return () => void this.moveListeners.delete(listener);
  }

  /** Delivers the report of a move by another instance. */
  emitMove(targetName: string) {
    for (const listener of this.moveListeners) listener(targetName);
  }

  private runSteps(steps: (() => unknown)[]): ResultAsync<void, FileStoreError> {
    for (const runStep of steps) {
      this.isKilled ||= this.stepCount >= this.stepLimit;
      if (this.isKilled) return errAsync('writeFailed');
      runStep();
      this.stepCount += 1;
    }
    return okAsync();
  }
}
