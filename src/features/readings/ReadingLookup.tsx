import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useAppSelector } from '../../app/hooks';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import type { Reading } from './reading';
import { selectReadingById } from './readingsSlice';

interface ReadingLookupProps {
  readingId: string;
  Form: ComponentType<{ reading: Reading }>;
}

/** A route can outlive its reading: another tab deletes it, or the browser goes Forward. */
export function ReadingLookup({ readingId, Form }: ReadingLookupProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reading = useAppSelector((state) => selectReadingById(state, readingId));
  if (reading) return <Form key={reading.id} reading={reading} />;
  return (
    <Sheet title={t('common.noReading')} onDismiss={navigation.goBack}>
      <Text>{t('readings.missing')}</Text>
    </Sheet>
  );
}
