import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/hooks';
import type { RootScreenProps } from '../../app/routes';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { LabelField } from './LabelField';
import { formatBpm, type Reading } from './reading';
import { ReadingLookup } from './ReadingLookup';
import { useLabelDraft } from './useLabelDraft';

function LabelForm({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const draft = useLabelDraft(reading);
  return (
    <Sheet
      testID="label-sheet"
      title={t('readings.savedTitle', { bpm: formatBpm(reading.bpm) })}
      onDismiss={goBack}
      footer={
        <Button testID="label-done" variant="primary" label={t('common.done')} onPress={goBack} />
      }
    >
      <LabelField draft={draft} autoFocus onSubmit={goBack} />
    </Sheet>
  );
}

/** Follows Save. The reading is stored already, so closing the sheet loses nothing. */
export function LabelReadingSheet({ route }: RootScreenProps<'LabelReading'>) {
  return (
    <ReadingLookup readingId={route.params.readingId}>
      {(reading) => <LabelForm reading={reading} />}
    </ReadingLookup>
  );
}
