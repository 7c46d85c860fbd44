import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppNavigation } from '../../app/hooks';
import { SwipeToDeleteRow } from '../../ui/SwipeToDeleteRow';
import { formatBpm, type Reading } from './reading';
import { ReadingCard } from './ReadingCard';
import { readingDeleted } from './readingsSlice';
import { formatTimestamp } from './readingText';

export const ReadingRow = memo(function ReadingRow({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (
    <SwipeToDeleteRow
      testID="reading-row"
      label={t('readings.spokenRow', {
        bpm: formatBpm(reading.bpm),
        label: reading.label || t('readings.noLabel'),
        source: t(`readings.sources.${reading.source}`),
        date: formatTimestamp(reading.createdAt),
      })}
      deleteLabel={t('readings.delete')}
      onPress={() => navigation.navigate('EditReading', { readingId: reading.id })}
      onDelete={() => dispatch(readingDeleted(reading.id))}
    >
      <ReadingCard reading={reading} />
    </SwipeToDeleteRow>
  );
});
