import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { range } from 'd3-array';
import type { Texture } from './artwork';
import {
  drawArc,
  drawCircle,
  drawPolygon,
  drawPolyline,
  drawRadialLines,
  drawRectangle,
  getPolarPoint,
} from './paths';
import type { Skin } from './skin';

const PAPER = '#F6F1E6';
const CHART = '#FFFDF7';
const GRAPHITE = '#22252A';
const PENCIL = '#5C5F66';
const PEN = '#BD231B';
const MINOR_RULE = '#EFDDD0';
const MAJOR_RULE = '#E4BFAE';

const REGULAR_FONT = 'IBMPlexMono_400Regular';
const BOLD_FONT = 'IBMPlexMono_600SemiBold';

const onPaper = { textColor: GRAPHITE, mutedColor: PENCIL, accentColor: PEN, dangerColor: PEN };
const onInk = { textColor: CHART, mutedColor: CHART, accentColor: CHART, dangerColor: CHART };
const hairline = { color: GRAPHITE, width: 1 };
const chartPanel = { ...onPaper, color: CHART, radius: 0, border: hairline };

function drawRules(offsets: number[]): string {
  return offsets
    .map(
      (offset) => drawPolyline([offset, 0], [offset, 50]) + drawPolyline([0, offset], [50, offset]),
    )
    .join('');
}

const ruledPaper: Texture = {
  width: 50,
  height: 50,
  shapes: [
    { path: drawRules(range(5.5, 50, 10)), stroke: MINOR_RULE, strokeWidth: 0.8 },
    { path: drawRules([5.5]), stroke: MAJOR_RULE, strokeWidth: 0.8, opacity: 0.8 },
  ],
};

const gaugePivot = { x: 180, y: 262 };
const padCenter = { x: 150, y: 150 };
const metronomePivot = { x: 130, y: 252 };

/** One turn of a circular chart recorder, with a decaying tremor on each of four beats. */
const circularSeismogram = drawPolygon(
  ...range(0, 360, 0.5).map((degrees): [number, number] => {
    const degreesSinceBeat = (degrees + 65) % 90;
    const envelope = 8.5 * degreesSinceBeat * Math.exp(-degreesSinceBeat / 7.5) + 0.7;
    const { x, y } = getPolarPoint(padCenter, 108 + envelope * Math.sin(degrees * 1.9), degrees);
    return [x, y];
  }),
);

export const seismograph: Skin = {
  name: 'Seismograph',
  colorScheme: 'light',
  fonts: { IBMPlexMono_400Regular, IBMPlexMono_600SemiBold },
  text: {
    title: { fontFamily: BOLD_FONT, fontSize: 19, lineHeight: 32, textTransform: 'uppercase' },
    heading: { fontFamily: BOLD_FONT, fontSize: 16, lineHeight: 25 },
    action: {
      fontFamily: BOLD_FONT,
      fontSize: 20,
      lineHeight: 30,
      letterSpacing: 2,
      textTransform: 'uppercase',
    },
    label: { fontFamily: BOLD_FONT, fontSize: 14, lineHeight: 19, letterSpacing: -0.3 },
    body: { fontFamily: REGULAR_FONT, fontSize: 14, lineHeight: 21, letterSpacing: -0.3 },
    caption: { fontFamily: REGULAR_FONT, fontSize: 12, lineHeight: 17 },
  },
  surfaces: {
    screen: { ...onPaper, color: PAPER, radius: 0, texture: ruledPaper },
    tabBar: { ...onPaper, color: CHART, radius: 0, shadow: `0 -1px 0 ${GRAPHITE}` },
    sheet: { ...chartPanel, color: PAPER, texture: ruledPaper },
    card: chartPanel,
    dial: {
      ...chartPanel,
      cornerOrnament: [
        { path: drawCircle({ x: 12, y: 12 }, 3.5), fill: PAPER, stroke: PENCIL, strokeWidth: 0.7 },
      ],
    },
    display: { ...chartPanel, mutedColor: '#70737A' },
    field: chartPanel,
    button: chartPanel,
    primaryButton: { ...onInk, color: GRAPHITE, radius: 0, border: hairline },
    activeButton: { ...onInk, color: PEN, radius: 0, border: hairline },
  },
  scrimColor: '#22252A8C',
  lamp: { offColor: '#BDB8AD', onColor: GRAPHITE, accentColor: PEN, radius: 0 },
  gauge: {
    size: { width: 360, height: 116 },
    pivot: gaugePivot,
    sweepDegrees: 80,
    radius: 246,
    ticks: [
      { step: 2, length: 5, width: 0.6, color: GRAPHITE },
      { step: 10, length: 9, width: 0.9, color: GRAPHITE },
      { step: 20, length: 14, width: 1.4, color: GRAPHITE },
    ],
    numeralStep: 20,
    numerals: { radius: 220, fontFamily: REGULAR_FONT, fontSize: 12 },
    face: [
      { path: drawArc(gaugePivot, 246, -40, 40), stroke: GRAPHITE, strokeWidth: 0.9 },
      {
        path:
          [204, 186, 168].map((radius) => drawArc(gaugePivot, radius, -40, 40)).join('') +
          drawRadialLines(gaugePivot, 140, 204, range(-40, 41, 80 / 18)),
        stroke: MAJOR_RULE,
        strokeWidth: 0.7,
      },
    ],
    needle: [
      { path: drawPolyline([180, 18], [180, 262]), stroke: PEN, strokeWidth: 1.6 },
      {
        path: drawPolygon([180, 54], [184.5, 74], [184.5, 262], [175.5, 262], [175.5, 74]),
        fill: PEN,
      },
    ],
    needleColor: PEN,
    hub: [],
  },
  readout: {
    slantDegrees: 0,
    segmentThickness: 8,
    litLayers: [{ fill: GRAPHITE }],
    unlitColor: '#F3ECE0',
  },
  trace: { penColor: PEN, minorGridColor: MINOR_RULE, majorGridColor: MAJOR_RULE },
  pad: {
    face: [
      {
        path:
          range(76, 141, 8)
            .map((radius) => drawCircle(padCenter, radius))
            .join('') + drawRadialLines(padCenter, 68, 140, range(0, 360, 10)),
        stroke: MAJOR_RULE,
        strokeWidth: 0.6,
      },
      {
        path:
          drawCircle(padCenter, 68) +
          drawCircle(padCenter, 140) +
          drawRadialLines(padCenter, 134, 146, range(0, 360, 30)) +
          drawRadialLines(padCenter, 60, 76, range(0, 360, 90)),
        stroke: GRAPHITE,
        strokeWidth: 1,
      },
      { path: circularSeismogram, stroke: PEN, strokeWidth: 1.1 },
    ],
    flash: [
      { path: drawCircle(padCenter, 68), fill: PEN, opacity: 0.2 },
      { path: drawCircle(padCenter, 68), stroke: PEN, strokeWidth: 5 },
    ],
    label: { fontFamily: BOLD_FONT, fontSize: 46, color: GRAPHITE },
    labelOffsetY: -1.3,
  },
  metronome: {
    body: [
      {
        path:
          drawArc(metronomePivot, 236, -28, 28) +
          drawRadialLines(metronomePivot, 236, 241, range(-25, 26, 2.5)) +
          drawRadialLines(metronomePivot, 236, 247, [-25, -12.5, 0, 12.5, 25]),
        stroke: GRAPHITE,
        strokeWidth: 0.8,
      },
      {
        path: drawRadialLines(metronomePivot, 0, 236, [-25, 25]),
        stroke: PEN,
        strokeWidth: 0.5,
        opacity: 0.6,
      },
      {
        path: drawPolygon([106, 34], [154, 34], [212, 284], [48, 284]),
        fill: CHART,
        stroke: GRAPHITE,
        strokeWidth: 1.6,
      },
      {
        path:
          drawPolygon([114, 44], [146, 44], [187, 226], [73, 226]) +
          range(60, 206, 6)
            .map((y, index) => {
              const halfWidth = index % 4 === 0 ? 12 : 6;
              return drawPolyline([130 - halfWidth, y], [130 + halfWidth, y]);
            })
            .join(''),
        stroke: GRAPHITE,
        strokeWidth: 0.7,
      },
      {
        path:
          drawPolyline([24, 284], [236, 284]) +
          range(34, 237, 7)
            .map((x) => drawPolyline([x, 284], [x - 9, 294]))
            .join(''),
        stroke: GRAPHITE,
        strokeWidth: 0.8,
      },
    ],
    rod: [
      { path: drawPolyline([130, 28], [130, 252]), stroke: PEN, strokeWidth: 2.2 },
      { path: drawPolygon([130, 17], [134, 32], [126, 32]), fill: PEN },
    ],
    weight: [
      { path: drawRectangle(117, -11, 26, 22), fill: CHART, stroke: GRAPHITE, strokeWidth: 1.6 },
      {
        path: drawPolyline([117, -11], [143, 11]) + drawPolyline([143, -11], [117, 11]),
        stroke: GRAPHITE,
        strokeWidth: 0.7,
      },
    ],
    weightRange: [62, 198],
    cover: [
      { path: drawCircle(metronomePivot, 10), fill: CHART, stroke: GRAPHITE, strokeWidth: 1.6 },
      {
        path: drawRadialLines(metronomePivot, 0, 17, range(0, 360, 90)),
        stroke: GRAPHITE,
        strokeWidth: 0.7,
      },
    ],
    pivot: metronomePivot,
    swingDegrees: 25,
  },
};
