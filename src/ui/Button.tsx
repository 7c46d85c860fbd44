import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { spacing } from './metrics';
import { Surface, type Tone } from './Surface';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useLayoutMode } from './useLayoutMode';

const SURFACE_BY_VARIANT = {
  secondary: 'button',
  primary: 'primaryButton',
  active: 'activeButton',
} as const;

interface ButtonFaceProps {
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

/** A button's appearance, without its behaviour. */
export function ButtonFace({
  label,
  icon,
  isLabelHidden = false,
  variant = 'secondary',
  size = 'regular',
  tone,
}: ButtonFaceProps) {
  const { isShort } = useLayoutMode();
  const largeStyle = { minHeight: isShort ? 52 : 62 };
  const isLarge = size === 'large';
  return (
    <Surface name={SURFACE_BY_VARIANT[variant]} style={[styles.face, isLarge && largeStyle]}>
      {icon && (
        <Icon glyph={icon} size={isLarge ? 24 : 19} tone={tone} isFilled={variant === 'active'} />
      )}
      {!isLabelHidden && (
        <Text variant={isLarge ? 'action' : 'label'} tone={tone} style={styles.label}>
          {label}
        </Text>
      )}
    </Surface>
  );
}

export type ButtonProps = ButtonFaceProps & Omit<TouchableProps, 'children'>;

export function Button(props: ButtonProps) {
  const { label, icon, isLabelHidden, variant, size, tone, ...touchableProps } = props;
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <ButtonFace {...{ label, icon, isLabelHidden, variant, size, tone }} />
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
  label: { flexShrink: 1, textAlign: 'center' },
});
