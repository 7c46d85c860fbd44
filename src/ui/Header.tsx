import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from './metrics';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** A control before the title, such as Back. */
  leading?: ReactNode;
  /** Controls after the title. */
  children?: ReactNode;
}

export function Header({ title, leading, children }: HeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={[styles.title, !leading && styles.indented]}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, paddingBottom: 0 },
  title: { flex: 1, paddingVertical: spacing.sm },
  indented: { paddingLeft: spacing.md },
});
