import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/hooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useCsvTransfer } from './useCsvTransfer';

export function ListActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { startImport, startExport } = useCsvTransfer();
  return (
    <ButtonRow>
      <Button testID="saved-import" label={t('readings.import.action')} onPress={startImport} />
      <Button testID="saved-export" label={t('readings.export.action')} onPress={startExport} />
      <Button
        testID="saved-clear"
        tone="danger"
        label={t('readings.clearAll.action')}
        onPress={() => navigation.navigate('ClearReadings')}
      />
    </ButtonRow>
  );
}
