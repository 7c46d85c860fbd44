import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Point, Size } from '../skins/artwork';
import { useMeasuredSize } from './useMeasuredSize';

interface FittedBoxProps {
  size: Size;
  /** Receives the number of points per unit of `size`. */
  children: (scale: number) => ReactNode;
}

/** Centres the largest box of the proportions of `size` in the space its parent leaves. */
export function FittedBox({ size, children }: FittedBoxProps) {
  const [available, onLayout] = useMeasuredSize();
  const scale = Math.min(available.width / size.width, available.height / size.height);
  return (
    <View style={styles.container} onLayout={onLayout}>
      <View style={[styles.box, { width: size.width * scale, height: size.height * scale }]}>
        {children(scale)}
      </View>
    </View>
  );
}

/** Style for a layer that fills a FittedBox and rotates around `pivot`. */
export function getPivotLayerStyle(pivot: Point, scale: number): ViewStyle {
  return { position: 'absolute', inset: 0, transformOrigin: [pivot.x * scale, pivot.y * scale, 0] };
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that the box never holds the container at an earlier, larger size.
  box: { position: 'absolute' },
});
