import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { drawPolyline } from '../skins/paths';
import type { TraceStyle } from '../skins/skin';
import { useSkin } from '../skins/SkinContext';
import { Surface } from './Surface';
import { createTraceScales, type TraceData } from './traceGeometry';
import { TracePaper } from './TracePaper';
import { useMeasuredSize } from './useMeasuredSize';

const PLOT_INSETS = { left: 36, right: 18, top: 10, bottom: 22 };
const AXIS_FONT_SIZE = 11;
const MIN_BPM_LABEL_SPACING = 22;
const MIN_WIDE_PLOT_WIDTH = 160;
const TIME_LABEL_FRACTIONS = { wide: [1, 0.75, 0.5, 0.25, 0], narrow: [1, 0.5, 0] };

/** Tempo against time, on labelled axes. */
export function Trace({ data, traceStyle }: { data: TraceData; traceStyle: TraceStyle }) {
  const { t } = useTranslation();
  const { text, surfaces } = useSkin();
  const [size, onLayout] = useMeasuredSize();
  const plot = {
    width: Math.max(1, size.width - PLOT_INSETS.left - PLOT_INSETS.right),
    height: Math.max(1, size.height - PLOT_INSETS.top - PLOT_INSETS.bottom),
  };
  const scales = createTraceScales(data, plot);
  const { toX, toY } = scales;
  const [minBpm, maxBpm] = toY.domain();
  const bpmTicks = toY
    .ticks(Math.max(2, plot.height / MIN_BPM_LABEL_SPACING))
    .filter(Number.isInteger);
  const fractions = TIME_LABEL_FRACTIONS[plot.width < MIN_WIDE_PLOT_WIDTH ? 'narrow' : 'wide'];
  const ages = fractions.map((fraction) => fraction * data.spanSeconds);

  return (
    <Surface name="card" style={styles.fill}>
      <View
        testID="trace"
        accessible
        role="img"
        aria-label={t('common.trace.description', { seconds: data.spanSeconds, minBpm, maxBpm })}
        style={styles.fill}
        onLayout={onLayout}
      >
        <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
          <G
            transform={`translate(${PLOT_INSETS.left} ${PLOT_INSETS.top})`}
            fontFamily={text.caption.fontFamily}
            fontSize={AXIS_FONT_SIZE}
            fill={surfaces.card.mutedColor}
          >
            <Path
              d={bpmTicks
                .map((bpm) => drawPolyline([0, toY(bpm)], [plot.width, toY(bpm)]))
                .join('')}
              stroke={traceStyle.majorGridColor}
            />
            {bpmTicks.map((bpm) => (
              <SvgText key={bpm} x={-6} y={toY(bpm) + AXIS_FONT_SIZE / 3} textAnchor="end">
                {bpm}
              </SvgText>
            ))}
            {ages.map((seconds) => (
              <SvgText
                key={seconds}
                x={Math.round(toX(data.nowSeconds - seconds))}
                y={plot.height + AXIS_FONT_SIZE * 1.5}
                textAnchor="middle"
              >
                {seconds === 0 ? t('common.trace.now') : t('common.trace.age', { seconds })}
              </SvgText>
            ))}
          </G>
        </Svg>
        <View style={styles.plot}>
          <TracePaper key={plot.width} {...{ data, scales, plot, traceStyle }} />
        </View>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Open to the right edge, where the marker stands.
  plot: { position: 'absolute', ...PLOT_INSETS, right: 0, overflow: 'hidden' },
});
