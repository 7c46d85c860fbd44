import { BowlbyOne_400Regular } from '@expo-google-fonts/bowlby-one/400Regular';
import { FamiljenGrotesk_500Medium } from '@expo-google-fonts/familjen-grotesk/500Medium';
import { FamiljenGrotesk_700Bold } from '@expo-google-fonts/familjen-grotesk/700Bold';
import { range } from 'd3-array';
import type { Point, Texture } from './artwork';
import {
  drawArc,
  drawCircle,
  drawHalftone,
  drawPolygon,
  drawPolyline,
  drawRadialLines,
  drawRectangle,
} from './paths';
import type { Skin } from './skin';

const PAPER = '#F7EEDA';
const BLUE = '#1B3AA5';
const PINK = '#FF6FB1';
const YELLOW = '#FFE14D';

// The inks are translucent, so each overprint makes a further colour.
const BLUE_ON_PINK = '#1B1972';
const BLUE_ON_YELLOW = '#1B3562';
const PINK_ON_YELLOW = '#FF6240';

/** How far the pink plate is out of register. */
const PINK_OFFSET: Point = { x: 3, y: 2.5 };

const POSTER_FONT = 'BowlbyOne_400Regular';
const outline = { color: BLUE, width: 2 };
const pinkShadow = `${PINK_OFFSET.x}px ${PINK_OFFSET.y}px 0 ${PINK}`;
const onPaper = {
  textColor: BLUE,
  mutedColor: '#4F5FA8',
  accentColor: '#B5125F',
  dangerColor: '#B5125F',
};

function printInOneInk(color: string) {
  return { textColor: color, mutedColor: color, accentColor: color, dangerColor: color };
}

function offsetPinkText(distance: number) {
  return {
    textShadowColor: PINK,
    textShadowOffset: { width: distance, height: distance * 0.8 },
    // Android draws no shadow at a radius of 0.
    textShadowRadius: 0.1,
  };
}

const SPECKLE_TILE_SIZE = 170;

/** Flecks where the ink did not take, scattered by a hash of their index. */
function createSpeckle(color: string, opacity: number): Texture {
  const hash = (value: number) => Math.abs(Math.sin(value) * 10_000) % 1;
  const path = range(1, 130)
    .map((index) =>
      drawCircle(
        { x: SPECKLE_TILE_SIZE * hash(index), y: SPECKLE_TILE_SIZE * hash(index * 7.3) },
        0.3 + 0.5 * hash(index * 3.1),
      ),
    )
    .join('');
  return {
    width: SPECKLE_TILE_SIZE,
    height: SPECKLE_TILE_SIZE,
    shapes: [{ path, fill: color, opacity }],
  };
}

const paperFlecks = createSpeckle(BLUE, 0.22);
const inkFlecks = createSpeckle(PAPER, 0.75);

const gaugePivot = { x: 180, y: 190 };
const padCenter = { x: 150, y: 150 };
const markCenter = { x: 12, y: 12 };
const needlePath = drawPolygon([180, 44], [189, 190], [171, 190]);
const metronomeCase = drawPolygon([104, 12], [156, 12], [216, 288], [44, 288]);
const metronomeBase = drawPolygon([57, 228], [203, 228], [216, 288], [44, 288]);

export const risograph: Skin = {
  name: 'Risograph',
  colorScheme: 'light',
  fonts: { BowlbyOne_400Regular, FamiljenGrotesk_500Medium, FamiljenGrotesk_700Bold },
  text: {
    title: {
      fontFamily: POSTER_FONT,
      fontSize: 22,
      lineHeight: 32,
      letterSpacing: 0.8,
      ...offsetPinkText(1.5),
    },
    heading: { fontFamily: POSTER_FONT, fontSize: 16, lineHeight: 25, letterSpacing: 0.4 },
    action: {
      fontFamily: POSTER_FONT,
      fontSize: 22,
      lineHeight: 32,
      letterSpacing: 1,
      textTransform: 'uppercase',
    },
    label: { fontFamily: 'FamiljenGrotesk_700Bold', fontSize: 16, lineHeight: 20 },
    body: { fontFamily: 'FamiljenGrotesk_500Medium', fontSize: 16, lineHeight: 22 },
    caption: { fontFamily: 'FamiljenGrotesk_700Bold', fontSize: 13, lineHeight: 17 },
  },
  surfaces: {
    screen: { ...onPaper, color: PAPER, radius: 0, texture: paperFlecks },
    tabBar: {
      ...printInOneInk(PAPER),
      accentColor: YELLOW,
      color: BLUE,
      radius: 0,
      texture: createSpeckle(PAPER, 0.3),
    },
    sheet: {
      ...onPaper,
      color: PAPER,
      radius: 4,
      border: outline,
      shadow: pinkShadow,
      texture: paperFlecks,
    },
    card: {
      ...onPaper,
      color: '#FCF6E8',
      radius: 3,
      border: outline,
      shadow: `4px 4px 0 ${YELLOW}`,
    },
    dial: {
      ...printInOneInk(BLUE_ON_YELLOW),
      color: YELLOW,
      radius: 3,
      border: outline,
      shadow: `inset 3px 3px 0 ${PAPER}, 4px 4px 0 ${YELLOW}`,
      texture: inkFlecks,
      cornerOrnament: [
        {
          path:
            drawCircle(markCenter, 3.5) + drawRadialLines(markCenter, 0, 6.5, range(0, 360, 90)),
          stroke: BLUE_ON_YELLOW,
          strokeWidth: 0.8,
        },
      ],
    },
    display: { ...onPaper, mutedColor: '#5869B4', color: '#FCF6E8', radius: 3, border: outline },
    field: { ...onPaper, mutedColor: '#6D7189', color: '#FFFDF6', radius: 3, border: outline },
    button: { ...onPaper, color: '#FCF6E8', radius: 3, border: outline, shadow: pinkShadow },
    primaryButton: {
      ...printInOneInk(BLUE_ON_PINK),
      color: PINK,
      radius: 3,
      border: { ...outline, color: BLUE_ON_PINK },
      shadow: `inset 3px 2.5px 0 ${PAPER}, ${pinkShadow}`,
      texture: inkFlecks,
    },
    activeButton: {
      ...printInOneInk(PAPER),
      color: BLUE,
      radius: 3,
      border: outline,
      shadow: pinkShadow,
      texture: createSpeckle(PAPER, 0.35),
    },
  },
  scrimColor: '#1B3AA5A6',
  lamp: { offColor: '#BFC0CE', onColor: BLUE, accentColor: '#FF4F9F', radius: 99 },
  gauge: {
    size: { width: 360, height: 250 },
    pivot: gaugePivot,
    sweepDegrees: 198,
    radius: 160,
    ticks: [
      { step: 5, length: 7, width: 2.2, color: BLUE_ON_YELLOW },
      { step: 20, length: 13, width: 5, color: BLUE_ON_YELLOW },
    ],
    numeralStep: 20,
    numerals: { radius: 124, fontFamily: POSTER_FONT, fontSize: 15 },
    face: [
      {
        path: drawArc(gaugePivot, 157, -99, 99),
        stroke: PINK_ON_YELLOW,
        strokeWidth: 9,
        opacity: 0.55,
        offset: { x: 1.5, y: -2.5 },
      },
      {
        path: drawHalftone(gaugePivot, 102, 7, (distance, { y }) =>
          y < gaugePivot.y + 28 ? 1.45 - 1.25 * distance : 0,
        ),
        fill: PINK_ON_YELLOW,
      },
      { path: drawPolyline([78, 221], [282, 221]), stroke: BLUE_ON_YELLOW, strokeWidth: 3 },
      { path: drawPolyline([118, 230], [242, 230]), stroke: BLUE_ON_YELLOW, strokeWidth: 3 },
      { path: drawPolyline([154, 239], [206, 239]), stroke: BLUE_ON_YELLOW, strokeWidth: 3 },
    ],
    needle: [
      { path: needlePath, fill: PAPER, stroke: PAPER, strokeWidth: 3, offset: { x: 2, y: 0 } },
      { path: needlePath, fill: BLUE },
    ],
    needleColor: PINK_ON_YELLOW,
    hub: [
      { path: drawCircle(gaugePivot, 19), fill: PAPER, offset: { x: 2, y: 1.5 } },
      { path: drawCircle(gaugePivot, 18), fill: BLUE },
      { path: drawCircle(gaugePivot, 7.5), fill: PAPER },
      { path: drawCircle(gaugePivot, 7), fill: PINK, offset: { x: 1.5, y: 1 } },
    ],
  },
  readout: {
    slantDegrees: 0,
    segmentThickness: 15,
    litLayers: [{ fill: PINK, offset: PINK_OFFSET }, { fill: BLUE }],
    unlitColor: '#F1E8D2',
  },
  pad: {
    face: [
      {
        path: drawHalftone(padCenter, 144, 8, (distance) =>
          distance > 0.56 ? 2.75 - 2.55 * distance : 0,
        ),
        fill: PINK_ON_YELLOW,
      },
      { path: drawCircle(padCenter, 90), fill: PINK },
      { path: drawCircle(padCenter, 85), fill: PAPER, offset: PINK_OFFSET },
      { path: drawCircle(padCenter, 89), stroke: BLUE, strokeWidth: 4 },
    ],
    flash: [{ path: drawCircle(padCenter, 87), fill: PINK }],
    label: { fontFamily: POSTER_FONT, fontSize: 52, color: BLUE, ...offsetPinkText(3) },
  },
  metronome: {
    body: [
      { path: drawCircle({ x: 130, y: 134 }, 122), fill: YELLOW },
      {
        path: drawHalftone({ x: 131, y: 135 }, 119, 7, (_distance, { y }) => (y - 40) / 220),
        fill: PINK_ON_YELLOW,
      },
      { path: metronomeCase, fill: PAPER },
      { path: metronomeCase, fill: PINK, offset: { x: 5, y: 4 } },
      { path: metronomeCase, stroke: BLUE, strokeWidth: 3.5 },
      {
        path: drawPolygon([115, 28], [145, 28], [185, 228], [75, 228]),
        fill: PAPER,
        stroke: BLUE,
        strokeWidth: 2.5,
      },
      {
        path: range(56, 210, 17)
          .map((y) => drawPolyline([119, y], [141, y]))
          .join(''),
        stroke: PINK,
        strokeWidth: 3,
      },
    ],
    rod: [{ path: drawPolyline([130, 24], [130, 244]), stroke: BLUE_ON_PINK, strokeWidth: 6 }],
    weight: [
      { path: drawRectangle(113, -13, 34, 26), fill: PAPER },
      { path: drawRectangle(113, -13, 34, 26), fill: YELLOW, offset: { x: 3.5, y: 3.5 } },
      { path: drawRectangle(113, -13, 34, 26), stroke: BLUE, strokeWidth: 3.5 },
    ],
    weightRange: [54, 192],
    cover: [
      { path: metronomeBase, fill: BLUE, stroke: BLUE, strokeWidth: 3.5 },
      { path: drawCircle({ x: 130, y: 256 }, 11), fill: PAPER },
      { path: drawCircle({ x: 130, y: 256 }, 10), fill: YELLOW, offset: { x: 2, y: 1.5 } },
    ],
    pivot: { x: 130, y: 256 },
    swingDegrees: 25,
  },
};
