import type { UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from '../../app/rootReducer';
import type { FileFormat } from '../../storage/fileFormat';
import type { Changes, MergeInput } from '../../storage/mergeRecords';
import type { StoredFileName } from './persistenceSlice';

/** A file format together with the part of the store that it holds. */
export interface StoredFile<Content extends object> extends FileFormat<Content> {
  name: StoredFileName;
  /** Must return the same object until the content changes. */
  selectContent(state: RootState): Content;
  createLoadActions(content: Content): UnknownAction[];
  mergeContent(input: MergeInput<Content>): Content;
  /** A smaller pair that merges to the same result. */
  compactChanges(changes: Changes<Content>): Changes<Content>;
}
