import type { KeyboardEvent, MouseEvent } from 'react';
import 'react-native';

// Props that react-native-web implements and the phone renderers ignore.
declare module 'react-native' {
  interface ViewProps {
    inert?: boolean;
    /** Android implements this one too, without declaring it. */
    onClick?: (event: MouseEvent) => void;
    onKeyDown?: (event: KeyboardEvent) => void;
    onMouseDown?: (event: MouseEvent) => void;
  }
  interface ViewStyle {
    touchAction?: 'none' | 'manipulation';
  }
  interface PressableProps {
    delayPressIn?: number;
  }
  interface TextProps {
    'aria-level'?: number;
  }
}
