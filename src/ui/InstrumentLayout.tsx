import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from './metrics';
import { useLayoutMode } from './useLayoutMode';

interface InstrumentLayoutProps {
  /** The gauge, pad or pendulum. It takes the remaining space, and shrinks before content scrolls. */
  instrument: ReactNode;
  /** Content that precedes the instrument in the one-column layout. */
  leading?: ReactNode;
  children: ReactNode;
  /** The main action: pinned at the bottom, within reach of a thumb. */
  footer?: ReactNode;
}

/** The layout of a tab: one column in portrait, the instrument beside the controls in landscape. */
export function InstrumentLayout({ instrument, leading, children, footer }: InstrumentLayoutProps) {
  const { isTwoColumn, isShort } = useLayoutMode();
  const gap = isShort ? spacing.sm : spacing.md;
  return (
    <View style={[styles.columns, { paddingBottom: gap / 2 }]}>
      {isTwoColumn && (
        <View style={[styles.instrumentColumn, { paddingVertical: gap / 2 }]}>{instrument}</View>
      )}
      <View style={styles.controlsColumn}>
        <ScrollView
          alwaysBounceVertical={false}
          style={isTwoColumn && styles.naturalHeight}
          contentContainerStyle={[styles.content, { gap, paddingVertical: gap / 2 }]}
        >
          {leading}
          {!isTwoColumn && <View style={styles.instrument}>{instrument}</View>}
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, { paddingVertical: gap / 2 }]}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  instrumentColumn: { flex: 5, paddingLeft: spacing.lg },
  controlsColumn: { flex: 6, justifyContent: 'center' },
  naturalHeight: { flexGrow: 0 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  instrument: { flexGrow: 1, minHeight: 96 },
  footer: { paddingHorizontal: spacing.lg },
});
