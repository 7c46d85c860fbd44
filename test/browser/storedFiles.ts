import { expect, type Page } from '@playwright/test';

/** A page of the app's origin on which the app does not run. */
const BLANK_PAGE_PATH = '/blank.html';

/** Puts `files` in the origin private file system. Call it before the app first opens. */
export async function writeStoredFiles(page: Page, files: Record<string, string>): Promise<void> {
  await page.route(BLANK_PAGE_PATH, (route) => route.fulfill({ contentType: 'text/html' }));
  await page.goto(BLANK_PAGE_PATH);
  await page.evaluate(async (entries) => {
    const directory = await navigator.storage.getDirectory();
    for (const [name, text] of entries) {
      const handle = await directory.getFileHandle(name, { create: true });
      await new Blob([text]).stream().pipeTo(await handle.createWritable());
    }
  }, Object.entries(files));
  await page.unroute(BLANK_PAGE_PATH);
}

/** Takes the app's own lock, so it never reads in the middle of a save. '' if there is no file. */
export function readStoredFile(page: Page, name: string): Promise<string> {
  return page.evaluate(
    (fileName) =>
      navigator.locks.request(fileName.split('.')[0], async () => {
        const directory = await navigator.storage.getDirectory();
        const handle = await directory.getFileHandle(fileName).catch(() => null);
        return handle ? (await handle.getFile()).text() : '';
      }),
    name,
  );
}

export async function waitForStoredText(page: Page, name: string, text: string): Promise<void> {
  await expect.poll(() => readStoredFile(page, name)).toContain(text);
}
