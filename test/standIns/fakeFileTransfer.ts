import { errAsync, okAsync } from 'neverthrow';
import type { FileTransfer } from '../../src/services/fileTransfer';

export class FakeFileTransfer implements FileTransfer {
  isFailing = false;
  /** The content of the file that the user picks; null if they cancel. */
  pickedBytes: Uint8Array | null = null;
  readCount = 0;
  readonly sharedFiles: { fileName: string; text: string }[] = [];

  shareCsv(fileName: string, text: string) {
    if (this.isFailing) return errAsync('shareFailed' as const);
    this.sharedFiles.push({ fileName, text });
    return okAsync();
  }

  pickCsv() {
    if (this.isFailing) return errAsync('openFailed' as const);
    const bytes = this.pickedBytes;
    if (!bytes) return okAsync(null);
    return okAsync({
      byteCount: bytes.length,
      readBytes: () => okAsync(bytes).andTee(() => (this.readCount += 1)),
    });
  }
}
