import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../app/routes';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

/** Shown where the app cannot open a settings page itself. */
export function PermissionHelpSheet({ navigation }: RootScreenProps<'PermissionHelp'>) {
  const { t } = useTranslation();
  return (
    <Sheet
      testID="permission-help"
      title={t('live.permissionHelp.title')}
      onDismiss={navigation.goBack}
      footer={<Button variant="primary" label={t('common.done')} onPress={navigation.goBack} />}
    >
      <Text>{t('live.permissionHelp.openSiteSettings')}</Text>
      <Text>{t('live.permissionHelp.allow')}</Text>
      <Text>{t('live.permissionHelp.restart')}</Text>
    </Sheet>
  );
}
