import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../ui/metrics';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/textScale';
import { formatBpm, type Reading } from '../readings/reading';
import type { PitchChange, PitchedTrack } from './pitchMatching';

const MIN_LABEL_WIDTH = 110;

function getDirection(percent: number): 'faster' | 'slower' | 'unchanged' {
  if (percent === 0) return 'unchanged';
  return percent > 0 ? 'faster' : 'slower';
}

interface PitchMatchRowProps {
  reading: Reading;
  change: PitchChange;
  pitchedTrack: PitchedTrack;
}

/** The direction is a sign and words, not an arrow: on many decks a fader moves down to speed up. */
export function PitchMatchRow({ reading, change, pitchedTrack }: PitchMatchRowProps) {
  const { t } = useTranslation();
  const flexBasis = MIN_LABEL_WIDTH * useTextScale();
  const direction = getDirection(change.percent);
  const name = reading.label || t('units.title', { value: formatBpm(reading.bpm) });
  const instruction = t(`units.pitch.instructions.${direction}`, {
    from: formatBpm(change.fromBpm),
    to: formatBpm(change.toBpm),
  });
  return (
    <View testID="units-match" accessible style={styles.match}>
      <View style={styles.row}>
        <Text variant="label" style={[styles.name, { flexBasis }]}>
          {t(`units.pitch.${pitchedTrack}.rowTitle`, { name })}
        </Text>
        <Text variant="heading" tone="accent">
          {t(`units.pitch.percent.${direction}`, { value: Math.abs(change.percent).toFixed(1) })}
        </Text>
      </View>
      <Text variant="caption">
        {t(`units.pitch.multiples.${change.multiple}`, { instruction })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  match: { paddingVertical: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
