import Constants from 'expo-constants';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { FactRow } from '../../ui/FactRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function AboutSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.about.title')}>
      <FactRow icon={Mic} text={t('settings.about.processing')} />
      <FactRow icon={ShieldCheck} text={t('settings.about.data')} />
      <FactRow icon={WifiOff} text={t('settings.about.offline')} />
      <Text variant="caption" tone="muted">
        {t('settings.about.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Section>
  );
}
