import { MotiView } from 'moti';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSkin } from '../skins/SkinContext';
import { MIN_BPM } from '../tempo/tempoRange';
import { Artwork } from './Artwork';
import { fitGauge } from './fitGauge';
import { FittedBox, getPivotLayerStyle } from './FittedBox';
import { GaugeFace } from './GaugeFace';
import { createGaugeScale } from './gaugeScale';
import { Surface } from './Surface';
import { useMeasuredSize } from './useMeasuredSize';

const NEEDLE_SPRING = { type: 'spring', mass: 1, stiffness: 120, damping: 17 } as const;

/** The needle rests at the bottom of the scale while `bpm` is null. */
export const Gauge = memo(function Gauge({ bpm }: { bpm: number | null }) {
  const skin = useSkin();
  const [space, onLayout] = useMeasuredSize();
  const gauge = useMemo(() => fitGauge(skin.gauge, space), [skin.gauge, space]);
  const degrees = createGaugeScale(gauge)(bpm ?? MIN_BPM);
  const { width, height } = gauge.size;
  // With the pivot below the face, the needle runs on past the dial's lower edge.
  const needleSize = { width, height: gauge.pivot.y > height ? 2 * height : height };
  return (
    <Surface name="dial" style={styles.dial} onLayout={onLayout}>
      <FittedBox size={gauge.size}>
        {(scale) => (
          <>
            <GaugeFace gauge={gauge} />
            <MotiView
              // A new scale must not animate from the previous scale's angle.
              key={gauge.sweepDegrees}
              testID="gauge-needle"
              animate={{ rotate: `${degrees.toFixed(2)}deg` }}
              transition={NEEDLE_SPRING}
              style={[
                getPivotLayerStyle(gauge.pivot, scale),
                { height: needleSize.height * scale },
              ]}
            >
              <Artwork size={needleSize} shapes={gauge.needle} />
            </MotiView>
            <Artwork size={gauge.size} shapes={gauge.hub} />
          </>
        )}
      </FittedBox>
    </Surface>
  );
});

const styles = StyleSheet.create({
  dial: { flex: 1, overflow: 'hidden' },
});
