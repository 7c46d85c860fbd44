import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useAppNavigation } from '../../app/hooks';
import type { RootState } from '../../app/rootReducer';

/** The Readout action that opens the units sheet. `selectTempo` is read at the press. */
export function useUnitsAction(selectTempo: (state: RootState) => { bpm: number } | null) {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const navigation = useAppNavigation();

  function openUnits() {
    const tempo = selectTempo(store.getState());
    if (tempo) navigation.navigate('Units', { bpm: tempo.bpm });
  }

  return { label: t('units.open'), icon: Ruler, onPress: openUnits };
}
