import { Fragment, memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { Gradient, Shape, Size } from '../skins/artwork';

function GradientDefinition({ id, gradient }: { id: string; gradient: Gradient }) {
  const { colors, direction } = gradient;
  return (
    <Defs>
      <LinearGradient
        id={id}
        x2={direction === 'vertical' ? '0%' : '100%'}
        y2={direction === 'horizontal' ? '0%' : '100%'}
      >
        {colors.map((color, index) => (
          <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
        ))}
      </LinearGradient>
    </Defs>
  );
}

/** The SVG elements for `shapes`; render inside an `<Svg>`. */
export const Shapes = memo(function Shapes({ shapes }: { shapes: Shape[] }) {
  const idPrefix = useId();
  return shapes.map(({ path, fill = 'none', stroke, strokeWidth, opacity, offset }, index) => {
    const fillId = `${idPrefix}fill${index}`;
    const strokeId = `${idPrefix}stroke${index}`;
    return (
      <Fragment key={index}>
        {typeof fill === 'object' && <GradientDefinition id={fillId} gradient={fill} />}
        {typeof stroke === 'object' && <GradientDefinition id={strokeId} gradient={stroke} />}
        <Path
          d={path}
          fill={typeof fill === 'object' ? `url(#${fillId})` : fill}
          stroke={typeof stroke === 'object' ? `url(#${strokeId})` : stroke}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
          opacity={opacity}
          transform={offset && `translate(${offset.x} ${offset.y})`}
        />
      </Fragment>
    );
  });
});

interface ArtworkProps {
  /** The view box that `shapes` are drawn in. */
  size: Size;
  shapes: Shape[];
  /** Further SVG elements, drawn over `shapes`. */
  children?: ReactNode;
}

/** A decorative layer that fills its parent. */
export const Artwork = memo(function Artwork({ size, shapes, children }: ArtworkProps) {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
        <Shapes shapes={shapes} />
        {children}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
