import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../ui/metrics';
import { Surface } from '../../ui/Surface';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/textScale';
import { formatBpm, type Reading } from './reading';
import { ReadingOrigin } from './ReadingOrigin';

const MIN_DETAILS_WIDTH = 120;

export function ReadingCard({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  const textScale = useTextScale();
  return (
    <Surface name="card" style={styles.card}>
      <Surface name="display" style={styles.display}>
        <Text variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {formatBpm(reading.bpm)}
        </Text>
      </Surface>
      {/* With large text the details wrap under the tempo. */}
      <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * textScale }]}>
        <Text variant="label" tone={reading.label ? 'text' : 'muted'} style={styles.label}>
          {reading.label || t('readings.noLabel')}
        </Text>
        <ReadingOrigin reading={reading} />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    padding: spacing.sm,
  },
  display: { minWidth: 96, alignItems: 'center', padding: spacing.sm },
  details: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  // The user's own text keeps its case in every skin.
  label: { textTransform: 'none' },
});
