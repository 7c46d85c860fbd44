import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { spacing } from './metrics';
import { Surface, type Tone } from './Surface';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const SURFACE_BY_VARIANT = {
  secondary: 'button',
  primary: 'primaryButton',
  active: 'activeButton',
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  /** Shows `icon` alone; `label` remains the accessible name. */
  isLabelHidden?: boolean;
  /** `active` stops something that is running, or confirms a deletion. */
  variant?: keyof typeof SURFACE_BY_VARIANT;
  /** `large` is for the main action of a tab. */
  size?: 'regular' | 'large';
  tone?: Tone;
}

export function Button({
  label,
  icon,
  isLabelHidden = false,
  variant = 'secondary',
  size = 'regular',
  tone,
  ...touchableProps
}: ButtonProps) {
  const isLarge = size === 'large';
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <Surface name={SURFACE_BY_VARIANT[variant]} style={[styles.face, isLarge && styles.large]}>
        {icon && <Icon glyph={icon} size={isLarge ? 24 : 19} tone={tone} />}
        {!isLabelHidden && (
          <Text variant={isLarge ? 'action' : 'label'} tone={tone} style={styles.label}>
            {label}
          </Text>
        )}
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: 62 },
  label: { flexShrink: 1, textAlign: 'center' },
});
