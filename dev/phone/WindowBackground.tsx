import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useSkin } from '../../src/skins/SkinContext';

/** Gives the skin's colour to the native window, which shows during rotation and behind the keyboard. */
export function WindowBackground() {
  const { color } = useSkin().surfaces.screen;
  useEffect(() => void setBackgroundColorAsync(color), [color]);
  return null;
}
