import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectIsLiveActive } from '../features/live/liveSelectors';
import { stopPressed as liveStopPressed } from '../features/live/liveSlice';
import {
  selectIsClickPlaying,
  stopPressed as metronomeStopPressed,
} from '../features/metronome/metronomeSlice';
import { Button } from '../ui/Button';
import { Lamp } from '../ui/Lamp';
import { COMPACT_FONT_SCALE_LIMIT, MAX_CONTENT_WIDTH, spacing } from '../ui/metrics';
import { Surface } from '../ui/Surface';
import { Text } from '../ui/Text';
import { useAppDispatch, useAppSelector } from './hooks';

/** On a screen that covers the tab bar, shows that the microphone or the click is running. */
export function RunningAudioBar() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const isListening = useAppSelector(selectIsLiveActive);
  const isClickPlaying = useAppSelector(selectIsClickPlaying);
  if (!isListening && !isClickPlaying) return null;

  const text = t(isListening ? 'common.microphoneIsOn' : 'common.metronomeIsPlaying');
  return (
    <Surface name="tabBar" testID="running-audio" role="region" aria-label={text}>
      <View style={[styles.row, { marginBottom: bottom }]}>
        <Lamp state="accent" />
        <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} style={styles.text}>
          {text}
        </Text>
        <Button
          testID="running-audio-stop"
          label={t('live.stop')}
          onPress={() => dispatch(isListening ? liveStopPressed() : metronomeStopPressed())}
          style={styles.button}
        />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  button: { minWidth: 88 },
});
