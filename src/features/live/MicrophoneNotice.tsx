import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../app/hooks';
import type { AudioInputError } from '../../services/audioInput';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { spacing } from '../../ui/metrics';
import { Surface } from '../../ui/Surface';
import { Text } from '../../ui/Text';
import { useLayoutMode } from '../../ui/useLayoutMode';

export function MicrophoneNotice({ error }: { error: AudioInputError }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const navigation = useAppNavigation();
  const { isShort } = useLayoutMode();

  function openSettings() {
    void device.openSettings().orTee(() => navigation.navigate('PermissionHelp'));
  }

  return (
    <Surface name="card" testID="live-error" style={styles.card}>
      {!isShort && <Icon glyph={MicOff} size={32} tone="danger" />}
      <Text role="heading" aria-level={2} variant="heading" style={styles.centered}>
        {t(`live.errors.${error}.title`)}
      </Text>
      <Text tone="muted" style={styles.centered}>
        {t(`live.errors.${error}.body`)}
      </Text>
      {error === 'permissionDenied' && (
        <Button testID="live-open-settings" label={t('live.openSettings')} onPress={openSettings} />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  centered: { textAlign: 'center' },
});
