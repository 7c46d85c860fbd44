import { MotiView } from 'moti';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSkin } from '../skins/SkinContext';
import { MIN_BPM } from '../tempo/tempoRange';
import { Artwork } from './Artwork';
import { FittedBox, getPivotLayerStyle } from './FittedBox';
import { GaugeFace } from './GaugeFace';
import { createGaugeScale } from './gaugeScale';
import { Surface } from './Surface';

const NEEDLE_SPRING = { type: 'spring', mass: 1, stiffness: 120, damping: 17 } as const;

/** The needle rests at the bottom of the scale while `bpm` is null. */
export const Gauge = memo(function Gauge({ bpm }: { bpm: number | null }) {
  const { gauge } = useSkin();
  const degrees = createGaugeScale(gauge)(bpm ?? MIN_BPM);
  // The pivot may lie below the face.
  const needleSize = { ...gauge.size, height: Math.max(gauge.size.height, gauge.pivot.y) };
  return (
    <Surface name="dial" style={styles.dial}>
      <FittedBox size={gauge.size}>
        {(scale) => (
          <>
            <GaugeFace />
            <MotiView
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
