import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { BannerSlot } from '../features/ads/BannerSlot';
import { Surface } from '../ui/Surface';
import { useLayoutMode } from '../ui/useLayoutMode';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { TabColumn } from './TabColumn';

/** The banner above the tabs or, where width is plentiful and height is not, beside them. */
export function BottomBar({ state, navigation, insets }: BottomTabBarProps) {
  const { isTwoColumn } = useLayoutMode();
  const selectedName = state.routes[state.index].name as keyof TabParamList;
  return (
    <Surface name="tabBar" style={{ paddingBottom: insets.bottom }}>
      <TabColumn style={isTwoColumn && styles.row}>
        <BannerSlot
          openTab={selectedName}
          style={isTwoColumn ? styles.bannerBeside : styles.bannerAbove}
        />
        <TabBar
          selectedName={selectedName}
          onSelect={navigation.navigate}
          style={isTwoColumn && styles.tabsBeside}
        />
      </TabColumn>
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  bannerAbove: { borderBottomWidth: StyleSheet.hairlineWidth },
  bannerBeside: { flex: 1, borderRightWidth: StyleSheet.hairlineWidth },
  tabsBeside: { flex: 1.1 },
});
