import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { LiveScreen } from '../features/live/LiveScreen';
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
        <Surface name="screen" style={styles.fill}>
          <TabHeader tabName={state.routes[state.index].name} />
          {children}
        </Surface>
      )}
      screenLayout={({ children }) => (
        <TabColumn role="main" style={styles.fill}>
          {children}
        </TabColumn>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Live" component={LiveScreen} />
      <Tab.Screen name="Tap" component={TapScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scene: { backgroundColor: 'transparent' },
});
