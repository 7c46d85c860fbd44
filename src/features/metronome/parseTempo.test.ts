import { parseTempo } from './parseTempo';

test.each([
  [' 128 ', 128],
  ['127,6', 128],
  ['127.4', 127],
  ['128.', 128],
  ['128 bpm', 128],
  ['90BPM', 90],
  ['40', 40],
  ['220', 220],
])('parses %j as %i', (text, expectedBpm) => {
  expect(parseTempo(text)).toBe(expectedBpm);
});

test.each([
  '',
  'bpm',
  'fast',
  '39',
  '221',
  '220.5',
  '-120',
  '1e2',
  '0x80',
  '12 8',
  '1,2,8',
  '128x',
])('rejects %j', (text) => {
  expect(parseTempo(text)).toBeNull();
});
