import type { CDPSession, Page } from '@playwright/test';

export interface Display {
  name: string;
  width: number;
  height: number;
  textScale?: number;
  safeArea?: { top?: number; bottom?: number; left?: number; right?: number };
}

const DEFAULT_FONT_SIZE_PX = 16;

export const PHONE: Display = { name: 'phone', width: 390, height: 844 };

/** What a phone leaves above its keyboard; used for the scenes that have a focused field. */
export const KEYBOARD_OPEN: Display = { name: 'keyboard', width: 320, height: 310 };

export const DISPLAYS: Display[] = [
  PHONE,
  { name: 'small', width: 320, height: 568 },
  { name: 'large-text', width: 375, height: 812, textScale: 2, safeArea: { top: 47, bottom: 34 } },
  { name: 'landscape', width: 844, height: 390, safeArea: { left: 47, right: 47, bottom: 21 } },
  { name: 'tablet', width: 820, height: 1180 },
  { name: 'desktop', width: 1366, height: 768 },
];

export async function applyDisplay(page: Page, session: CDPSession, display: Display) {
  const { width, height, textScale = 1, safeArea } = display;
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: DEFAULT_FONT_SIZE_PX * textScale },
  });
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 0, bottom: 0, left: 0, right: 0, ...safeArea },
  });
  await page.setViewportSize({ width, height });
  await page.evaluate(waitForStableLayout);
}

/** Runs in the page. Insets arrive through a CSS transition, and measured sizes a frame later. */
export async function waitForStableLayout() {
  let unchangedFrameCount = 0;
  let previousLayout = '';
  while (unchangedFrameCount < 3) {
    await new Promise(requestAnimationFrame);
    const layout = JSON.stringify(
      [...document.querySelectorAll('[role]')].map((element) => element.getBoundingClientRect()),
    );
    const isStable = layout === previousLayout && document.getAnimations().length === 0;
    unchangedFrameCount = isStable ? unchangedFrameCount + 1 : 0;
    previousLayout = layout;
  }
}
