import { cross, range } from 'd3-array';
import type { Point } from './artwork';

type Coordinates = [x: number, y: number];

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** `degrees` runs clockwise from 12 o'clock. */
export function getPolarPoint(center: Point, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: center.x + radius * Math.sin(radians), y: center.y - radius * Math.cos(radians) };
}

export function drawPolyline(...points: Coordinates[]): string {
  return `M${points.map(([x, y]) => formatPoint(x, y)).join('L')}`;
}

export function drawPolygon(...points: Coordinates[]): string {
  return `${drawPolyline(...points)}Z`;
}

export function drawRectangle(x: number, y: number, width: number, height: number): string {
  return drawPolygon([x, y], [x + width, y], [x + width, y + height], [x, y + height]);
}

export function drawArc(center: Point, radius: number, from: number, to: number): string {
  const start = getPolarPoint(center, radius, from);
  const end = getPolarPoint(center, radius, to);
  const largeArcFlag = to - from > 180 ? 1 : 0;
  const radii = formatPoint(radius, radius);
  return `M${formatPoint(start.x, start.y)}A${radii} 0 ${largeArcFlag} 1 ${formatPoint(end.x, end.y)}`;
}

export function drawCircle({ x, y }: Point, radius: number): string {
  const halfTurn = `A${formatPoint(radius, radius)} 0 1 1 `;
  const top = formatPoint(x, y - radius);
  return `M${top}${halfTurn}${formatPoint(x, y + radius)}${halfTurn}${top}Z`;
}

export function drawRadialLines(
  center: Point,
  innerRadius: number,
  outerRadius: number,
  angles: number[],
): string {
  return angles
    .map((degrees) => {
      const inner = getPolarPoint(center, innerRadius, degrees);
      const outer = getPolarPoint(center, outerRadius, degrees);
      return drawPolyline([inner.x, inner.y], [outer.x, outer.y]);
    })
    .join('');
}

/**
 * A 45° halftone screen over a disc. `getCoverage` receives each dot's distance from `center`, as
 * a fraction of `radius`, and returns its diameter as a fraction of `spacing`.
 */
export function drawHalftone(
  center: Point,
  radius: number,
  spacing: number,
  getCoverage: (distance: number, dot: Point) => number,
): string {
  const stepCount = Math.ceil(radius / spacing);
  const steps = range(-stepCount, stepCount + 1);
  return cross(steps, steps, (row, column) => {
    const dot = {
      x: center.x + (column - row) * spacing * Math.SQRT1_2,
      y: center.y + (column + row) * spacing * Math.SQRT1_2,
    };
    const distance = (Math.hypot(row, column) * spacing) / radius;
    const coverage = distance <= 1 ? getCoverage(distance, dot) : 0;
    return coverage > 0.1 ? drawCircle(dot, (coverage * spacing) / 2) : '';
  }).join('');
}
