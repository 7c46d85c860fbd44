import * as v from 'valibot';
import type { JournalStore } from '../services/fileStore';
import { parseFile, serializeFile, type FileFormat } from './fileFormat';
import { isChangeApplied, type RecordChange, type Records } from './recordChanges';

const journalSchema = v.object({
  changes: v.array(v.object({ key: v.string(), value: v.optional(v.unknown()) })),
});

/**
 * Holds each record's latest change until it is in the file. All instances of the app share it, so
 * none removes a change unless it has saved or superseded that change.
 */
export class ChangeJournal {
  private readonly format: FileFormat<{ changes: RecordChange[] }>;

  constructor(
    private readonly journalStore: JournalStore,
    { name, version }: { name: string; version: number },
  ) {
    this.format = { name, version, schema: journalSchema, salvageContent: () => null };
  }

  readChanges(): RecordChange[] {
    const entry = parseFile(this.format, this.journalStore.readEntry(this.format.name));
    return entry.status === 'valid' ? entry.content.changes : [];
  }

  addChanges(changes: RecordChange[]): void {
    const changedKeys = new Set(changes.map(({ key }) => key));
    const otherChanges = this.readChanges().filter(({ key }) => !changedKeys.has(key));
    this.writeChanges([...otherChanges, ...changes]);
  }

  removeSavedChanges(savedRecords: Records): void {
    this.writeChanges(
      this.readChanges().filter((change) => !isChangeApplied(savedRecords, change)),
    );
  }

  private writeChanges(changes: RecordChange[]): void {
    const text = changes.length > 0 ? serializeFile(this.format, { changes }) : null;
    this.journalStore.writeEntry(this.format.name, text);
  }
}
