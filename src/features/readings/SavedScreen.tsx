import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../app/hooks';
import type { RootScreenProps } from '../../app/routes';
import { spacing } from '../../ui/metrics';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { selectIsLoaded, selectIsLoading } from '../persistence/persistenceSlice';
import { EmptyReadings } from './EmptyReadings';
import { ReadingList } from './ReadingList';
import { selectReadingCount } from './readingsSlice';
import { UndoSnackbar } from './UndoSnackbar';

export function SavedScreen({ navigation }: RootScreenProps<'Saved'>) {
  const { t } = useTranslation();
  const hasReadings = useAppSelector(selectReadingCount) > 0;
  const isLoaded = useAppSelector((state) => selectIsLoaded(state, 'readings'));
  const isLoading = useAppSelector((state) => selectIsLoading(state, 'readings'));
  return (
    <StackScreen title={t('common.screens.Saved')} onBack={navigation.goBack}>
      {!isLoaded && (
        <Text testID="saved-not-loaded" tone="muted" style={styles.status}>
          {t(isLoading ? 'readings.loading' : 'readings.notLoaded')}
        </Text>
      )}
      {hasReadings && <ReadingList />}
      {isLoaded && !hasReadings && <EmptyReadings />}
      <UndoSnackbar />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  status: { padding: spacing.lg, textAlign: 'center' },
});
