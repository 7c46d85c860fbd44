import { StyleSheet, View } from 'react-native';
import { useSkin } from '../skins/SkinContext';
import { Gauge } from './Gauge';
import { spacing } from './metrics';
import { Trace } from './Trace';
import type { TraceData } from './traceGeometry';
import { useMeasuredSize } from './useMeasuredSize';

const MIN_GAUGE_HEIGHT = 54;
const MIN_TRACE_HEIGHT = 64;
const MIN_STACKED_HEIGHT = MIN_GAUGE_HEIGHT + spacing.sm + MIN_TRACE_HEIGHT;

interface TempoInstrumentsProps {
  bpm: number | null;
  /** May be null in a skin without a trace. */
  traceData: TraceData | null;
}

/** The gauge and, in a skin that has one, the trace: below it, or beside it in a low space. */
export function TempoInstruments({ bpm, traceData }: TempoInstrumentsProps) {
  const { trace } = useSkin();
  const [{ height }, onLayout] = useMeasuredSize();
  const flexDirection = height > 0 && height < MIN_STACKED_HEIGHT ? 'row' : 'column';
  const minHeight = trace ? MIN_TRACE_HEIGHT : MIN_GAUGE_HEIGHT;
  return (
    <View style={[styles.instruments, { flexDirection, minHeight }]} onLayout={onLayout}>
      <View style={styles.gauge}>
        <Gauge bpm={bpm} />
      </View>
      {trace && traceData && (
        <View style={styles.trace}>
          <Trace data={traceData} traceStyle={trace} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  instruments: { flexGrow: 3, gap: spacing.sm },
  gauge: { flex: 2, minHeight: MIN_GAUGE_HEIGHT },
  trace: { flex: 3 },
});
