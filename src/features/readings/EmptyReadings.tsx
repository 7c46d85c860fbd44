import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../app/hooks';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/metrics';
import { SevenSegmentDigits } from '../../ui/SevenSegmentDigits';
import { Surface } from '../../ui/Surface';
import { Text } from '../../ui/Text';
import { useLayoutMode } from '../../ui/useLayoutMode';
import { useCsvTransfer } from './useCsvTransfer';

export function EmptyReadings() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isTwoColumn, isShort } = useLayoutMode();
  const { startImport } = useCsvTransfer();
  return (
    <ScrollView testID="saved-empty" contentContainerStyle={styles.content}>
      {!(isTwoColumn && isShort) && (
        <Surface name="display" aria-hidden style={styles.display}>
          <View style={styles.digits}>
            <SevenSegmentDigits text="---" hasDecimalDigit={false} isDimmed />
          </View>
        </Surface>
      )}
      <Text role="heading" aria-level={2} variant="heading" style={styles.centered}>
        {t('readings.empty.title')}
      </Text>
      <Text tone="muted" style={styles.centered}>
        {t('readings.empty.body')}
      </Text>
      <View style={styles.actions}>
        <Button
          testID="saved-open-live"
          variant="primary"
          label={t('readings.empty.openLive')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Live' })}
        />
        <Button testID="saved-import" label={t('readings.empty.import')} onPress={startImport} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    padding: spacing.lg,
    gap: spacing.sm,
  },
  display: { padding: spacing.md, marginBottom: spacing.md },
  digits: { width: 148, height: 68 },
  centered: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 300, gap: spacing.sm, marginTop: spacing.md },
});
