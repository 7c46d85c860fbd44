import { MotiView } from 'moti';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Size } from '../skins/artwork';
import { drawCircle, drawPolygon, drawPolyline } from '../skins/paths';
import type { TraceStyle } from '../skins/skin';
import { useToneColor } from './Surface';
import { drawTrace, type TraceData, type TraceScales } from './traceGeometry';

/** Lasts from one estimate to the next, so that the steps join into a constant speed. */
const SCROLL_TRANSITION = { type: 'timing', duration: 250, easing: Easing.linear } as const;

const TIME_RULE_COUNT = 12;
const MARKER_WIDTH = 16;
const MARKER_PATH =
  drawCircle({ x: 0, y: 0 }, 2.5) + drawPolygon([1, 0], [MARKER_WIDTH, -6], [MARKER_WIDTH, 6]);

interface TracePaperProps {
  data: TraceData;
  scales: TraceScales;
  plot: Size;
  traceStyle: TraceStyle;
}

/** The moving part of the trace: time rules, the line and the marker on its latest point. */
export function TracePaper({ data, scales, plot, traceStyle }: TracePaperProps) {
  const markerColor = useToneColor('text');
  const { toX, toY } = scales;
  const latestPoint = data.points.at(-1);
  const timeRules = toX
    .ticks(TIME_RULE_COUNT)
    .map((seconds) => drawPolyline([toX(seconds), 0], [toX(seconds), plot.height]));
  const scrollOffset = (plot.width * data.nowSeconds) / data.spanSeconds;

  // The inner offset cancels each redraw's step; the outer one then animates that step.
  return (
    <MotiView
      testID="trace-paper"
      animate={{ translateX: -scrollOffset }}
      transition={SCROLL_TRANSITION}
    >
      <View style={{ transform: [{ translateX: scrollOffset }] }}>
        <Svg width={plot.width + MARKER_WIDTH} height={plot.height}>
          <Path d={timeRules.join('')} stroke={traceStyle.minorGridColor} />
          <Path
            testID="trace-line"
            d={drawTrace(data.points, scales)}
            fill="none"
            stroke={traceStyle.penColor}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {latestPoint && (
            <Path
              testID="trace-marker"
              d={MARKER_PATH}
              fill={markerColor}
              transform={`translate(${toX(latestPoint.t)} ${toY(latestPoint.bpm)})`}
            />
          )}
        </Svg>
      </View>
    </MotiView>
  );
}
