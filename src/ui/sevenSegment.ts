import { drawCircle, drawPolygon } from '../skins/paths';
import type { ReadoutStyle } from '../skins/skin';

type SegmentGeometry = Pick<ReadoutStyle, 'slantDegrees' | 'segmentThickness'>;

const DIGIT_WIDTH = 56;
const DIGIT_HEIGHT = 100;
const DIGIT_PITCH = 68;
const INTEGER_DIGIT_COUNT = 3;
const DECIMAL_POINT_X = 204;
const DECIMAL_DIGIT_X = 216;
const DECIMAL_DIGIT_SCALE = 0.68;
const SEGMENT_GAP = 1.4;
/** Room for the slant, glow and offset layers. */
const MARGIN = { x: 12, y: 6 };

/** End points of each segment as [column, row] on the digit's grid of 2 × 3 corners. */
const SEGMENT_ENDS = {
  a: [0, 0, 1, 0],
  b: [1, 0, 1, 1],
  c: [1, 1, 1, 2],
  d: [0, 2, 1, 2],
  e: [0, 1, 0, 2],
  f: [0, 0, 0, 1],
  g: [0, 1, 1, 1],
};

const LIT_SEGMENTS: Partial<Record<string, string>> = {
  '0': 'abcdef',
  '1': 'bc',
  '2': 'abdeg',
  '3': 'abcdg',
  '4': 'bcfg',
  '5': 'acdfg',
  '6': 'acdefg',
  '7': 'abc',
  '8': 'abcdefg',
  '9': 'abcdfg',
  '-': 'g',
};

/** The hexagon of one segment, in the coordinates of an upright digit. */
function getSegmentOutline(ends: number[], thickness: number): [number, number][] {
  const [startColumn, startRow, endColumn, endRow] = ends;
  const half = thickness / 2;
  const columnPitch = DIGIT_WIDTH - thickness;
  const rowPitch = (DIGIT_HEIGHT - thickness) / 2;
  const x = half + startColumn * columnPitch;
  const y = half + startRow * rowPitch;
  const end =
    (endColumn - startColumn) * columnPitch + (endRow - startRow) * rowPitch - SEGMENT_GAP;
  const outline = [
    [SEGMENT_GAP, 0],
    [SEGMENT_GAP + half, -half],
    [end - half, -half],
    [end, 0],
    [end - half, half],
    [SEGMENT_GAP + half, half],
  ];
  const isHorizontal = startRow === endRow;
  return outline.map(([along, across]) =>
    isHorizontal ? [x + along, y + across] : [x + across, y + along],
  );
}

function drawDigit(character: string, left: number, scale: number, geometry: SegmentGeometry) {
  const shear = Math.tan((geometry.slantDegrees * Math.PI) / 180);
  const transformPoint = ([x, y]: [number, number]): [number, number] => {
    const rise = (DIGIT_HEIGHT - y) * scale;
    return [
      MARGIN.x + left + x * scale + shear * (rise - DIGIT_HEIGHT / 2),
      MARGIN.y + DIGIT_HEIGHT - rise,
    ];
  };
  return Object.entries(SEGMENT_ENDS)
    .filter(([segment]) => LIT_SEGMENTS[character]?.includes(segment))
    .map(([, ends]) => getSegmentOutline(ends, geometry.segmentThickness))
    .map((outline) => drawPolygon(...outline.map(transformPoint)))
    .join('');
}

/** SVG path of the lit segments for `text`, such as "87.5", "128" or "---". */
export function drawSevenSegmentText(text: string, geometry: SegmentGeometry): string {
  const [integerPart, decimalPart] = text.split('.');
  const integerPath = [...integerPart.padStart(INTEGER_DIGIT_COUNT)]
    .map((character, index) => drawDigit(character, index * DIGIT_PITCH, 1, geometry))
    .join('');
  if (!decimalPart) return integerPath;

  const pointRadius = geometry.segmentThickness * 0.46;
  const pointCenter = {
    x: MARGIN.x + DECIMAL_POINT_X - geometry.slantDegrees,
    y: MARGIN.y + DIGIT_HEIGHT - pointRadius,
  };
  return (
    integerPath +
    drawCircle(pointCenter, pointRadius) +
    drawDigit(decimalPart, DECIMAL_DIGIT_X, DECIMAL_DIGIT_SCALE, geometry)
  );
}

export function getSevenSegmentSize(hasDecimalDigit: boolean) {
  const contentWidth = hasDecimalDigit
    ? DECIMAL_DIGIT_X + DIGIT_WIDTH * DECIMAL_DIGIT_SCALE
    : (INTEGER_DIGIT_COUNT - 1) * DIGIT_PITCH + DIGIT_WIDTH;
  return { width: contentWidth + 2 * MARGIN.x, height: DIGIT_HEIGHT + 2 * MARGIN.y };
}
