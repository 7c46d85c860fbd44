import { getDocumentAsync } from 'expo-document-picker';
import { ResultAsync } from 'neverthrow';
import type { FileTransfer, PickedFile } from '../../src/services/fileTransfer';

/** Safari reads the URL only after the user has confirmed the download. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

async function downloadCsv(fileName: string, text: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_URL_LIFETIME_MS);
}

async function pickCsv(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: ['.csv', '.tsv', 'text/*'], base64: false });
  if (!assets?.[0].file) return null;
  const { file, uri } = assets[0];
  URL.revokeObjectURL(uri);
  return {
    byteCount: file.size,
    readBytes: ResultAsync.fromThrowable(
      async () => new Uint8Array(await file.arrayBuffer()),
      () => 'openFailed',
    ),
  };
}

export function createBrowserFileTransfer(): FileTransfer {
  return {
    shareCsv: ResultAsync.fromThrowable(downloadCsv, () => 'shareFailed'),
    pickCsv: ResultAsync.fromThrowable(pickCsv, () => 'openFailed'),
  };
}
