import { range } from 'd3-array';
import Mic from 'lucide-react-native/icons/mic';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Skin } from '../skins/skin';
import { SkinContext } from '../skins/SkinContext';
import { ButtonFace } from './Button';
import { FittedBox } from './FittedBox';
import { spacing } from './metrics';
import { SevenSegmentDigits } from './SevenSegmentDigits';
import { Surface } from './Surface';
import { TempoInstruments } from './TempoInstruments';

const FULL_SIZE = { width: 360, height: 470 };
const SAMPLE_BPM = 128;
const SAMPLE_TRACE = {
  points: range(0, 60.1, 0.25).map((t) => ({
    t,
    bpm: SAMPLE_BPM + Math.sin(t / 3.2) * Math.sin(t),
  })),
  nowSeconds: 60,
  spanSeconds: 60,
};

/** The Live tab's own components in `skin`, laid out at phone size and scaled to the parent's width. */
export const SkinMiniature = memo(function SkinMiniature({ skin }: { skin: Skin }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden inert style={styles.frame}>
      <SkinContext value={skin}>
        <FittedBox size={FULL_SIZE}>
          {(scale) =>
            // Nothing is visible before the first layout, so Settings opens without waiting for it.
            scale > 0 && (
              <Surface name="screen" style={[styles.screen, { transform: [{ scale }] }]}>
                <TempoInstruments bpm={SAMPLE_BPM} traceData={SAMPLE_TRACE} />
                <Surface name="display" style={styles.display}>
                  <View style={styles.digits}>
                    <SevenSegmentDigits
                      text={SAMPLE_BPM.toFixed(1)}
                      hasDecimalDigit
                      isDimmed={false}
                    />
                  </View>
                </Surface>
                <View>
                  <ButtonFace label={t('live.start')} icon={Mic} variant="primary" size="large" />
                </View>
              </Surface>
            )
          }
        </FittedBox>
      </SkinContext>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    aspectRatio: FULL_SIZE.width / FULL_SIZE.height,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  screen: { ...FULL_SIZE, transformOrigin: 'top left', padding: spacing.lg, gap: spacing.md },
  display: { padding: spacing.sm },
  digits: { height: 104 },
});
