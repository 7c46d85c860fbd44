import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppNavigation } from '../../app/hooks';
import type { RootScreenProps } from '../../app/routes';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useSendToMetronome } from '../metronome/useSendToMetronome';
import { LabelFormSheet } from './LabelFormSheet';
import { formatBpm, type Reading } from './reading';
import { ReadingLookup } from './ReadingLookup';
import { readingDeleted } from './readingsSlice';
import { useLabelDraft } from './useLabelDraft';

function EditForm({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const sendToMetronome = useSendToMetronome();
  const draft = useLabelDraft(reading);

  function deleteReading() {
    // Undo then restores the label as typed.
    draft.commitText();
    navigation.goBack();
    dispatch(readingDeleted(reading.id));
  }

  return (
    <LabelFormSheet
      testID="edit-sheet"
      title={t('readings.tempo', { bpm: formatBpm(reading.bpm) })}
      reading={reading}
      draft={draft}
      secondaryButton={
        <Button
          testID="reading-delete"
          icon={Trash}
          tone="danger"
          label={t('readings.delete')}
          onPress={deleteReading}
        />
      }
    >
      <ButtonRow>
        <Button
          testID="reading-send"
          label={t('common.sendToMetronome')}
          onPress={() => sendToMetronome(reading.bpm)}
        />
        <Button
          testID="reading-units"
          label={t('readings.units')}
          onPress={() => navigation.navigate('Units', { bpm: reading.bpm, readingId: reading.id })}
        />
      </ButtonRow>
    </LabelFormSheet>
  );
}

export function EditReadingSheet({ route }: RootScreenProps<'EditReading'>) {
  return <ReadingLookup readingId={route.params.readingId} Form={EditForm} />;
}
