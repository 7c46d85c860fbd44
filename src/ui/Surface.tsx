import { createContext, use } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import type { SurfaceName, SurfaceStyle } from '../skins/skin';
import { useSkin } from '../skins/SkinContext';
import { CornerOrnaments, TextureLayer } from './SurfaceDecoration';

const SurfaceNameContext = createContext<SurfaceName>('screen');

/** The style of the nearest enclosing Surface. */
export function useSurface(): SurfaceStyle {
  return useSkin().surfaces[use(SurfaceNameContext)];
}

export type Tone = 'text' | 'muted' | 'accent' | 'danger';

export function useToneColor(tone: Tone): string {
  return useSurface()[`${tone}Color`];
}

export function getSurfaceViewStyle(surface: SurfaceStyle) {
  return {
    backgroundColor: surface.color,
    borderRadius: surface.radius,
    borderColor: surface.border?.color,
    borderWidth: surface.border?.width,
    boxShadow: surface.shadow,
  } satisfies ViewStyle;
}

interface SurfaceProps extends ViewProps {
  name: SurfaceName;
}

/** A skinned background. Text and icons inside take their colours from it. */
export function Surface({ name, style, children, ...viewProps }: SurfaceProps) {
  const surface = useSkin().surfaces[name];
  return (
    <View {...viewProps} style={[getSurfaceViewStyle(surface), style]}>
      {surface.texture && <TextureLayer texture={surface.texture} radius={surface.radius} />}
      {surface.cornerOrnament && <CornerOrnaments shapes={surface.cornerOrnament} />}
      <SurfaceNameContext value={name}>{children}</SurfaceNameContext>
    </View>
  );
}
