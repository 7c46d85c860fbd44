import { formatBpm, type Reading } from './reading';

/** Characters that Unicode does not decompose, and the quotes that phone keyboards substitute. */
const PLAIN_SPELLINGS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const FOLDED_CHARACTER = new RegExp(`[\u0300-\u036f${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');
const BPM_TERM = /^\d+([.,]\d*)?$/;
const BPM_RANGE_TERM = /^(\d+)-(\d+)$/;

/** Removes case and accents. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_CHARACTER, (character) => PLAIN_SPELLINGS[character] ?? '');
}

interface IndexEntry {
  reading: Reading;
  foldedLabel: string;
}

const indexCache = new WeakMap<Reading[], IndexEntry[]>();

/** Built once for each state of the list. Call it early to keep that work from the first key. */
export function getSearchIndex(readings: Reading[]): IndexEntry[] {
  const index =
    indexCache.get(readings) ??
    readings.map((reading) => ({ reading, foldedLabel: foldText(reading.label) }));
  indexCache.set(readings, index);
  return index;
}

function createBpmPredicate(term: string): (bpm: number) => boolean {
  const range = BPM_RANGE_TERM.exec(term);
  if (range) {
    const [minBpm, maxBpm] = range.slice(1).map(Number);
    return (bpm) => Math.round(bpm) >= minBpm && Math.round(bpm) <= maxBpm;
  }
  if (!BPM_TERM.test(term)) return () => false;
  const digits = term.replace(',', '.');
  return (bpm) => String(Math.round(bpm)) === digits || formatBpm(bpm).startsWith(digits);
}

/** The readings that match every word of `query`, by label, by BPM or by a range such as 120-128. */
export function searchReadings(readings: Reading[], query: string): Reading[] {
  const terms = foldText(query)
    .replace(/(\d)\s*bpm\b/g, '$1')
    .match(/\S+/g);
  if (!terms) return readings;
  let entries = getSearchIndex(readings);
  for (const term of terms) {
    const matchesBpm = createBpmPredicate(term);
    entries = entries.filter(
      ({ reading, foldedLabel }) => foldedLabel.includes(term) || matchesBpm(reading.bpm),
    );
  }
  return entries.map(({ reading }) => reading);
}
