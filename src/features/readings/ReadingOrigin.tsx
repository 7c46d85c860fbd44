import Activity from 'lucide-react-native/icons/activity';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { spacing } from '../../ui/metrics';
import { Text } from '../../ui/Text';
import type { Reading } from './reading';
import { formatTimestamp } from './readingText';

const SOURCE_ICONS = { live: Activity, tap: CircleDot };

/** The icon of the tab that a reading came from, and its date. */
export function ReadingOrigin({ reading: { source, createdAt } }: { reading: Reading }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View role="img" aria-label={t(`readings.sources.${source}`)}>
        <Icon glyph={SOURCE_ICONS[source]} size={15} tone="accent" />
      </View>
      <Text variant="caption" tone="muted" style={styles.date}>
        {formatTimestamp(createdAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  date: { flexShrink: 1 },
});
