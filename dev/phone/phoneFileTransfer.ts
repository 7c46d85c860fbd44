import type * as DocumentPicker from 'expo-document-picker';
import type { Directory, File } from 'expo-file-system';
import type * as Sharing from 'expo-sharing';
import { ResultAsync } from 'neverthrow';
import type { FileTransfer, PickedFile } from '../../src/services/fileTransfer';

// Android's providers report a CSV file under any of these types.
const CSV_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

interface PhoneFileTransferOptions {
  FileClass: typeof File;
  cacheDirectory: Directory;
  sharing: Pick<typeof Sharing, 'shareAsync'>;
  documentPicker: Pick<typeof DocumentPicker, 'getDocumentAsync'>;
}

export function createPhoneFileTransfer({
  FileClass,
  cacheDirectory,
  sharing,
  documentPicker,
}: PhoneFileTransferOptions): FileTransfer {
  async function shareCsv(fileName: string, text: string): Promise<void> {
    // The file stays in the cache: the receiving app may read it after the sheet has closed.
    const file = new FileClass(cacheDirectory, fileName);
    // As bytes, so that no native string conversion can drop the byte order mark.
    file.write(new TextEncoder().encode(text));
    await sharing.shareAsync(file.uri, { mimeType: 'text/csv' });
  }

  async function pickCsv(): Promise<PickedFile | null> {
    const { assets } = await documentPicker.getDocumentAsync({ type: CSV_MIME_TYPES });
    if (!assets) return null;
    // The picker's own `size` is optional; that of its cached copy is always known.
    const file = new FileClass(assets[0].uri);
    return {
      byteCount: file.size,
      readBytes: () => ResultAsync.fromPromise(file.bytes(), () => 'openFailed'),
    };
  }

  return {
    shareCsv: ResultAsync.fromThrowable(shareCsv, () => 'shareFailed'),
    pickCsv: ResultAsync.fromThrowable(pickCsv, () => 'openFailed'),
  };
}
