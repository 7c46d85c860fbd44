import { MotiView } from 'moti';
import { StyleSheet } from 'react-native';
import { useSkin } from '../skins/SkinContext';
import { SettingRow } from './SettingRow';
import { Surface } from './Surface';
import { Touchable } from './Touchable';

const THUMB_SIZE = 20;
const THUMB_OFFSET = 11;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
}

export function SwitchRow({ label, description, value, onChange, testID }: SwitchRowProps) {
  const { surfaces, lamp } = useSkin();
  const trackName = value ? 'primaryButton' : 'button';
  const borderRadius = lamp.radius;
  return (
    <Touchable
      testID={testID}
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
    >
      <SettingRow label={label} description={description}>
        <Surface name={trackName} style={[styles.track, { borderRadius }]}>
          <MotiView
            animate={{ translateX: value ? THUMB_OFFSET : -THUMB_OFFSET }}
            transition={{ type: 'timing', duration: 120 }}
            style={[
              styles.thumb,
              { borderRadius, backgroundColor: surfaces[trackName].mutedColor },
            ]}
          />
        </Surface>
      </SettingRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 54, height: 32, alignItems: 'center', justifyContent: 'center' },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE },
});
