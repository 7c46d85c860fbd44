import { clampBpm } from '../../tempo/tempoRange';

const TEMPO_PATTERN = /^(\d+(?:[.,]\d*)?)\s*(?:bpm)?$/i;

/** Returns the nearest whole BPM, or null if `text` is not a tempo within the range. */
export function parseTempo(text: string): number | null {
  const match = TEMPO_PATTERN.exec(text.trim());
  if (!match) return null;
  const bpm = Math.round(Number(match[1].replace(',', '.')));
  return bpm === clampBpm(bpm) ? bpm : null;
}
