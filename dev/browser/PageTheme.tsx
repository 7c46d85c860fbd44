import { fromThrowable } from 'neverthrow';
import { useLayoutEffect } from 'react';
import { useSkin } from '../../src/skins/SkinContext';

/** public/index.html reads this key before the first paint. */
const PAGE_COLOR_KEY = 'tempo-detector.pageColor';

// Where storage is blocked or full, the next load begins in the default colour.
const storePageColor = fromThrowable((color: string) =>
  localStorage.setItem(PAGE_COLOR_KEY, color),
);

/** Gives the skin's colours to the browser's toolbar, its scroll bars and the page behind the app. */
export function PageTheme() {
  const { colorScheme, surfaces } = useSkin();
  const { color } = surfaces.screen;

  useLayoutEffect(() => {
    document.documentElement.style.backgroundColor = color;
    document.documentElement.style.colorScheme = colorScheme;
    document.querySelector('meta[name="theme-color"]')?.setAttribute('content', color);
    storePageColor(color);
  }, [color, colorScheme]);

  return null;
}
