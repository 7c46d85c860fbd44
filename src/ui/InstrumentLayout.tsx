import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from './metrics';
import { useLayoutMode } from './useLayoutMode';

const MAX_TWO_COLUMN_HEIGHT = 520;

interface InstrumentLayoutProps {
  /** The gauge, pad or pendulum. It takes the remaining space, and shrinks before content scrolls. */
  instrument: ReactNode;
  minInstrumentHeight?: number;
  /** Content that precedes the instrument in the one-column layout. */
  leading?: ReactNode;
  children?: ReactNode;
  /** The main action: pinned at the bottom, within reach of a thumb. */
  footer?: ReactNode;
}

/** The layout of a tab: one column in portrait, the instrument beside the controls in landscape. */
export function InstrumentLayout({
  instrument,
  minInstrumentHeight = 96,
  leading,
  children,
  footer,
}: InstrumentLayoutProps) {
  const { isTwoColumn, isShort } = useLayoutMode();
  const gap = isShort ? spacing.sm : spacing.md;
  const gaps = { gap, paddingVertical: gap / 2 };
  return (
    <View style={[styles.columns, isTwoColumn && styles.twoColumns, { paddingBottom: gap / 2 }]}>
      {isTwoColumn && (
        <View style={styles.instrumentColumn}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, styles.instrumentContent, gaps]}
          >
            {instrument}
          </ScrollView>
        </View>
      )}
      <View style={styles.controlsColumn}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, gaps]}>
          {leading}
          {!isTwoColumn && (
            <View style={{ flexGrow: 1, minHeight: minInstrumentHeight }}>{instrument}</View>
          )}
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, gaps]}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  twoColumns: { maxHeight: MAX_TWO_COLUMN_HEIGHT, marginVertical: 'auto' },
  instrumentColumn: { flex: 1 },
  controlsColumn: { flex: 1.1 },
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
  instrumentContent: { paddingRight: spacing.xs },
  footer: { paddingHorizontal: spacing.lg },
});
