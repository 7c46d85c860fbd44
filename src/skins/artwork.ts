/** Vector drawing as data, so that a skin supplies its own instruments without any component. */

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Evenly spaced, opaque colour stops across the bounding box of a shape. */
export interface Gradient {
  direction: 'horizontal' | 'vertical' | 'diagonal';
  colors: string[];
}

export interface ShapeStyle {
  fill?: string | Gradient;
  stroke?: string | Gradient;
  strokeWidth?: number;
  opacity?: number;
  offset?: Point;
}

export interface Shape extends ShapeStyle {
  /** SVG path data. */
  path: string;
}

/** A tile, measured in points, that repeats across a surface. */
export interface Texture extends Size {
  shapes: Shape[];
}
