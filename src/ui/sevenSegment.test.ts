import { drawSevenSegmentText } from './sevenSegment';

const GEOMETRY = { slantDegrees: 6, segmentThickness: 12 };

function listSubpaths(text: string): string[] {
  return drawSevenSegmentText(text, GEOMETRY).split('M').slice(1);
}

test('each digit lights the standard number of segments', () => {
  const segmentCounts = [...'0123456789'].map((digit) => listSubpaths(digit).length);
  expect(segmentCounts).toEqual([6, 2, 5, 5, 4, 5, 6, 3, 7, 6]);
});

test('no two digits look alike', () => {
  const paths = [...'0123456789'].map((digit) => drawSevenSegmentText(digit, GEOMETRY));
  expect(new Set(paths).size).toBe(10);
});

test.each(['127.9', '87.5', '40', '---'])('%s lies exactly on the unlit segments', (text) => {
  expect(listSubpaths('888.8')).toEqual(expect.arrayContaining(listSubpaths(text)));
});

test('the units digit stays in position when the decimal and hundreds appear', () => {
  expect(listSubpaths('187.5')).toEqual(expect.arrayContaining(listSubpaths('87')));
});
