import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../app/routes';
import { Sheet } from '../../ui/Sheet';
import { formatBpm } from '../readings/reading';
import { ConversionSections } from './ConversionSections';
import { PitchSection } from './PitchSection';

export function UnitsSheet({ navigation, route }: RootScreenProps<'Units'>) {
  const { t } = useTranslation();
  // Every figure follows from the tempo in the title, so that a user can check it.
  const value = formatBpm(route.params.bpm);
  const bpm = Number(value);
  return (
    <Sheet testID="units-sheet" title={t('units.title', { value })} onDismiss={navigation.goBack}>
      <ConversionSections bpm={bpm} />
      <PitchSection bpm={bpm} readingId={route.params.readingId} />
    </Sheet>
  );
}
