import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useAppSelector } from '../../app/hooks';
import type { RootState } from '../../app/rootReducer';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useSendToMetronome } from '../metronome/useSendToMetronome';

interface ReadingActionsProps {
  source: 'live' | 'tap';
  /** Read at the press, so that a new estimate does not render the buttons. */
  selectTempo: (state: RootState) => { bpm: number; confidence: number | null } | null;
}

export function ReadingActions({ source, selectTempo }: ReadingActionsProps) {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const sendToMetronome = useSendToMetronome();
  const hasTempo = useAppSelector((state) => selectTempo(state) !== null);

  function sendTempo() {
    const tempo = selectTempo(store.getState());
    if (tempo) sendToMetronome(tempo.bpm);
  }

  return (
    <ButtonRow>
      <Button
        testID={`${source}-send`}
        label={t('common.sendToMetronome')}
        disabled={!hasTempo}
        onPress={sendTempo}
      />
    </ButtonRow>
  );
}
