import { createSelector } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { readingSchema, sortNewestFirst, type Reading } from '../readings/reading';
import { readingsLoaded, selectAllReadings } from '../readings/readingsSlice';
import type { StoredFile } from './storedFile';

const uncheckedListSchema = v.object({ readings: v.array(v.unknown()) });

function indexById(readings: Reading[]): Map<string, Reading> {
  return new Map(readings.map((reading) => [reading.id, reading]));
}

function hasUniqueIds(readings: Reading[]): boolean {
  return indexById(readings).size === readings.length;
}

function salvageReadings(entries: unknown[]): Reading[] {
  return [...indexById(entries.filter((entry) => v.is(readingSchema, entry))).values()];
}

export const readingsFile: StoredFile<{ readings: Reading[] }> = {
  name: 'readings',
  version: 1,
  schema: v.object({ readings: v.pipe(v.array(readingSchema), v.check(hasUniqueIds)) }),
  salvageContent(json) {
    if (!v.is(uncheckedListSchema, json)) return null;
    const readings = salvageReadings(json.readings);
    return readings.length > 0 ? { readings } : null;
  },
  selectContent: createSelector([selectAllReadings], (readings) => ({ readings })),
  createLoadActions: ({ readings }) => [readingsLoaded(readings)],
  splitContent: ({ readings }) => indexById(readings),
  joinRecords: (records) => ({ readings: sortNewestFirst(salvageReadings([...records.values()])) }),
};
