import { SairaSemiCondensed_400Regular } from '@expo-google-fonts/saira-semi-condensed/400Regular';
import { SairaSemiCondensed_600SemiBold } from '@expo-google-fonts/saira-semi-condensed/600SemiBold';
import { range } from 'd3-array';
import type { Point, Shape } from './artwork';
import { drawArc, drawCircle, drawPolygon, drawPolyline, drawRadialLines } from './paths';
import type { Skin } from './skin';

const BLACK = '#000000';
const PANEL = '#080B0C';
const EDGE = '#232C2F';
const GREY = '#84939A';
const SILVER = '#BAC7CB';
const GREEN = '#3FD9AC';
const CORAL = '#F0806E';

const REGULAR_FONT = 'SairaSemiCondensed_400Regular';
const BOLD_FONT = 'SairaSemiCondensed_600SemiBold';

const onBlack = { textColor: SILVER, mutedColor: GREY, accentColor: GREEN, dangerColor: CORAL };
const edge = { color: EDGE, width: 1 };

/** A key that is lit at its edge only: a bright fill would glare in a booth. */
function createBacklitKey(color: string, lightColor: string) {
  return {
    color,
    textColor: lightColor,
    mutedColor: lightColor,
    accentColor: lightColor,
    dangerColor: lightColor,
    radius: 24,
    border: { color: lightColor, width: 1.5 },
    shadow: `inset 0 0 16px ${lightColor}2E`,
  };
}

function drawGlowingLine(path: string, strokeWidth: number): Shape[] {
  return [
    { path, stroke: GREEN, strokeWidth: strokeWidth + 11, opacity: 0.07 },
    { path, stroke: GREEN, strokeWidth: strokeWidth + 5, opacity: 0.13 },
    { path, stroke: GREEN, strokeWidth },
  ];
}

function drawRecord(center: Point, labelRadius: number, radius: number): Shape[] {
  const grooveRadii = range(labelRadius + 7, radius - 2, 4.5);
  const drawGrooves = (from: number, to: number) =>
    grooveRadii.map((grooveRadius) => drawArc(center, grooveRadius, from, to)).join('');
  return [
    { path: drawCircle(center, radius), fill: PANEL, stroke: EDGE, strokeWidth: 1 },
    { path: drawGrooves(0, 359.9), stroke: '#141B1D', strokeWidth: 0.9 },
    { path: drawGrooves(25, 65) + drawGrooves(205, 245), stroke: '#2B373B', strokeWidth: 0.9 },
    { path: drawCircle(center, labelRadius), fill: BLACK, stroke: EDGE, strokeWidth: 1 },
  ];
}

const gaugePivot = { x: 180, y: 182 };
const padCenter = { x: 150, y: 150 };
const metronomePivot = { x: 130, y: 258 };

export const dark: Skin = {
  name: 'Dark',
  colorScheme: 'dark',
  fonts: { SairaSemiCondensed_400Regular, SairaSemiCondensed_600SemiBold },
  text: {
    title: { fontFamily: BOLD_FONT, fontSize: 24, lineHeight: 32 },
    heading: { fontFamily: BOLD_FONT, fontSize: 19, lineHeight: 25 },
    action: {
      fontFamily: BOLD_FONT,
      fontSize: 23,
      lineHeight: 32,
      letterSpacing: 2.5,
      textTransform: 'uppercase',
    },
    label: { fontFamily: BOLD_FONT, fontSize: 17, lineHeight: 21 },
    body: { fontFamily: REGULAR_FONT, fontSize: 17, lineHeight: 23 },
    caption: { fontFamily: BOLD_FONT, fontSize: 13, lineHeight: 17, letterSpacing: 0.5 },
  },
  surfaces: {
    screen: { ...onBlack, color: BLACK, radius: 0 },
    tabBar: { ...onBlack, color: BLACK, radius: 0, shadow: `0 -1px 0 ${EDGE}` },
    sheet: { ...onBlack, color: BLACK, radius: 26, border: { color: '#394549', width: 1 } },
    card: { ...onBlack, color: PANEL, radius: 18, border: edge },
    dial: { ...onBlack, color: BLACK, radius: 22, border: edge },
    display: {
      ...onBlack,
      textColor: GREEN,
      mutedColor: '#2A8F73',
      color: BLACK,
      radius: 22,
      border: edge,
    },
    field: { ...onBlack, color: PANEL, radius: 14, border: { color: '#5B686D', width: 1 } },
    button: { ...onBlack, color: '#0D1214', radius: 24, border: { color: '#2F3A3E', width: 1.5 } },
    primaryButton: createBacklitKey('#03140F', GREEN),
    activeButton: createBacklitKey('#190806', CORAL),
  },
  scrimColor: '#000000CC',
  lamp: { offColor: '#323D41', onColor: GREEN, accentColor: CORAL, radius: 99 },
  gauge: {
    size: { width: 360, height: 284 },
    pivot: gaugePivot,
    sweepDegrees: 243,
    radius: 164,
    ticks: [
      { step: 2, length: 9, width: 1.6, color: '#2F3A3E' },
      { step: 10, length: 9, width: 2, color: GREY },
      { step: 20, length: 15, width: 2.8, color: SILVER },
    ],
    numeralStep: 20,
    numerals: { radius: 127, fontFamily: BOLD_FONT, fontSize: 19 },
    face: drawRecord(gaugePivot, 32, 101),
    needle: drawGlowingLine(drawPolyline([180, 20], [180, 150]), 4),
    needleColor: GREEN,
    hub: [
      { path: drawCircle(gaugePivot, 32), fill: BLACK, stroke: GREEN, strokeWidth: 2 },
      { path: drawCircle(gaugePivot, 4), fill: GREY },
    ],
  },
  readout: {
    slantDegrees: 4,
    segmentThickness: 13.5,
    litLayers: [{ fill: GREEN }],
    unlitColor: '#08120F',
  },
  pad: {
    face: [
      {
        path: drawRadialLines(padCenter, 143, 143.1, range(0, 360, 4)),
        stroke: '#47555A',
        strokeWidth: 3.5,
      },
      ...drawRecord(padCenter, 66, 135),
      ...drawGlowingLine(drawCircle(padCenter, 66), 2),
    ],
    flash: [
      { path: drawCircle(padCenter, 66), fill: GREEN, opacity: 0.2 },
      ...drawGlowingLine(drawCircle(padCenter, 135), 3),
    ],
    label: { fontFamily: BOLD_FONT, fontSize: 52, color: GREEN },
  },
  metronome: {
    body: [
      {
        path: drawRadialLines(metronomePivot, 243, 251, range(-25, 26, 2.5)),
        stroke: '#47555A',
        strokeWidth: 1.8,
      },
      {
        path: drawPolygon([108, 34], [152, 34], [210, 290], [50, 290]),
        fill: PANEL,
        stroke: '#47555A',
        strokeWidth: 2,
      },
      {
        path:
          drawPolyline([64, 228], [196, 228]) +
          range(64, 210, 12)
            .map((y) => drawPolyline([120, y], [140, y]))
            .join(''),
        stroke: '#2F3A3E',
        strokeWidth: 1.6,
      },
    ],
    rod: drawGlowingLine(drawPolyline([130, 24], [130, 246]), 3.5),
    weight: [
      { path: drawCircle({ x: 130, y: 0 }, 14), fill: BLACK },
      ...drawGlowingLine(drawCircle({ x: 130, y: 0 }, 14), 3),
    ],
    weightRange: [62, 196],
    cover: [
      { path: drawCircle(metronomePivot, 12), fill: BLACK, stroke: GREEN, strokeWidth: 2 },
      { path: drawCircle(metronomePivot, 3), fill: GREY },
    ],
    pivot: metronomePivot,
    swingDegrees: 25,
  },
};
