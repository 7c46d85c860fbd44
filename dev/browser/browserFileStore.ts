import { ResultAsync } from 'neverthrow';
import type { FileStore, FileStoreError } from '../../src/services/fileStore';
import { browserJournalStore } from './browserJournalStore';

declare global {
  interface FileSystemFileHandle {
    /** Implemented for the origin private file system, but not yet in TypeScript's DOM types. */
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

async function readText(name: string): Promise<string | null> {
  const directory = await navigator.storage.getDirectory();
  const handle = await directory.getFileHandle(name).catch((error: unknown) => {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  });
  return handle && (await handle.getFile()).text();
}

async function writeText(name: string, text: string): Promise<void> {
  const directory = await navigator.storage.getDirectory();
  const handle = await directory.getFileHandle(name, { create: true });
  // Piping closes the file on success and aborts it on failure, which releases its lock.
  await new Blob([text]).stream().pipeTo(await handle.createWritable());
}

/** Rejects on an insecure origin and in the private windows of some browsers. */
async function runWithLock<Value>(lockName: string, task: () => PromiseLike<Value>) {
  return navigator.locks.request(lockName, async () => {
    await navigator.storage.getDirectory();
    return task();
  });
}

/** Files in the origin private file system, which all tabs of the app share. */
export function createBrowserFileStore(): FileStore {
  const moveChannel = new BroadcastChannel('file-moves');

  async function moveFile(sourceName: string, targetName: string): Promise<void> {
    const directory = await navigator.storage.getDirectory();
    const handle = await directory.getFileHandle(sourceName);
    await handle.move(directory, targetName);
    moveChannel.postMessage(targetName);
  }

  return {
    readText: ResultAsync.fromThrowable(readText, () => 'readFailed'),
    writeText: ResultAsync.fromThrowable(writeText, () => 'writeFailed'),
    moveFile: ResultAsync.fromThrowable(moveFile, () => 'writeFailed'),
    runExclusive: (lockName, task) =>
      ResultAsync.fromPromise(
        runWithLock(lockName, task),
        (): FileStoreError => 'storageUnavailable',
      ).andThen((result) => result),
    subscribeToMoves(listener) {
      const handleMessage = ({ data }: MessageEvent<string>) => listener(data);
      moveChannel.addEventListener('message', handleMessage);
      return () => moveChannel.removeEventListener('message', handleMessage);
    },
    journalStore: browserJournalStore,
  };
}
