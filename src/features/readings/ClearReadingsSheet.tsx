import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import type { RootScreenProps } from '../../app/routes';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { readingsCleared, selectReadingCount } from './readingsSlice';
import { formatCount } from './readingText';

export function ClearReadingsSheet({ navigation }: RootScreenProps<'ClearReadings'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const readingCount = useAppSelector(selectReadingCount);

  function clearReadings() {
    navigation.goBack();
    dispatch(readingsCleared());
  }

  // The browser's Forward can reopen this sheet after it has cleared the list.
  if (readingCount === 0) {
    return (
      <Sheet testID="clear-sheet" title={t('readings.empty.title')} onDismiss={navigation.goBack}>
        <Text>{t('readings.empty.body')}</Text>
      </Sheet>
    );
  }

  return (
    <Sheet
      testID="clear-sheet"
      title={t('readings.clearAll.title')}
      onDismiss={navigation.goBack}
      footer={
        <ButtonRow>
          <Button testID="clear-cancel" label={t('common.cancel')} onPress={navigation.goBack} />
          <Button
            testID="clear-confirm"
            variant="active"
            label={t('readings.clearAll.confirm')}
            onPress={clearReadings}
          />
        </ButtonRow>
      }
    >
      <Text>{formatCount('clearAll', readingCount)}</Text>
    </Sheet>
  );
}
