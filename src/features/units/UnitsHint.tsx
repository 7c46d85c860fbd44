import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../ui/metrics';
import { Text } from '../../ui/Text';

/** Says what pressing a Readout opens. It keeps its space while hidden. */
export function UnitsHint({ isVisible }: { isVisible: boolean }) {
  const { t } = useTranslation();
  return (
    <Text
      variant="caption"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      style={[styles.hint, !isVisible && styles.hidden]}
    >
      {t('units.hint')}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'right', paddingBottom: spacing.xs },
  hidden: { opacity: 0 },
});
