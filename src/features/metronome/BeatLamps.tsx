import { range } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../app/hooks';
import { Lamp } from '../../ui/Lamp';
import { spacing } from '../../ui/metrics';
import { isAccented } from './beatPlan';
import { selectHeardBeat, selectMetronomeSettings } from './metronomeSlice';

const ACCENT_LAMP = { size: 17, litState: 'accent' } as const;
const BEAT_LAMP = { size: 13, litState: 'on' } as const;

export function BeatLamps() {
  const settings = useAppSelector(selectMetronomeSettings);
  const litIndex = useAppSelector((state) => selectHeardBeat(state)?.indexInBar);
  return (
    <View aria-hidden style={styles.row}>
      {range(settings.beatsPerBar).map((index) => {
        const { size, litState } = isAccented(settings, index) ? ACCENT_LAMP : BEAT_LAMP;
        const state = index === litIndex ? litState : 'off';
        return (
          <View key={index} style={styles.cell}>
            <Lamp testID={`beat-lamp-${state}`} state={state} size={size} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    height: ACCENT_LAMP.size,
    marginTop: spacing.sm,
  },
  cell: { width: 30, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
});
