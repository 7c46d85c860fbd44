import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { normalizeLabel } from './label';
import { sortNewestFirst, type Reading } from './reading';

interface ReadingsState {
  /** Newest first. */
  items: Reading[];
  /** What Undo restores, in order of deletion. */
  undoableDeletions: { reading: Reading; index: number }[];
}

const initialState: ReadingsState = { items: [], undoableDeletions: [] };

/** Iterating over the draft would create a proxy for each of thousands of readings. */
function getPlainState(draft: ReadingsState): ReadingsState {
  return original(draft) ?? draft;
}

export const readingsSlice = createSlice({
  name: 'readings',
  initialState,
  reducers: {
    readingsLoaded(state, { payload: readings }: PayloadAction<Reading[]>) {
      state.items = readings;
    },
    readingSaved(state, { payload: reading }: PayloadAction<Reading>) {
      state.items = [reading, ...getPlainState(state).items];
    },
    readingsImported(state, { payload: readings }: PayloadAction<Reading[]>) {
      state.items = sortNewestFirst([...getPlainState(state).items, ...readings]);
    },
    labelEdited(state, { payload }: PayloadAction<Pick<Reading, 'id' | 'label'>>) {
      const index = getPlainState(state).items.findIndex(({ id }) => id === payload.id);
      if (index >= 0) state.items[index].label = normalizeLabel(payload.label);
    },
    readingDeleted(state, { payload: readingId }: PayloadAction<string>) {
      const { items } = getPlainState(state);
      const index = items.findIndex(({ id }) => id === readingId);
      if (index < 0) return;
      state.undoableDeletions.push({ reading: items[index], index });
      state.items = items.filter(({ id }) => id !== readingId);
    },
    deletionsUndone(state) {
      const { items, undoableDeletions } = getPlainState(state);
      const restoredItems = [...items];
      for (const { reading, index } of [...undoableDeletions].reverse()) {
        // An import or another browser tab may have brought the reading back already.
        const isPresent = restoredItems.some(({ id }) => id === reading.id);
        if (!isPresent) restoredItems.splice(index, 0, reading);
      }
      return { items: sortNewestFirst(restoredItems), undoableDeletions: [] };
    },
    undoExpired(state) {
      state.undoableDeletions = [];
    },
    readingsCleared: (): ReadingsState => ({ items: [], undoableDeletions: [] }),
  },
  selectors: {
    selectAllReadings: (state) => state.items,
    selectReadingCount: (state) => state.items.length,
    selectReadingById: (state, readingId: string) => state.items.find(({ id }) => id === readingId),
    selectUndoableDeletions: (state) => state.undoableDeletions,
  },
});

export const {
  readingsLoaded,
  readingSaved,
  readingsImported,
  labelEdited,
  readingDeleted,
  deletionsUndone,
  undoExpired,
  readingsCleared,
} = readingsSlice.actions;
export const { selectAllReadings, selectReadingCount, selectReadingById, selectUndoableDeletions } =
  readingsSlice.selectors;
