import type { Directory, File } from 'expo-file-system';
import { ResultAsync } from 'neverthrow';
import type { FileStore } from '../../src/services/fileStore';

export function createPhoneFileStore(FileClass: typeof File, directory: Directory): FileStore {
  // `move` repoints a File at its target, so no object is reused.
  const getFile = (name: string) => new FileClass(directory, name);
  return {
    readText: ResultAsync.fromThrowable(
      async (name) => {
        const file = getFile(name);
        // On iOS `text()` throws for a file cut inside a character, which would block its recovery.
        return file.exists ? new TextDecoder().decode(await file.bytes()) : null;
      },
      () => 'readFailed',
    ),
    writeText: ResultAsync.fromThrowable(
      async (name, text) => getFile(name).write(text),
      () => 'writeFailed',
    ),
    moveFile: ResultAsync.fromThrowable(
      (sourceName, targetName) =>
        getFile(sourceName).move(getFile(targetName), { overwrite: true }),
      () => 'writeFailed',
    ),
    // A phone runs one instance of the app.
    runExclusive: (_lockName, task) => task(),
    subscribeToMoves: () => () => undefined,
  };
}
