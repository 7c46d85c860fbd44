import { createSelector } from '@reduxjs/toolkit';
import { difference } from 'd3-array';
import * as v from 'valibot';
import { mergeRecords } from '../../storage/mergeRecords';
import { readingSchema, sortNewestFirst, type Reading } from '../readings/reading';
import { readingsLoaded, selectAllReadings } from '../readings/readingsSlice';
import type { StoredFile } from './storedFile';

const uncheckedListSchema = v.object({ readings: v.array(v.unknown()) });

function indexById(readings: Reading[]): Record<string, Reading> {
  return Object.fromEntries(readings.map((reading) => [reading.id, reading]));
}

function hasUniqueIds(readings: Reading[]): boolean {
  return new Set(readings.map(({ id }) => id)).size === readings.length;
}

export const readingsFile: StoredFile<{ readings: Reading[] }> = {
  name: 'readings',
  version: 1,
  schema: v.object({ readings: v.pipe(v.array(readingSchema), v.check(hasUniqueIds)) }),
  salvageContent(json) {
    if (!v.is(uncheckedListSchema, json)) return null;
    const validReadings = json.readings.filter((entry) => v.is(readingSchema, entry));
    return validReadings.length > 0 ? { readings: Object.values(indexById(validReadings)) } : null;
  },
  selectContent: createSelector([selectAllReadings], (readings) => ({ readings })),
  createLoadActions: ({ readings }) => [readingsLoaded(readings)],
  mergeContent({ base, local, stored }) {
    const readingsById = mergeRecords({
      base: indexById(base.readings),
      local: indexById(local.readings),
      stored: indexById(stored.readings),
    });
    return { readings: sortNewestFirst(Object.values(readingsById)) };
  },
  compactChanges: ({ base, local }) => ({
    base: { readings: [...difference(base.readings, local.readings)] },
    local: { readings: [...difference(local.readings, base.readings)] },
  }),
};
