import { createTraceScales, drawTrace, type TracePoint } from './traceGeometry';

const PLOT = { width: 600, height: 100 };

function createScales(points: TracePoint[]) {
  return createTraceScales({ points, nowSeconds: 60, spanSeconds: 60 }, PLOT);
}

function createPoints(...tempos: number[]): TracePoint[] {
  return tempos.map((bpm, index) => ({ t: index / 4, bpm }));
}

test('a rush of 2 BPM takes at least a quarter of the height', () => {
  const { toY } = createScales(createPoints(120, 122));
  expect(toY(120) - toY(122)).toBeGreaterThanOrEqual(PLOT.height / 4);
});

test('the axis widens to hold a drift', () => {
  expect(createScales(createPoints(116, 120, 124)).toY.domain()).toEqual([115, 125]);
});

test('the previous song does not widen the axis', () => {
  expect(createScales(createPoints(100, 140)).toY.domain()).toEqual([137, 143]);
});

test('the line has a gap where there was no reading', () => {
  const points = [50, 50.25, 59.75, 60].map((t) => ({ t, bpm: 120 }));
  expect(drawTrace(points, createScales(points))).toBe(
    'M500.0 50.0L502.5 50.0M597.5 50.0L600.0 50.0',
  );
});
