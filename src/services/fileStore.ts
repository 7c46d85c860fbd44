import type { ResultAsync } from 'neverthrow';

/** `storageUnavailable` is permanent: the platform gives the app no storage at all. */
export type FileStoreError = 'storageUnavailable' | 'readFailed' | 'writeFailed';

/** Short texts that are stored before the call returns, on a best-effort basis. */
export interface JournalStore {
  readEntry(name: string): string | null;
  /** Null removes the entry. */
  writeEntry(name: string, text: string | null): void;
}

/** Text files in the app's private directory. No operation is atomic or synced to disk. */
export interface FileStore {
  /** Null if the file does not exist. Invalid UTF-8 is replaced, not reported. */
  readText(name: string): ResultAsync<string | null, FileStoreError>;
  /** Creates or truncates the file. A failure may leave it half written. */
  writeText(name: string, text: string): ResultAsync<void, FileStoreError>;
  /** Replaces the target. A failure may leave the target deleted and the source in place. */
  moveFile(sourceName: string, targetName: string): ResultAsync<void, FileStoreError>;
  /** Runs `task` while no other instance of the app, such as a browser tab, holds `lockName`. */
  runExclusive<Value, Failure>(
    lockName: string,
    task: () => ResultAsync<Value, Failure>,
  ): ResultAsync<Value, Failure | FileStoreError>;
  /** Reports the target of each move by another instance. Returns the function that unsubscribes. */
  subscribeToMoves(listener: (targetName: string) => void): () => void;
  /** Present where the app can end with no time to finish a save, as a closing browser tab does. */
  journalStore?: JournalStore;
}
