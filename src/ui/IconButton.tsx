import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon: LucideIcon;
}

/** An icon with no background, for headers and rows. */
export function IconButton({ label, icon, ...touchableProps }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <Icon glyph={icon} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
