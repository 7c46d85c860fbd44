import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../app/routes';
import { LabelFormSheet } from './LabelFormSheet';
import { formatBpm, type Reading } from './reading';
import { ReadingLookup } from './ReadingLookup';
import { useLabelDraft } from './useLabelDraft';

function LabelForm({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  const draft = useLabelDraft(reading);
  const title = t('readings.savedTitle', { bpm: formatBpm(reading.bpm) });
  return <LabelFormSheet testID="label-sheet" title={title} reading={reading} draft={draft} />;
}

/** Follows Save. The reading is stored already, so closing the sheet loses nothing. */
export function LabelReadingSheet({ route }: RootScreenProps<'LabelReading'>) {
  return <ReadingLookup readingId={route.params.readingId} Form={LabelForm} />;
}
