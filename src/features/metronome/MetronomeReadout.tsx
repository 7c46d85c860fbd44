import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useAppSelector } from '../../app/hooks';
import { Readout } from '../../ui/Readout';
import { selectMetronomeTempo } from './metronomeSlice';

export function MetronomeReadout() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bpm = useAppSelector(selectMetronomeTempo);
  return (
    <Readout
      testID="metronome-readout"
      value={String(bpm)}
      hasDecimalDigit={false}
      action={{
        label: t('metronome.entry.title'),
        icon: Pencil,
        onPress: () => navigation.navigate('TempoEntry'),
      }}
    />
  );
}
