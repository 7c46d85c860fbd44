import { getFocusedRouteNameFromRoute, useIsFocused, type Route } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { DoublePressBoundary } from '../ui/DoublePressBoundary';

/** Keeps out input meant for another screen: keys while it is covered, and the end of a double press. */
export function ScreenBoundary({ route, children }: PropsWithChildren<{ route: Route<string> }>) {
  const isFocused = useIsFocused();
  return (
    <View inert={!isFocused} style={styles.fill}>
      <DoublePressBoundary screenName={getFocusedRouteNameFromRoute(route) ?? route.name}>
        {children}
      </DoublePressBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
