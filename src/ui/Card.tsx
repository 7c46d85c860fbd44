import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from './metrics';
import { Surface } from './Surface';

export function Card({ children }: PropsWithChildren) {
  return (
    <Surface name="card" style={styles.card}>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
});
