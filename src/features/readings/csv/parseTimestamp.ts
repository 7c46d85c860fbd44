const TIMESTAMP =
  /^(\d{4})[-/](\d\d?)[-/](\d\d?)(?:[T ](\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(Z|[+-]\d\d:?\d\d)?)?$/;

/**
 * Converts a year-first date, with an optional time and zone, to an ISO timestamp. Without a zone
 * it is local time. Returns null for anything else: 01/02/2027 has two meanings.
 */
export function parseTimestamp(text: string): string | null {
  const match = TIMESTAMP.exec(text);
  if (!match) return null;
  const [year, month, day, hours, minutes, seconds] = match
    .slice(1, 7)
    .map((digits = '') => digits.padStart(2, '0'));
  const [fraction = '', zone = ''] = match.slice(7);
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const offset = zone.replace(/(\d\d)(\d\d)/, '$1:$2');
  const date = `${year}-${month}-${day}`;
  // Date rolls 30 February over into March.
  if (new Date(date).getUTCDate() !== Number(day)) return null;
  // toJSON gives null for an invalid time, where toISOString throws.
  return new Date(`${date}T${hours}:${minutes}:${seconds}.${milliseconds}${offset}`).toJSON();
}
