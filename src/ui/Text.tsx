import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { TextVariant } from '../skins/skin';
import { useSkin } from '../skins/SkinContext';
import { useToneColor, type Tone } from './Surface';
import { useScaledTypography } from './textScale';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'text', style, ...textProps }: TextProps) {
  const typography = useScaledTypography(useSkin().text[variant], textProps.maxFontSizeMultiplier);
  const color = useToneColor(tone);
  return <NativeText {...textProps} style={[typography, { color }, style]} />;
}
