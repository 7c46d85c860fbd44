export const READING_SOURCES = ['live', 'tap'] as const;

export interface Reading {
  /** A UUID. */
  id: string;
  /** Rounded to one decimal place. */
  bpm: number;
  source: (typeof READING_SOURCES)[number];
  /** From 0 to 1; null for a tapped tempo. */
  confidence: number | null;
  label: string;
  /** As `Date.prototype.toISOString` writes it, so that string order is time order. */
  createdAt: string;
}

export function roundBpm(bpm: number): number {
  return Number(formatBpm(bpm));
}

export function formatBpm(bpm: number): string {
  return bpm.toFixed(1);
}
