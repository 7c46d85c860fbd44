import type { TempoEstimate } from '../../src/tempo/tempoEstimate';
import { formatEstimate } from './estimateCsv';

const ESTIMATE: TempoEstimate = {
  timeSeconds: 3,
  status: 'listening',
  bpm: 127.9834,
  confidence: 0.912,
  rivals: [63.9917, 85.3223],
  songIndex: 0,
};

test('formats a reading', () => {
  expect(formatEstimate('song', ESTIMATE)).toBe('song,3.00,listening,127.983,0.91,63.992 85.322\n');
});

test('does not round a confidence up to 0.5', () => {
  expect(formatEstimate('song', { ...ESTIMATE, confidence: 0.499 })).toContain(',0.49,');
});

test('quotes an id that contains a comma', () => {
  expect(formatEstimate('Hello, Goodbye', ESTIMATE)).toMatch(/^"Hello, Goodbye",3.00,/);
});

test('keeps a spreadsheet from evaluating an id', () => {
  expect(formatEstimate('=1+1', ESTIMATE)).toMatch(/^"'=1\+1",/);
});
