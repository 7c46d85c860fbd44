import type { Reading } from '../../src/features/readings/reading';

const NEWEST_TIME_MS = Date.parse('2026-03-14T21:30:00.000Z');
const INTERVAL_MS = 7 * 60_000;

/** Readings with a higher `index` are older. */
export function createReading(index: number, fields: Partial<Reading> = {}): Reading {
  return {
    id: `aaaaaaaa-0000-4000-8000-${String(index).padStart(12, '0')}`,
    bpm: (800 + ((index * 137) % 1000)) / 10,
    source: 'tap',
    confidence: null,
    label: `Track ${index}`,
    createdAt: new Date(NEWEST_TIME_MS - index * INTERVAL_MS).toISOString(),
    ...fields,
  };
}

export function createReadings(labels: string[]): Reading[] {
  return labels.map((label, index) => createReading(index, { label }));
}

export function formatReadingsFile(readings: unknown[]): string {
  return JSON.stringify({ version: 1, readings });
}
