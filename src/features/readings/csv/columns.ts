import type { Reading } from '../reading';

export type Field = keyof Reading;

/** In export order. The first heading is written; all are accepted, in any case. */
export const COLUMNS: { field: Field; headings: string[] }[] = [
  { field: 'label', headings: ['Label', 'Title', 'Track title', 'Song', 'Name', 'Track'] },
  { field: 'bpm', headings: ['BPM', 'Tempo', 'Tempo (BPM)'] },
  { field: 'source', headings: ['Source'] },
  { field: 'confidence', headings: ['Confidence'] },
  { field: 'createdAt', headings: ['Date', 'Created at', 'createdAt'] },
  { field: 'id', headings: ['ID'] },
];
