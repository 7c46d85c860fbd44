import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RootScreenProps } from '../../app/routes';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/metrics';
import { Sheet } from '../../ui/Sheet';
import { Surface } from '../../ui/Surface';
import { Text } from '../../ui/Text';

export function TransferReportSheet({ navigation, route }: RootScreenProps<'TransferReport'>) {
  const { t } = useTranslation();
  const { title, notes, problems } = route.params;
  return (
    <Sheet
      testID="transfer-report"
      title={title}
      onDismiss={navigation.goBack}
      footer={<Button variant="primary" label={t('common.done')} onPress={navigation.goBack} />}
    >
      {notes.map((note) => (
        <Text key={note}>{note}</Text>
      ))}
      {problems.map(({ rows, reason }) => (
        <Surface key={reason} name="card" style={styles.problem}>
          <Text variant="label" tone="danger">
            {rows}
          </Text>
          <Text>{reason}</Text>
        </Surface>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  problem: { gap: spacing.xs, padding: spacing.md },
});
