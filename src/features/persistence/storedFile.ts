import type { UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from '../../app/rootReducer';
import type { FileFormat } from '../../storage/fileFormat';
import type { Records } from '../../storage/recordChanges';
import type { StoredFileName } from './persistenceSlice';

/** A file format together with the part of the store that it holds. */
export interface StoredFile<Content extends object> extends FileFormat<Content> {
  name: StoredFileName;
  /** Must return the same object until the content changes. */
  selectContent(state: RootState): Content;
  createLoadActions(content: Content): UnknownAction[];
  splitContent(content: Content): Records;
  /** The inverse of `splitContent`. It omits invalid records. */
  joinRecords(records: Records): Content;
}
