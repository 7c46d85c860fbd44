import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { RootScreenProps } from '../../app/routes';
import { spacing } from '../../ui/metrics';
import { Section } from '../../ui/Section';
import { StackScreen } from '../../ui/StackScreen';
import { BarSettings } from '../metronome/BarSettings';
import { AboutSection } from './AboutSection';
import { PreferredRangeSection } from './PreferredRangeSection';
import { PrivacySection } from './PrivacySection';
import { SkinPicker } from './SkinPicker';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('common.screens.Settings')} onBack={navigation.goBack}>
      <ScrollView testID="settings-screen" contentContainerStyle={styles.content}>
        <Section title={t('common.skin')}>
          <SkinPicker />
        </Section>
        <PreferredRangeSection />
        <Section title={t('common.screens.Metronome')}>
          <BarSettings />
        </Section>
        <PrivacySection />
        <AboutSection />
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
});
