import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../app/routes';
import { Sheet } from '../../ui/Sheet';
import { formatBpm } from '../readings/reading';
import { BarsSection } from './BarsSection';
import { NotesSection } from './NotesSection';
import { PitchSection } from './PitchSection';
import { StepsSection } from './StepsSection';

export function UnitsSheet({ navigation, route }: RootScreenProps<'Units'>) {
  const { t } = useTranslation();
  // Every figure follows from the tempo in the title, so that a user can check it.
  const value = formatBpm(route.params.bpm);
  const bpm = Number(value);
  return (
    <Sheet testID="units-sheet" title={t('units.title', { value })} onDismiss={navigation.goBack}>
      <BarsSection bpm={bpm} />
      <StepsSection bpm={bpm} />
      <NotesSection bpm={bpm} />
      <PitchSection bpm={bpm} readingId={route.params.readingId} />
    </Sheet>
  );
}
