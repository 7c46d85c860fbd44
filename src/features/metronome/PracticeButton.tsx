import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation, useAppSelector } from '../../app/hooks';
import { useServices } from '../../services/ServicesContext';
import { Icon } from '../../ui/Icon';
import { spacing } from '../../ui/metrics';
import { Surface } from '../../ui/Surface';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { SETTING_RANGES } from './metronomeSettings';
import { selectMetronomeSettings } from './metronomeSlice';

/** Returns the length of the bar, then a phrase for each aid that is on. */
function useSummaryPhrases(): string[] {
  const { t } = useTranslation('translation', { keyPrefix: 'metronome.summary' });
  const { vibrator } = useServices();
  const settings = useAppSelector(selectMetronomeSettings);
  return [
    settings.beatsPerBar === 1 ? t('oneBeatPerBar') : t('beatsPerBar', settings),
    settings.clicksPerBeat > 1 && t('subdivisions', settings),
    settings.hasRamp && t('ramp', settings),
    settings.hasSilentBars && t('silentBars', settings),
    settings.volume < SETTING_RANGES.volume.max && t('volume', settings),
    settings.hasVibration && vibrator.isAvailable && t('vibration'),
  ].filter((phrase) => phrase !== false);
}

export function PracticeButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const phrases = useSummaryPhrases();
  const title = t('metronome.practice.title');
  return (
    <Touchable
      testID="open-practice"
      aria-label={[title, ...phrases].join(', ')}
      onPress={() => navigation.navigate('Practice')}
    >
      <Surface name="button" style={styles.face}>
        <View style={styles.text}>
          <Text variant="label">{title}</Text>
          <View style={styles.phrases}>
            {phrases.map((phrase, index) => (
              <Text key={phrase} variant="caption" tone="muted">
                {index < phrases.length - 1 ? `${phrase} ·` : phrase}
              </Text>
            ))}
          </View>
        </View>
        <Icon glyph={ChevronRight} tone="muted" />
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  // Lines break between phrases, not inside one.
  phrases: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
