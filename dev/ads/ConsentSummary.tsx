import MicOff from 'lucide-react-native/icons/mic-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FactRow } from '../../src/ui/FactRow';
import { Icon } from '../../src/ui/Icon';
import { spacing } from '../../src/ui/metrics';
import { Surface } from '../../src/ui/Surface';
import { Text } from '../../src/ui/Text';
import { useLayoutMode } from '../../src/ui/useLayoutMode';

export function ConsentSummary() {
  const { t } = useTranslation();
  const { isShort } = useLayoutMode();
  return (
    <>
      {!isShort && (
        <Surface name="dial" style={styles.illustration}>
          <Icon glyph={ShieldCheck} size={64} tone="accent" />
          <Text variant="heading">{t('common.appName')}</Text>
        </Surface>
      )}
      <View style={styles.question}>
        <Text role="heading" aria-level={2} variant="heading">
          {t('ads.consent.question')}
        </Text>
        <Text tone="muted">{t('ads.consent.explanation')}</Text>
      </View>
      <Surface name="card" style={styles.facts}>
        <FactRow icon={Smartphone} text={t('ads.consent.noTracking')} />
        <FactRow icon={MicOff} text={t('ads.consent.noAudio')} />
        <FactRow icon={SlidersHorizontal} text={t('ads.consent.reversible')} />
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  question: { gap: spacing.xs },
  facts: { gap: spacing.xs, padding: spacing.md },
});
