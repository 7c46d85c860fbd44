import type { KeyboardEvent } from 'react';
import 'react-native';

// Props that react-native-web implements and the phone renderers ignore.
declare module 'react-native' {
  interface ViewProps {
    inert?: boolean;
    onKeyDown?: (event: KeyboardEvent) => void;
  }
  interface PressableProps {
    delayPressIn?: number;
  }
  interface TextProps {
    'aria-level'?: number;
  }
}
