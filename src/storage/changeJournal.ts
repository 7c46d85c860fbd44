import * as v from 'valibot';
import type { JournalStore } from '../services/fileStore';
import { parseFile, serializeFile, type FileFormat } from './fileFormat';
import type { Changes } from './mergeRecords';

/** Holds changes from the moment they are made until they are in the file. */
export class ChangeJournal<Content extends object> {
  private readonly format: FileFormat<Changes<Content>>;

  constructor(
    private readonly journalStore: JournalStore,
    { name, version, schema }: FileFormat<Content>,
  ) {
    this.format = {
      name,
      version,
      schema: v.object({ base: schema, local: schema }),
      salvageContent: () => null,
    };
  }

  readChanges(): Changes<Content> | null {
    const entry = parseFile(this.format, this.journalStore.readEntry(this.format.name));
    return entry.status === 'valid' ? entry.content : null;
  }

  /** Null empties the journal. */
  writeChanges(changes: Changes<Content> | null): void {
    this.journalStore.writeEntry(this.format.name, changes && serializeFile(this.format, changes));
  }
}
