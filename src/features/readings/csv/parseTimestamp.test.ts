import { parseTimestamp } from './parseTimestamp';

test.each([
  ['2026-03-14T21:30:05.120Z', '2026-03-14T21:30:05.120Z'],
  ['2026-03-14 21:30:05,12Z', '2026-03-14T21:30:05.120Z'],
  ['2026-03-14T23:30+02:00', '2026-03-14T21:30:00.000Z'],
  ['2026-03-14T16:30:00-0500', '2026-03-14T21:30:00.000Z'],
  ['2026/3/14 9:30', new Date(2026, 2, 14, 9, 30).toISOString()],
  ['2026-03-14', new Date(2026, 2, 14).toISOString()],
])('parses %s', (text, expected) => {
  expect(parseTimestamp(text)).toBe(expected);
});

test.each(['01/02/2026', '2026-02-30', '2026-13-01', '2026-03-14 25:00', '46095', 'today'])(
  'rejects %s',
  (text) => {
    expect(parseTimestamp(text)).toBeNull();
  },
);
