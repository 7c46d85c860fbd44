import Bookmark from 'lucide-react-native/icons/bookmark';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { useAppNavigation } from './hooks';
import type { TabParamList } from './routes';
import { TabColumn } from './TabColumn';

export function TabHeader({ tabName }: { tabName: keyof TabParamList }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <TabColumn role="banner" style={{ paddingTop: top }}>
      <Header title={t(`common.screens.${tabName}`)}>
        <IconButton
          testID="open-saved"
          icon={Bookmark}
          label={t('common.screens.Saved')}
          onPress={() => navigation.navigate('Saved')}
        />
        <IconButton
          testID="open-settings"
          icon={SlidersHorizontal}
          label={t('common.screens.Settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Header>
    </TabColumn>
  );
}
