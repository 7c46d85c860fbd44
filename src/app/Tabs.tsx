import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { InteractionBoundary } from '../features/ads/InteractionBoundary';
import { LiveScreen } from '../features/live/LiveScreen';
import { MetronomeScreen } from '../features/metronome/MetronomeScreen';
import { TapScreen } from '../features/tap/TapScreen';
import { Surface } from '../ui/Surface';
import { BottomBar } from './BottomBar';
import { DeferredSkin } from './DeferredSkin';
import type { TabParamList } from './routes';
import { TabColumn } from './TabColumn';
import { TabHeader } from './TabHeader';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs() {
  return (
    <DeferredSkin>
      <Tab.Navigator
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
        tabBar={(props) => <BottomBar {...props} />}
      >
        <Tab.Screen name="Live" component={LiveScreen} />
        <Tab.Screen name="Tap" component={TapScreen} />
        <Tab.Screen name="Metronome" component={MetronomeScreen} />
      </Tab.Navigator>
    </DeferredSkin>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scene: { backgroundColor: 'transparent' },
});
