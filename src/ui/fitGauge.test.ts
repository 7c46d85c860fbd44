import { classic } from '../skins/classic';
import { getPolarPoint } from '../skins/paths';
import { fitGauge } from './fitGauge';

test("keeps the skin's gauge where it is legible", () => {
  expect(fitGauge(classic.gauge, { width: 350, height: 200 })).toBe(classic.gauge);
});

test('spreads the scale across a low space', () => {
  const { pivot, radius, sweepDegrees } = fitGauge(classic.gauge, { width: 300, height: 50 });
  const scaleEnd = getPolarPoint(pivot, radius, sweepDegrees / 2);
  expect(scaleEnd.x).toBeCloseTo(266);
  expect(scaleEnd.y).toBeLessThan(20);
});

test('numbers only the ends and the middle of the scale in a narrow space', () => {
  expect(fitGauge(classic.gauge, { width: 112, height: 200 }).numeralStep).toBe(90);
});
