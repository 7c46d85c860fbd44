import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Besley_700Bold } from '@expo-google-fonts/besley/700Bold';
import { range } from 'd3-array';
import type { Gradient, Point, Shape, Texture } from './artwork';
import {
  drawArc,
  drawCircle,
  drawPolygon,
  drawPolyline,
  drawRadialLines,
  drawRectangle,
} from './paths';
import type { Skin } from './skin';

const WALNUT = '#382316';
const IVORY = '#F3E8CE';
const INK = '#2A1C12';
const AMBER = '#FFB43B';
const BRASS = '#C9A052';
const DARK_BRASS = '#8A6A2F';
const VERMILION = '#B3301B';

const brassPlate: Gradient = {
  direction: 'diagonal',
  colors: ['#F7E3A6', '#D3A955', '#94702F', '#C9A052'],
};
const bakelite: Gradient = { direction: 'diagonal', colors: ['#4A392E', '#21160F', '#120B07'] };

const onWalnut = {
  textColor: IVORY,
  mutedColor: '#CDB796',
  accentColor: AMBER,
  dangerColor: '#FF9F88',
};
const onIvory = {
  textColor: INK,
  mutedColor: '#66513A',
  accentColor: '#7A4A00',
  dangerColor: VERMILION,
};

const GRAIN_TILE = { width: 520, height: 260 };

/** Whole sine periods on both axes, so that the tile repeats without a seam. */
function drawGrainLine(y: number): string {
  const rowPhase = (2 * Math.PI * y) / GRAIN_TILE.height;
  return drawPolyline(
    ...range(0, GRAIN_TILE.width + 1, 20).map((x): [number, number] => {
      const phase = (2 * Math.PI * x) / GRAIN_TILE.width;
      const wave = 11 * Math.sin(phase + rowPhase) + 3 * Math.sin(3 * phase - 2 * rowPhase);
      return [x, y + wave * Math.sin(rowPhase / 2)];
    }),
  );
}

function drawGrain(spacing: number): string {
  return range(spacing / 2, GRAIN_TILE.height - 1, spacing)
    .map((y) => drawGrainLine(y + 0.4 * spacing * Math.sin(y * y)))
    .join('');
}

const walnutGrain: Texture = {
  ...GRAIN_TILE,
  shapes: [
    { path: drawGrain(43), stroke: '#6B4225', strokeWidth: 15, opacity: 0.14 },
    { path: drawGrain(17), stroke: '#170C05', strokeWidth: 3, opacity: 0.17 },
    { path: drawGrain(5), stroke: '#170C05', strokeWidth: 0.8, opacity: 0.3 },
    { path: drawGrain(11), stroke: '#8A5A33', strokeWidth: 0.6, opacity: 0.2 },
  ],
};

function drawScrew(center: Point, radius: number): Shape[] {
  return [
    { path: drawCircle(center, radius), fill: brassPlate, stroke: '#5E4519', strokeWidth: 0.7 },
    {
      path: drawRadialLines(center, 0, radius * 0.8, [55, 235]),
      stroke: '#4A3512',
      strokeWidth: radius / 4,
    },
  ];
}

const gaugePivot = { x: 180, y: 184 };
const padCenter = { x: 150, y: 150 };
const needlePath = drawPolygon([179.2, 28], [180.8, 28], [183, 184], [177, 184]);
const KEY_BEVEL = 'inset 0 1px 0 #FFFFFF40, inset 0 -3px 0 #00000040, 0 2px 4px #00000080';

export const classic: Skin = {
  name: 'Classic',
  colorScheme: 'dark',
  fonts: { Barlow_500Medium, Barlow_600SemiBold, Besley_700Bold },
  text: {
    title: { fontFamily: 'Besley_700Bold', fontSize: 24, lineHeight: 32 },
    heading: { fontFamily: 'Besley_700Bold', fontSize: 18, lineHeight: 25 },
    action: { fontFamily: 'Besley_700Bold', fontSize: 22, lineHeight: 30, letterSpacing: 0.4 },
    label: { fontFamily: 'Barlow_600SemiBold', fontSize: 16, lineHeight: 20, letterSpacing: 0.2 },
    body: { fontFamily: 'Barlow_500Medium', fontSize: 16, lineHeight: 22 },
    caption: { fontFamily: 'Barlow_600SemiBold', fontSize: 13, lineHeight: 17, letterSpacing: 0.4 },
  },
  surfaces: {
    screen: { ...onWalnut, color: WALNUT, radius: 0, texture: walnutGrain },
    tabBar: { ...onWalnut, color: '#1D120B', radius: 0, shadow: `0 -1px 0 ${DARK_BRASS}` },
    sheet: {
      ...onWalnut,
      color: WALNUT,
      radius: 18,
      texture: walnutGrain,
      border: { color: DARK_BRASS, width: 1 },
    },
    card: {
      ...onWalnut,
      color: '#24160D',
      radius: 12,
      border: { color: '#5B4322', width: 1 },
      shadow: '0 1px 0 #FFFFFF14',
    },
    dial: {
      ...onIvory,
      color: IVORY,
      radius: 16,
      border: { color: BRASS, width: 3 },
      shadow:
        'inset 0 0 0 1px #6B4F1E, inset 0 4px 10px #3A230F59, inset 0 0 56px #B98A3C47, 0 0 0 1px #4A3512, 0 3px 8px #00000099',
      cornerOrnament: drawScrew({ x: 12, y: 12 }, 4.5),
    },
    display: {
      ...onWalnut,
      textColor: AMBER,
      mutedColor: '#B07C2B',
      color: '#130A04',
      radius: 12,
      border: { color: DARK_BRASS, width: 2 },
      shadow: 'inset 0 3px 10px #000000, inset 0 0 44px #FF8A0017, 0 1px 0 #FFFFFF1F',
    },
    field: { ...onIvory, color: IVORY, radius: 8, border: { color: BRASS, width: 2 } },
    button: {
      ...onWalnut,
      color: '#21150D',
      radius: 10,
      border: { color: '#6E5427', width: 1 },
      shadow: 'inset 0 1px 0 #FFFFFF1F, inset 0 -3px 0 #00000066, 0 2px 3px #00000066',
    },
    primaryButton: {
      textColor: INK,
      mutedColor: INK,
      accentColor: INK,
      dangerColor: INK,
      color: '#D6AC57',
      radius: 12,
      border: { color: '#5E4519', width: 1 },
      shadow: `inset 0 14px 16px -8px #FFF3C9B3, inset 0 -14px 16px -8px #7A521799, ${KEY_BEVEL}`,
    },
    activeButton: {
      textColor: '#FFF6E3',
      mutedColor: '#FFF6E3',
      accentColor: '#FFF6E3',
      dangerColor: '#FFF6E3',
      color: VERMILION,
      radius: 12,
      border: { color: '#4E1208', width: 1 },
      shadow: `inset 0 14px 16px -10px #FF8A6699, inset 0 -14px 16px -8px #4E120899, ${KEY_BEVEL}`,
    },
  },
  scrimColor: '#0C0603B8',
  lamp: { offColor: '#6B5233', onColor: AMBER, accentColor: '#FF6A45', radius: 99 },
  gauge: {
    size: { width: 360, height: 256 },
    pivot: gaugePivot,
    sweepDegrees: 216,
    radius: 160,
    ticks: [
      { step: 2, length: 7, width: 0.7, color: INK },
      { step: 10, length: 12, width: 1.3, color: INK },
      { step: 20, length: 17, width: 2.4, color: INK },
    ],
    numeralStep: 20,
    numerals: { radius: 123, fontFamily: 'Besley_700Bold', fontSize: 15 },
    tempoTerms: { radius: 86, fontFamily: 'Barlow_600SemiBold', fontSize: 10 },
    face: [
      { path: drawArc(gaugePivot, 160, -108, 108), stroke: INK, strokeWidth: 1.3 },
      { path: drawArc(gaugePivot, 164.5, -108, 108), stroke: DARK_BRASS, strokeWidth: 0.8 },
      { path: drawArc(gaugePivot, 86, -103, 103), stroke: BRASS, strokeWidth: 19, opacity: 0.3 },
    ],
    needle: [
      { path: needlePath, fill: INK, opacity: 0.16, offset: { x: 2.5, y: 2 } },
      { path: needlePath, fill: VERMILION },
      { path: drawPolygon([177, 184], [183, 184], [186, 222], [174, 222]), fill: INK },
    ],
    needleColor: VERMILION,
    hub: [
      { path: drawCircle(gaugePivot, 23), fill: INK, opacity: 0.2, offset: { x: 1, y: 2.5 } },
      { path: drawCircle(gaugePivot, 22), fill: brassPlate },
      { path: drawCircle(gaugePivot, 18.5), fill: bakelite },
      ...drawScrew(gaugePivot, 7),
    ],
  },
  readout: {
    slantDegrees: 6,
    segmentThickness: 11.5,
    litLayers: [
      { stroke: '#FF8A00', strokeWidth: 10, opacity: 0.07 },
      { stroke: '#FF8A00', strokeWidth: 4.5, opacity: 0.16 },
      { fill: AMBER },
    ],
    unlitColor: '#26170A',
  },
  pad: {
    face: [
      {
        path: drawRadialLines(padCenter, 134, 140, range(0, 360, 6)),
        stroke: INK,
        strokeWidth: 0.8,
      },
      {
        path: drawRadialLines(padCenter, 130, 140, range(0, 360, 30)),
        stroke: INK,
        strokeWidth: 2,
      },
      { path: drawCircle(padCenter, 121), fill: INK, opacity: 0.22, offset: { x: 1, y: 4 } },
      { path: drawCircle(padCenter, 120), fill: brassPlate, stroke: '#5E4519', strokeWidth: 1 },
      {
        path: drawRadialLines(padCenter, 112, 119, range(0, 360, 3)),
        stroke: '#5E4519',
        strokeWidth: 1,
        opacity: 0.55,
      },
      { path: drawCircle(padCenter, 106), fill: '#0E0804' },
      { path: drawCircle(padCenter, 102), fill: bakelite },
      { path: drawCircle(padCenter, 90), stroke: BRASS, strokeWidth: 0.8, opacity: 0.6 },
    ],
    flash: [
      { path: drawCircle(padCenter, 102), fill: AMBER, opacity: 0.3 },
      { path: drawCircle(padCenter, 104), stroke: AMBER, strokeWidth: 6 },
    ],
    label: { fontFamily: 'Besley_700Bold', fontSize: 50, color: IVORY },
  },
  metronome: {
    body: [
      { path: drawRectangle(52, 288, 24, 9) + drawRectangle(184, 288, 24, 9), fill: brassPlate },
      {
        path: drawPolygon([101, 20], [130, 6], [159, 20], [218, 280], [42, 280]),
        fill: { direction: 'horizontal', colors: ['#6E3F1E', '#A96B38', '#8C5229', '#5A3016'] },
        stroke: '#1D1008',
        strokeWidth: 1.5,
      },
      {
        path: range(-4, 5)
          .map((index) => drawPolyline([130 + index * 6.4, 22], [130 + index * 20, 278]))
          .join(''),
        stroke: '#3D1F0C',
        strokeWidth: 0.7,
        opacity: 0.4,
      },
      { path: drawPolygon([101, 20], [130, 6], [159, 20]), fill: brassPlate },
      {
        path: drawPolygon([111, 31], [149, 31], [187, 222], [73, 222]),
        fill: { direction: 'vertical', colors: ['#DCCBA2', IVORY, IVORY, '#E6D6B0'] },
        stroke: brassPlate,
        strokeWidth: 2.5,
      },
      {
        path: range(52, 200, 7)
          .map((y, index) => drawPolyline([130, y], [index % 2 === 0 ? 117 : 143, y]))
          .join(''),
        stroke: INK,
        strokeWidth: 0.9,
      },
    ],
    rod: [
      { path: drawRectangle(131, 24, 3.5, 220), fill: '#000000', opacity: 0.18 },
      {
        path: drawRectangle(127.8, 22, 4.4, 222),
        fill: { direction: 'horizontal', colors: ['#7C8085', '#E9ECEF', '#63676C'] },
      },
    ],
    weight: [
      {
        path: drawPolygon([114, -13], [146, -13], [140, 13], [120, 13]),
        fill: brassPlate,
        stroke: '#4A3512',
        strokeWidth: 1,
      },
      ...drawScrew({ x: 130, y: -1 }, 4),
    ],
    weightRange: [54, 190],
    cover: [
      {
        path: drawPolygon([55, 222], [205, 222], [218, 280], [42, 280]),
        fill: { direction: 'horizontal', colors: ['#5F3418', '#96592C', '#7B4521', '#4C2811'] },
        stroke: '#1D1008',
        strokeWidth: 1.5,
      },
      {
        path: drawPolygon([63, 230], [197, 230], [206, 272], [54, 272]),
        stroke: BRASS,
        strokeWidth: 0.8,
      },
      { path: drawRectangle(36, 279, 188, 11), fill: bakelite, stroke: DARK_BRASS, strokeWidth: 1 },
      ...drawScrew({ x: 130, y: 250 }, 8),
    ],
    pivot: { x: 130, y: 250 },
    swingDegrees: 25,
  },
};
