export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Wraps `cause` in an error whose message starts with the file that it concerns. */
export function createFileError(filePath: string, cause: unknown): Error {
  return new Error(`${filePath}: ${getErrorMessage(cause)}`, { cause });
}
