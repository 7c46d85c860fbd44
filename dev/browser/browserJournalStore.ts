import { Result } from 'neverthrow';
import type { JournalStore } from '../../src/services/fileStore';

const KEY_PREFIX = 'tempo-detector/unsaved/';

// localStorage throws when it is blocked or full. The save itself goes ahead and reports its errors.
const readItem = Result.fromThrowable((key: string) => localStorage.getItem(key));
const writeItem = Result.fromThrowable((key: string, text: string | null) =>
  text === null ? localStorage.removeItem(key) : localStorage.setItem(key, text),
);

export const browserJournalStore: JournalStore = {
  readEntry: (name) => readItem(KEY_PREFIX + name).unwrapOr(null),
  writeEntry: (name, text) => void writeItem(KEY_PREFIX + name, text),
};
