import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from './metrics';
import { Text } from './Text';
import { useTextScale } from './textScale';

/** Leaves room for a stepper in a card on a sheet, in a window 320 points wide. */
const MIN_LABEL_WIDTH = 80;

interface SettingRowProps {
  label: string;
  description?: string;
  /** The control; it wraps under the label when the row is too narrow. */
  children: ReactNode;
}

export function SettingRow({ label, description, children }: SettingRowProps) {
  const textScale = useTextScale();
  return (
    <View style={styles.row}>
      <View style={[styles.text, { flexBasis: MIN_LABEL_WIDTH * textScale }]}>
        <Text variant="label">{label}</Text>
        {description && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
