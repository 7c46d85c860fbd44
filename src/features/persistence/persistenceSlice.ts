import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Recovery, StorageError } from '../../storage/atomicJsonFile';
import { labelEdited, readingSaved, readingsImported } from '../readings/readingsSlice';

export const STORED_FILE_NAMES = ['readings', 'preferences'] as const;
export type StoredFileName = (typeof STORED_FILE_NAMES)[number];

interface FileStatus {
  isLoaded: boolean;
  /** Why the last attempt to load or save failed. */
  error: StorageError | null;
  isErrorDismissed: boolean;
  recovery: Recovery | null;
}

const initialStatus: FileStatus = {
  isLoaded: false,
  error: null,
  isErrorDismissed: false,
  recovery: null,
};

type FileAction<Fields = unknown> = PayloadAction<{ fileName: StoredFileName } & Fields>;

function getNotice(status: FileStatus): Recovery | StorageError | null {
  return (status.isErrorDismissed ? null : status.error) ?? status.recovery;
}

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState: { readings: initialStatus, preferences: initialStatus },
  reducers: {
    fileLoaded(state, { payload }: FileAction<{ recovery: Recovery | null }>) {
      const status = state[payload.fileName];
      status.isLoaded = true;
      status.recovery = payload.recovery ?? status.recovery;
    },
    syncFinished(state, { payload }: FileAction<{ error: StorageError | null }>) {
      const status = state[payload.fileName];
      if (payload.error !== status.error) status.isErrorDismissed = false;
      status.error = payload.error;
    },
    noticeDismissed(state, { payload }: FileAction) {
      const status = state[payload.fileName];
      if (getNotice(status) === status.error) status.isErrorDismissed = true;
      else status.recovery = null;
    },
  },
  extraReducers: (builder) =>
    // More is now at risk than when the user dismissed the error.
    builder.addMatcher(isAnyOf(readingSaved, readingsImported, labelEdited), (state) => {
      state.readings.isErrorDismissed = false;
    }),
  selectors: {
    selectIsLoaded: (state, fileName: StoredFileName) => state[fileName].isLoaded,
    /** True until the first attempt to load has succeeded or failed. */
    selectIsLoading: (state, fileName: StoredFileName) =>
      !state[fileName].isLoaded && state[fileName].error === null,
    selectNotice: (state, fileName: StoredFileName) => getNotice(state[fileName]),
  },
});

export const { fileLoaded, syncFinished, noticeDismissed } = persistenceSlice.actions;
export const { selectIsLoaded, selectIsLoading, selectNotice } = persistenceSlice.selectors;
