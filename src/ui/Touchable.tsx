import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET_SIZE } from './metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  isDimmedWhenDisabled?: boolean;
}

/** The base of every control: a role, a full-size target, pressed and disabled feedback. */
export function Touchable({
  role = 'button',
  style,
  isDimmedWhenDisabled = true,
  ...pressableProps
}: TouchableProps) {
  const { disabled, onPress } = pressableProps;
  return (
    <Pressable
      role={role}
      delayPressIn={0}
      onKeyDown={(event) => {
        // Pressable handles the space bar for the button role only.
        if (role === 'button' || event.key !== ' ' || event.repeat || disabled) return;
        event.preventDefault();
        onPress?.();
      }}
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && isDimmedWhenDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, userSelect: 'none' },
  pressed: { opacity: 0.78, transform: [{ translateY: 1.5 }] },
  disabled: { opacity: 0.45 },
});
