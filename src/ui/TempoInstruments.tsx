import { StyleSheet, View } from 'react-native';
import { useSkin } from '../skins/SkinContext';
import { Gauge } from './Gauge';
import { spacing } from './metrics';
import { Trace } from './Trace';
import type { TraceData } from './traceGeometry';

interface TempoInstrumentsProps {
  bpm: number | null;
  /** May be null in a skin without a trace. */
  traceData: TraceData | null;
}

/** The gauge, above the trace in a skin that has one. */
export function TempoInstruments({ bpm, traceData }: TempoInstrumentsProps) {
  const { trace } = useSkin();
  return (
    <View style={styles.column}>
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
  column: { flexGrow: 3, gap: spacing.sm },
  gauge: { flex: 2, minHeight: 54 },
  trace: { flex: 3, minHeight: 76 },
});
