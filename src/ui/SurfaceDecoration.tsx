import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';
import type { Shape, Texture } from '../skins/artwork';
import { CORNER_ORNAMENT_SIZE } from '../skins/skin';
import { Artwork, Shapes } from './Artwork';

interface TextureLayerProps {
  texture: Texture;
  radius: number;
}

export const TextureLayer = memo(function TextureLayer({ texture, radius }: TextureLayerProps) {
  const patternId = useId();
  const { width, height, shapes } = texture;
  return (
    <View aria-hidden style={[styles.texture, { borderRadius: radius }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={width} height={height} patternUnits="userSpaceOnUse">
            <Shapes shapes={shapes} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
});

const CORNERS = [
  { top: 2, left: 2 },
  { top: 2, right: 2 },
  { bottom: 2, left: 2 },
  { bottom: 2, right: 2 },
];

export const CornerOrnaments = memo(function CornerOrnaments({ shapes }: { shapes: Shape[] }) {
  return CORNERS.map((corner, index) => (
    <View key={index} style={[styles.ornament, corner]}>
      <Artwork size={CORNER_ORNAMENT_SIZE} shapes={shapes} />
    </View>
  ));
});

const styles = StyleSheet.create({
  texture: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  ornament: { position: 'absolute', pointerEvents: 'none', ...CORNER_ORNAMENT_SIZE },
});
