import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps the keyboard out of a screen that a sheet covers. */
export function FocusBoundary({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    <View inert={!isFocused} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
