import type { ResultAsync } from 'neverthrow';

export interface PickedFile {
  byteCount: number;
  readBytes(): ResultAsync<Uint8Array, 'openFailed'>;
}

/** Moves CSV files between the app and the user's other apps. */
export interface FileTransfer {
  /** Opens the share sheet, or starts a download. Cancelling is not an error. */
  shareCsv(fileName: string, text: string): ResultAsync<void, 'shareFailed'>;
  /** Null if the user cancels. */
  pickCsv(): ResultAsync<PickedFile | null, 'openFailed'>;
}
