import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Metronome from 'lucide-react-native/icons/metronome';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { selectIsLiveActive } from '../features/live/liveSelectors';
import { selectIsClickPlaying } from '../features/metronome/metronomeSlice';
import { Icon } from '../ui/Icon';
import { Lamp } from '../ui/Lamp';
import { COMPACT_FONT_SCALE_LIMIT } from '../ui/metrics';
import { useToneColor } from '../ui/Surface';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useAppSelector } from './hooks';
import type { RootState } from './rootReducer';
import type { TabParamList } from './routes';

interface TabDefinition {
  name: keyof TabParamList;
  icon: LucideIcon;
  selectIsRunning: (state: RootState) => boolean;
}

const TABS: TabDefinition[] = [
  { name: 'Live', icon: Activity, selectIsRunning: selectIsLiveActive },
  { name: 'Tap', icon: CircleDot, selectIsRunning: () => false },
  { name: 'Metronome', icon: Metronome, selectIsRunning: selectIsClickPlaying },
];

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const isRunning = useAppSelector(tab.selectIsRunning);
  const accentColor = useToneColor('accent');
  const title = t(`common.screens.${tab.name}`);
  const testID = `tab-${tab.name.toLowerCase()}`;
  const tone = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      testID={testID}
      role="tab"
      aria-selected={isSelected}
      aria-label={isRunning ? t('common.runningTab', { tab: title }) : title}
      onPress={onPress}
      style={styles.button}
    >
      {isSelected && <View style={[styles.selectionMark, { backgroundColor: accentColor }]} />}
      <View>
        <Icon glyph={tab.icon} tone={tone} />
        {isRunning && (
          <View style={styles.runningLamp}>
            <Lamp testID={`${testID}-running`} state="accent" />
          </View>
        )}
      </View>
      <Text variant="caption" tone={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {title}
      </Text>
    </Touchable>
  );
}

interface TabBarProps {
  selectedName: keyof TabParamList;
  onSelect: (name: keyof TabParamList) => void;
  style: StyleProp<ViewStyle>;
}

export function TabBar({ selectedName, onSelect, style }: TabBarProps) {
  return (
    <View role="navigation" style={style}>
      <View role="tablist" style={styles.row}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            onPress={() => onSelect(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: 7 },
  selectionMark: { position: 'absolute', top: 0, width: 40, height: 3 },
  runningLamp: { position: 'absolute', top: 2, right: -12 },
});
