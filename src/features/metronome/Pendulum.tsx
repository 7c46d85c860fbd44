import { scaleLinear } from 'd3-scale';
import { MotiView } from 'moti';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { G } from 'react-native-svg';
import { useAppSelector } from '../../app/hooks';
import { METRONOME_SIZE } from '../../skins/skin';
import { useSkin } from '../../skins/SkinContext';
import { MAX_BPM, MIN_BPM } from '../../tempo/tempoRange';
import { Artwork, Shapes } from '../../ui/Artwork';
import { FittedBox, getPivotLayerStyle } from '../../ui/FittedBox';
import { selectMetronomeTempo } from './metronomeSlice';
import { useSwingStyle } from './useSwingStyle';

const SLIDE_TRANSITION = { type: 'timing', duration: 150 } as const;

function Weight({ scale }: { scale: number }) {
  const { weight, weightRange } = useSkin().metronome;
  const bpm = useAppSelector(selectMetronomeTempo);
  const [topY, bottomY] = weightRange;
  const getSlideDistance = scaleLinear([MIN_BPM, MAX_BPM], [0, (bottomY - topY) * scale]);
  return (
    <MotiView
      // A resize moves the weight without sliding it.
      key={scale}
      testID="pendulum-weight"
      animate={{ translateY: getSlideDistance(bpm) }}
      transition={SLIDE_TRANSITION}
      style={StyleSheet.absoluteFill}
    >
      <Artwork size={METRONOME_SIZE} shapes={[]}>
        <G transform={`translate(0 ${topY})`}>
          <Shapes shapes={weight} />
        </G>
      </Artwork>
    </MotiView>
  );
}

function Rod({ scale, children }: PropsWithChildren<{ scale: number }>) {
  const { rod, pivot, swingDegrees } = useSkin().metronome;
  const swingStyle = useSwingStyle(swingDegrees);
  return (
    <Animated.View testID="pendulum" style={[getPivotLayerStyle(pivot, scale), swingStyle]}>
      <Artwork size={METRONOME_SIZE} shapes={rod} />
      {children}
    </Animated.View>
  );
}

export function Pendulum() {
  const { body, cover } = useSkin().metronome;
  return (
    <View style={styles.frame}>
      <FittedBox size={METRONOME_SIZE}>
        {(scale) => (
          <>
            <Artwork size={METRONOME_SIZE} shapes={body} />
            <Rod scale={scale}>
              <Weight scale={scale} />
            </Rod>
            <Artwork size={METRONOME_SIZE} shapes={cover} />
          </>
        )}
      </FittedBox>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the rotated layers would otherwise cover controls and make the page scroll.
  frame: { flex: 1, overflow: 'hidden' },
});
