import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { BannerSlot } from '../features/ads/BannerSlot';
import { InteractionBoundary } from '../features/ads/InteractionBoundary';
import { LiveScreen } from '../features/live/LiveScreen';
import { MetronomeScreen } from '../features/metronome/MetronomeScreen';
import { TapScreen } from '../features/tap/TapScreen';
import { Surface } from '../ui/Surface';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { TabColumn } from './TabColumn';
import { TabHeader } from './TabHeader';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs() {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      detachInactiveScreens
      screenOptions={{ headerShown: false, sceneStyle: styles.scene }}
      // One backdrop and one header behind all tabs, so that the texture has no seam.
      layout={({ state, children }) => (
        <InteractionBoundary>
          <Surface name="screen" style={styles.fill}>
            <TabHeader tabName={state.routes[state.index].name} />
            {children}
          </Surface>
        </InteractionBoundary>
      )}
      screenLayout={({ children }) => (
        <TabColumn role="main" style={styles.fill}>
          {children}
        </TabColumn>
      )}
      tabBar={(props) => (
        <>
          <BannerSlot openTab={props.state.routes[props.state.index].name as keyof TabParamList} />
          <TabBar {...props} />
        </>
      )}
    >
      <Tab.Screen name="Live" component={LiveScreen} />
      <Tab.Screen name="Tap" component={TapScreen} />
      <Tab.Screen name="Metronome" component={MetronomeScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scene: { backgroundColor: 'transparent' },
});
