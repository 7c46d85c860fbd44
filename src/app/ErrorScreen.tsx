import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { spacing } from '../ui/metrics';
import { StackScreen } from '../ui/StackScreen';
import { Surface } from '../ui/Surface';
import { Text } from '../ui/Text';
import { renderFailed } from './audioEvents';
import { useAppDispatch } from './hooks';

export function ErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device } = useServices();

  useEffect(() => {
    dispatch(renderFailed());
    // After an error in the first render, navigation never becomes ready to hide it.
    SplashScreen.hide();
    device.announceText(t('common.renderError.title'));
  }, [device, dispatch, t]);

  return (
    <StackScreen title={t('common.appName')}>
      <ScrollView testID="error-screen" contentContainerStyle={styles.content}>
        <Surface name="card" style={styles.card}>
          <Icon glyph={TriangleAlert} size={32} tone="danger" />
          <Text role="heading" aria-level={2} variant="heading">
            {t('common.renderError.title')}
          </Text>
          <Text>{t('common.renderError.body')}</Text>
          <Text tone="muted">{t('common.renderError.advice')}</Text>
        </Surface>
      </ScrollView>
      <Button
        testID="error-retry"
        variant="primary"
        size="large"
        label={t('common.renderError.retry')}
        onPress={onRetry}
        style={styles.button}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  card: { gap: spacing.md, padding: spacing.xl },
  button: { margin: spacing.lg },
});
