import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useToneColor, type Tone } from './Surface';

interface IconProps {
  /** Import from `lucide-react-native/icons/<name>`: the package root bundles every icon. */
  glyph: LucideIcon;
  size?: number;
  tone?: Tone;
  isFilled?: boolean;
}

export function Icon({ glyph: Glyph, size = 22, tone = 'text', isFilled = false }: IconProps) {
  const color = useToneColor(tone);
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} fill={isFilled ? color : 'none'} />
    </View>
  );
}
