import { expect, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import { compileFunction } from 'node:vm';
import type { SkinId } from '../../src/skins/skins';
import { dispatchClicks } from './input';

/** Node cannot import the skins directly, because they import font files. */
function loadSkinIds(): SkinId[] {
  const { outputFiles } = buildSync({
    entryPoints: [require.resolve('../../src/skins/skins')],
    bundle: true,
    write: false,
    globalName: 'bundle',
    loader: { '.ttf': 'empty' },
  });
  return compileFunction(`${outputFiles[0].text}\nreturn bundle.SKIN_IDS;`)();
}

export const SKIN_IDS = loadSkinIds();

/** Chooses the skin in Settings and returns to the current tab. */
export async function chooseSkin(page: Page, skinId: SkinId): Promise<void> {
  await dispatchClicks(page, 'open-settings', `skin-${skinId}`, 'go-back');
  await expect(page.getByTestId('settings-screen')).toHaveCount(0);
}

/** A new skin reaches the tabs in a deferred render, which ends before the page is next idle. */
export async function waitForRestyle(page: Page): Promise<void> {
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
}
