import { createContext, use } from 'react';
import { useWindowDimensions, type TextStyle } from 'react-native';

/** The user's text size, where the renderer does not apply it itself. */
export const TextScaleContext = createContext(1);

/** The factor by which text is enlarged, for layouts that make room for it. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * use(TextScaleContext);
}

export function useScaledTypography(typography: TextStyle, maxScale?: number | null): TextStyle {
  const scale = Math.min(use(TextScaleContext), maxScale ?? Infinity);
  if (scale === 1) return typography;
  const { fontSize, lineHeight } = typography;
  return {
    ...typography,
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}
