import type { TextStyle } from 'react-native';
import type { Point, Shape, ShapeStyle, Size, Texture } from './artwork';

/** A background together with the colours that are legible on it. */
export interface SurfaceStyle {
  color: string;
  textColor: string;
  mutedColor: string;
  accentColor: string;
  dangerColor: string;
  radius: number;
  border?: { color: string; width: number };
  /** CSS `box-shadow` syntax. */
  shadow?: string;
  texture?: Texture;
  /** Drawn in each corner, in a view box of CORNER_ORNAMENT_SIZE. */
  cornerOrnament?: Shape[];
}

export type SurfaceName =
  | 'screen'
  | 'tabBar'
  | 'sheet'
  | 'card'
  | 'dial'
  | 'display'
  | 'field'
  | 'button'
  | 'primaryButton'
  | 'activeButton';

export type TextVariant = 'title' | 'heading' | 'action' | 'label' | 'body' | 'caption';

export interface GaugeStyle {
  size: Size;
  pivot: Point;
  /** Angle between MIN_BPM and MAX_BPM. */
  sweepDegrees: number;
  /** Outer radius of the tick marks. */
  radius: number;
  /** One set of marks for every `step` BPM. */
  ticks: { step: number; length: number; width: number; color: string }[];
  numeralStep: number;
  numerals: { radius: number; fontFamily: string; fontSize: number };
  /** Italian tempo terms along the scale. */
  tempoTerms?: { radius: number; fontFamily: string; fontSize: number };
  face: Shape[];
  /** Drawn pointing at 12 o'clock. */
  needle: Shape[];
  /** For the plain needle of the edgewise meter. */
  needleColor: string;
  /** Drawn over the needle. */
  hub: Shape[];
}

export interface ReadoutStyle {
  slantDegrees: number;
  /** In a digit 100 units high. */
  segmentThickness: number;
  /** The lit segments are drawn once per layer, for glow or a second ink. */
  litLayers: ShapeStyle[];
  unlitColor: string;
}

export interface TraceStyle {
  penColor: string;
  minorGridColor: string;
  majorGridColor: string;
}

/** Drawn in a view box of PAD_SIZE. */
export interface PadStyle {
  face: Shape[];
  /** Shown over the face at a tap, then faded out. */
  flash: Shape[];
  label: TextStyle & { fontSize: number };
  /** For a font whose capitals are not centred in their line. */
  labelOffsetY?: number;
}

/** Drawn in a view box of METRONOME_SIZE, with the rod upright. */
export interface MetronomeStyle {
  body: Shape[];
  rod: Shape[];
  /** Drawn at y = 0, then moved along the rod. */
  weight: Shape[];
  /** The weight's y at MIN_BPM and at MAX_BPM. */
  weightRange: [number, number];
  /** Drawn over the foot of the rod. */
  cover: Shape[];
  pivot: Point;
  swingDegrees: number;
}

export interface Skin {
  name: string;
  colorScheme: 'light' | 'dark';
  /** Font assets by family name. */
  fonts: Record<string, number>;
  text: Record<TextVariant, TextStyle>;
  surfaces: Record<SurfaceName, SurfaceStyle>;
  scrimColor: string;
  lamp: { offColor: string; onColor: string; accentColor: string; radius: number };
  gauge: GaugeStyle;
  readout: ReadoutStyle;
  /** The Live tab shows the 60 s trace in a skin that styles it. */
  trace?: TraceStyle;
  pad: PadStyle;
  metronome: MetronomeStyle;
}

export const CORNER_ORNAMENT_SIZE: Size = { width: 24, height: 24 };
export const PAD_SIZE: Size = { width: 300, height: 300 };
export const METRONOME_SIZE: Size = { width: 260, height: 300 };
