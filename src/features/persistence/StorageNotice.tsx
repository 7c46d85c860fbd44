import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { spacing } from '../../ui/metrics';
import { Surface } from '../../ui/Surface';
import { Text } from '../../ui/Text';
import { noticeDismissed, selectNotice, type StoredFileName } from './persistenceSlice';

export function StorageNotice({ fileName }: { fileName: StoredFileName }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => selectNotice(state, fileName));
  if (!notice) return null;
  return (
    <Surface name="card" testID={`${fileName}-notice`} style={styles.card}>
      <Icon glyph={TriangleAlert} tone="danger" />
      <Text variant="caption" style={styles.text}>
        {t(`storage.${fileName}.${notice}`)}
      </Text>
      <IconButton
        testID={`${fileName}-notice-dismiss`}
        icon={X}
        label={t('storage.dismiss')}
        onPress={() => dispatch(noticeDismissed({ fileName }))}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  text: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
});
