import { createReading } from '../../../test/readings/createReadings';
import { searchReadings } from './search';

const readings = [
  createReading(0, { label: 'Café del Mar', bpm: 127.9 }),
  createReading(1, { label: 'Røyksopp', bpm: 128.4 }),
  createReading(2, { label: "Don't Stop", bpm: 119 }),
  createReading(3, { label: '1999 (edit)', bpm: 90 }),
];

test.each([
  ['CAFE', ['Café del Mar']],
  ['cafe\u0301', ['Café del Mar']],
  ['stóp', ["Don't Stop"]],
  ['royk', ['Røyksopp']],
  ['don’t', ["Don't Stop"]],
  ['mar café', ['Café del Mar']],
  ['(edit', ['1999 (edit)']],
  ['1999', ['1999 (edit)']],
  ['128', ['Café del Mar', 'Røyksopp']],
  ['128 BPM', ['Café del Mar', 'Røyksopp']],
  ['12', ['Café del Mar', 'Røyksopp']],
  ['127.9', ['Café del Mar']],
  ['127,9', ['Café del Mar']],
  ['90-119', ["Don't Stop", '1999 (edit)']],
  ['128 mar', ['Café del Mar']],
  ['28', []],
])('the query %j finds %j', (query, expectedLabels) => {
  expect(searchReadings(readings, query).map(({ label }) => label)).toEqual(expectedLabels);
});

test('a blank query returns the list itself', () => {
  expect(searchReadings(readings, '  ')).toBe(readings);
});
