import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { spacing } from './metrics';
import { Text } from './Text';

/** A sentence with an icon as its bullet. */
export function FactRow({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={styles.row}>
      <Icon glyph={icon} tone="accent" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  text: { flex: 1 },
});
