import MicOff from 'lucide-react-native/icons/mic-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FactRow } from '../../src/ui/FactRow';
import { Gauge } from '../../src/ui/Gauge';
import { spacing } from '../../src/ui/metrics';
import { Surface } from '../../src/ui/Surface';
import { Text } from '../../src/ui/Text';
import { useLayoutMode } from '../../src/ui/useLayoutMode';

const ILLUSTRATION_BPM = 128;

export function ConsentSummary() {
  const { t } = useTranslation();
  const { isShort } = useLayoutMode();
  return (
    <>
      {!isShort && (
        <View aria-hidden style={styles.illustration}>
          <Gauge bpm={ILLUSTRATION_BPM} />
        </View>
      )}
      <View style={styles.question}>
        <Text role="heading" aria-level={2} variant="heading">
          {t('ads.consent.question')}
        </Text>
        <Text tone="muted">{t('ads.consent.explanation')}</Text>
      </View>
      <Surface name="card" style={styles.facts}>
        <FactRow icon={ShieldCheck} text={t('ads.consent.noTracking')} />
        <FactRow icon={MicOff} text={t('ads.consent.noAudio')} />
        <FactRow icon={SlidersHorizontal} text={t('ads.consent.reversible')} />
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, minHeight: 120 },
  question: { gap: spacing.xs },
  facts: { gap: spacing.xs, padding: spacing.md },
});
