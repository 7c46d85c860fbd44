import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAppDispatch } from '../../app/hooks';
import { useServices } from '../../services/ServicesContext';
import { PAD_SIZE } from '../../skins/skin';
import { useSkin } from '../../skins/SkinContext';
import { Artwork } from '../../ui/Artwork';
import { FittedBox } from '../../ui/FittedBox';
import { Surface } from '../../ui/Surface';
import { createPadHandlers } from './padHandlers';
import { padTapped } from './tapSlice';
import { useFlash } from './useFlash';

/** Selects no state, so a tap does not render it. */
export function TapPad() {
  const { t } = useTranslation();
  const { pad } = useSkin();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const padRef = useRef<View>(null);
  const { startFlash, flashStyle, faceStyle } = useFlash();

  const recordTap = useCallback(
    (timestampMs: number) => {
      startFlash();
      dispatch(padTapped(timestampMs));
    },
    [dispatch, startFlash],
  );
  useFocusEffect(
    useCallback(
      () =>
        device.subscribeToSpaceBar((timestampMs) => {
          recordTap(timestampMs);
          padRef.current?.focus();
        }),
      [device, recordTap],
    ),
  );

  return (
    <View
      ref={padRef}
      testID="tap-pad"
      accessible
      role="button"
      aria-label={t('tap.padName')}
      tabIndex={0}
      style={styles.pad}
      {...createPadHandlers(recordTap)}
    >
      <Surface name="dial" style={styles.dial}>
        <FittedBox size={PAD_SIZE}>
          {(scale) => (
            <Animated.View style={[styles.face, faceStyle]}>
              <Artwork size={PAD_SIZE} shapes={pad.face} />
              <Animated.View testID="tap-flash" style={[StyleSheet.absoluteFill, flashStyle]}>
                <Artwork size={PAD_SIZE} shapes={pad.flash} />
              </Animated.View>
              {/* `scale` is 0 before the first layout, and Android rejects a font size of 0. */}
              <Text
                allowFontScaling={false}
                style={[
                  styles.label,
                  pad.label,
                  { fontSize: Math.max(1, pad.label.fontSize * scale) },
                  { transform: [{ translateY: (pad.labelOffsetY ?? 0) * scale }] },
                ]}
              >
                {t('tap.padLabel')}
              </Text>
            </Animated.View>
          )}
        </FittedBox>
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  // `touchAction` keeps a browser from zooming or scrolling under quick or overlapping fingers.
  pad: { flex: 1, cursor: 'pointer', userSelect: 'none', touchAction: 'none' },
  dial: { flex: 1, overflow: 'hidden' },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  label: { includeFontPadding: false },
});
