import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { Size } from '../skins/artwork';

export interface TracePoint {
  /** Seconds since Start. */
  t: number;
  bpm: number;
}

export interface TraceData {
  points: TracePoint[];
  /** The time at the right edge. */
  nowSeconds: number;
  spanSeconds: number;
}

/** A change of 2 BPM then takes about a quarter of the height. */
const MIN_BPM_SPAN = 6;
const BPM_MARGIN = 0.5;
const EMPTY_TRACE_BPM = 120;

/** Points further than this from the latest belong to other music, and do not widen the zoom. */
const ZOOM_TOLERANCE = 0.1;

/** Estimates are 0.25 s apart, so a longer step means that one had no reading. */
const MAX_CONTINUOUS_STEP_SECONDS = 0.4;

function getBpmDomain(points: TracePoint[]): [number, number] {
  const latestBpm = points.at(-1)?.bpm ?? EMPTY_TRACE_BPM;
  const [low = latestBpm, high = latestBpm] = extent(
    points.map(({ bpm }) => bpm).filter((bpm) => Math.abs(bpm / latestBpm - 1) <= ZOOM_TOLERANCE),
  );
  // Rounding keeps the axis still while a tempo hovers around a whole number.
  const center = Math.round((low + high) / 2);
  const reach = Math.ceil(Math.max(center - low, high - center) + BPM_MARGIN);
  const halfSpan = Math.max(MIN_BPM_SPAN / 2, reach);
  return [center - halfSpan, center + halfSpan];
}

export function createTraceScales({ points, nowSeconds, spanSeconds }: TraceData, plot: Size) {
  return {
    toX: scaleLinear([nowSeconds - spanSeconds, nowSeconds], [0, plot.width]),
    toY: scaleLinear(getBpmDomain(points), [plot.height, 0]),
  };
}

export type TraceScales = ReturnType<typeof createTraceScales>;

/** SVG path through `points`, with a gap wherever there was no reading. */
export function drawTrace(points: TracePoint[], { toX, toY }: TraceScales): string {
  return points
    .map(({ t, bpm }, index) => {
      const isContinuous = index > 0 && t - points[index - 1].t <= MAX_CONTINUOUS_STEP_SECONDS;
      return `${isContinuous ? 'L' : 'M'}${toX(t).toFixed(1)} ${toY(bpm).toFixed(1)}`;
    })
    .join('');
}
