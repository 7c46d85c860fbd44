import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useAppSelector } from '../../app/hooks';
import { MAX_CONTENT_WIDTH, spacing } from '../../ui/metrics';
import { Surface } from '../../ui/Surface';
import { selectNotice, STORED_FILE_NAMES } from './persistenceSlice';
import { StorageNotice } from './StorageNotice';

/** Shows storage notices above a screen, so that they cover none of its controls. */
export function StorageNoticeLayout({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const hasNotice = useAppSelector((state) =>
    STORED_FILE_NAMES.some((fileName) => selectNotice(state, fileName)),
  );
  return (
    <>
      {hasNotice && (
        <Surface name="screen" role="region" aria-label={t('storage.notices')} style={styles.bar}>
          <SafeAreaView edges={['top', 'left', 'right']} style={styles.column}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.notices}>
              {STORED_FILE_NAMES.map((fileName) => (
                <StorageNotice key={fileName} fileName={fileName} />
              ))}
            </ScrollView>
          </SafeAreaView>
        </Surface>
      )}
      {/* Insets are relative to their provider: under a notice the screen needs none at the top. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { maxHeight: '35%' },
  column: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  notices: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
