import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useAppDispatch, useAppNavigation, useAppSelector } from '../../app/hooks';
import type { RootState } from '../../app/rootReducer';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useSendToMetronome } from '../metronome/useSendToMetronome';
import type { Reading } from './reading';
import { saveReading } from './saveReading';

interface ReadingActionsProps {
  source: Reading['source'];
  /** Read at the press, so that a new estimate does not render the buttons. */
  selectTempo: (state: RootState) => { bpm: number; confidence: number | null } | null;
}

export function ReadingActions({ source, selectTempo }: ReadingActionsProps) {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const sendToMetronome = useSendToMetronome();
  const hasTempo = useAppSelector((state) => selectTempo(state) !== null);

  function saveTempo() {
    const tempo = selectTempo(store.getState());
    // The second press of a double press finds the label sheet opening.
    if (!tempo || !navigation.isFocused()) return;
    const readingId = dispatch(saveReading({ ...tempo, source }));
    navigation.navigate('LabelReading', { readingId });
  }

  function sendTempo() {
    const tempo = selectTempo(store.getState());
    if (tempo) sendToMetronome(tempo.bpm);
  }

  return (
    <ButtonRow>
      <Button
        testID={`${source}-save`}
        label={t('common.save')}
        disabled={!hasTempo}
        onPress={saveTempo}
      />
      <Button
        testID={`${source}-send`}
        label={t('common.sendToMetronome')}
        disabled={!hasTempo}
        onPress={sendTempo}
      />
    </ButtonRow>
  );
}
