import Papa from 'papaparse';

import type { TempoEstimate } from '../../src/tempo/tempoEstimate';

export const CSV_HEADER = 'id,t,status,bpm,confidence,rivals\n';

const formatBpm = (bpm: number) => bpm.toFixed(3);

/** Returns one CSV line. An `id` that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatEstimate(id: string, estimate: TempoEstimate): string {
  const cells = [
    id,
    estimate.timeSeconds.toFixed(2),
    estimate.status,
    estimate.bpm === null ? '' : formatBpm(estimate.bpm),
    // Rounded down, so that 0.499 does not print as a confident 0.5.
    Math.floor(estimate.confidence * 100) / 100,
    estimate.rivals.map(formatBpm).join(' '),
  ];
  return `${Papa.unparse([cells], { escapeFormulae: true })}\n`;
}
