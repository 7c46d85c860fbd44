import { StyleSheet, View } from 'react-native';
import type { AppProps } from '../../src/app/App';
import { clampBpm } from '../../src/tempo/tempoRange';
import { spacing } from '../../src/ui/metrics';
import { Surface } from '../../src/ui/Surface';
import { Text } from '../../src/ui/Text';
import { generateGroove } from '../../test/sound/groove';
import { createLoopingAudioInput } from './loopingAudioInput';

const DEFAULT_DEMO_BPM = 128;
const SAMPLE_RATE = 22_050;
const LOOP_BEAT_COUNT = 64;

function DemoBadge({ bpm }: { bpm: number }) {
  return (
    <View role="complementary" aria-label="Demo" style={styles.position}>
      <Surface name="activeButton" style={styles.badge}>
        <Text variant="caption">Demo: {bpm} BPM</Text>
      </Surface>
    </View>
  );
}

/** Replaces the microphone with a synthesised groove, and says so on screen. */
export function addDemo(appProps: AppProps, tempoParameter: string): AppProps {
  const bpm = clampBpm(Number.parseFloat(tempoParameter) || DEFAULT_DEMO_BPM);
  const samples = generateGroove({
    style: 'house',
    bpm,
    durationSeconds: (LOOP_BEAT_COUNT * 60) / bpm,
    sampleRate: SAMPLE_RATE,
    seed: 1,
  });
  return {
    ...appProps,
    services: { ...appProps.services, audioInput: createLoopingAudioInput(samples, SAMPLE_RATE) },
    children: (
      <>
        {appProps.children}
        <DemoBadge bpm={bpm} />
      </>
    ),
  };
}

const styles = StyleSheet.create({
  position: { position: 'absolute', top: -2, right: spacing.sm, pointerEvents: 'none' },
  badge: { paddingHorizontal: spacing.sm },
});
