import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { MAX_BPM, MIN_BPM } from '../../tempo/tempoRange';
import { spacing } from '../../ui/metrics';
import { RepeatButton } from '../../ui/RepeatButton';
import { selectMetronomeTempo, tempoStepped } from './metronomeSlice';
import { PlayToggle } from './PlayToggle';

export function MetronomeKeys() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isAtMinimum = useAppSelector((state) => selectMetronomeTempo(state) <= MIN_BPM);
  const isAtMaximum = useAppSelector((state) => selectMetronomeTempo(state) >= MAX_BPM);
  return (
    <View style={styles.row}>
      <RepeatButton
        testID="metronome-minus"
        size="large"
        icon={Minus}
        label={t('metronome.slower')}
        disabled={isAtMinimum}
        onStep={() => dispatch(tempoStepped(-1))}
        style={styles.stepKey}
      />
      <PlayToggle testID="metronome-toggle" size="large" style={styles.toggle} />
      <RepeatButton
        testID="metronome-plus"
        size="large"
        icon={Plus}
        label={t('metronome.faster')}
        disabled={isAtMaximum}
        onStep={() => dispatch(tempoStepped(1))}
        style={styles.stepKey}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stepKey: { flex: 1 },
  toggle: { flex: 2.6 },
});
