import type { Size } from '../skins/artwork';
import { drawPolyline } from '../skins/paths';
import type { GaugeStyle } from '../skins/skin';

/** Below this scale the numerals of a skin's own gauge are too small to read. */
const MIN_LEGIBLE_SCALE = 0.62;

const EDGEWISE = {
  radiusPerWidth: 3,
  contentHeight: 34,
  tickScale: 0.7,
  numeralOffset: 22,
  numeralSize: 12,
};

const MIN_WIDE_SCALE_WIDTH = 200;
const WIDE_SCALE = { sideMargin: 34, numeralStep: 40, minTickStep: 1 };
const NARROW_SCALE = { sideMargin: 22, numeralStep: 90, minTickStep: 10 };

/** The skin's gauge or, in a space too small for it, a flat edgewise meter in the same style. */
export function fitGauge(gauge: GaugeStyle, space: Size): GaugeStyle {
  const isMeasured = space.width > 0;
  const scale = Math.min(space.width / gauge.size.width, space.height / gauge.size.height);
  if (!isMeasured || scale >= MIN_LEGIBLE_SCALE) return gauge;

  const { sideMargin, numeralStep, minTickStep } =
    space.width < MIN_WIDE_SCALE_WIDTH ? NARROW_SCALE : WIDE_SCALE;
  const radius = EDGEWISE.radiusPerWidth * space.width;
  const x = space.width / 2;
  const top = (space.height - EDGEWISE.contentHeight) / 2;
  const needlePath = drawPolyline([x, top - 3], [x, 2 * space.height]);
  return {
    size: space,
    pivot: { x, y: top + radius },
    radius,
    sweepDegrees: (360 / Math.PI) * Math.asin((x - sideMargin) / radius),
    ticks: gauge.ticks
      .filter((tick) => tick.step >= minTickStep)
      .map((tick) => ({
        ...tick,
        length: tick.length * EDGEWISE.tickScale,
        width: tick.width * EDGEWISE.tickScale,
      })),
    numeralStep,
    numerals: {
      ...gauge.numerals,
      radius: radius - EDGEWISE.numeralOffset,
      fontSize: EDGEWISE.numeralSize,
    },
    face: [],
    needle: [{ path: needlePath, stroke: gauge.needleColor, strokeWidth: 3 }],
    needleColor: gauge.needleColor,
    hub: [],
  };
}
