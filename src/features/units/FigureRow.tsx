import { StyleSheet, View } from 'react-native';
import type { TextVariant } from '../../skins/skin';
import { spacing } from '../../ui/metrics';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/textScale';

const MIN_FIGURE_WIDTH = 72;

interface Figure {
  testID: string;
  value: string;
  caption: string;
}

interface FigureRowProps {
  figures: Figure[];
  valueVariant?: TextVariant;
}

/** Numbers side by side, each over its caption. They wrap when the text is enlarged. */
export function FigureRow({ figures, valueVariant = 'action' }: FigureRowProps) {
  const flexBasis = MIN_FIGURE_WIDTH * useTextScale();
  return (
    <View style={styles.row}>
      {figures.map(({ testID, value, caption }) => (
        <View key={testID} accessible style={[styles.figure, { flexBasis }]}>
          <Text testID={testID} variant={valueVariant} tone="accent">
            {value}
          </Text>
          <Text variant="caption" tone="muted" style={styles.caption}>
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, alignItems: 'center' },
  caption: { textAlign: 'center' },
});
