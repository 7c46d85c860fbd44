import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/metrics';
import { Surface } from '../../ui/Surface';
import { Text } from '../../ui/Text';
import { deletionsUndone, selectUndoableDeletions } from './readingsSlice';
import { formatCount } from './readingText';

export function UndoSnackbar() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deletionCount = useAppSelector(selectUndoableDeletions).length;
  if (deletionCount === 0) return null;
  return (
    <Surface name="sheet" testID="undo-snackbar" style={styles.bar}>
      <Text variant="label" style={styles.message}>
        {formatCount('deleted', deletionCount)}
      </Text>
      <Button
        testID="undo-delete"
        variant="primary"
        icon={Undo2}
        label={t('readings.undo.action')}
        onPress={() => dispatch(deletionsUndone())}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    margin: spacing.sm,
    padding: spacing.sm,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingLeft: spacing.sm },
});
