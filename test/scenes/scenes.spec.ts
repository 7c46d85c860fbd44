import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { applyDisplay, DISPLAYS, KEYBOARD_OPEN, PHONE } from './displays';
import { findLayoutFaults } from './layoutFaults';
import { SKIN_IDS, visitScenes } from './scenes';

/** Set by `npm run screenshots`. */
const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY;

// A UK locale, so that the consent form is among the scenes.
test.use({ locale: 'en-GB' });
test.describe.configure({ mode: 'parallel', timeout: 15 * 60_000 });

async function findAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode runs in the page itself, which is enough for an app without frames.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const skinId of SKIN_IDS) {
  test(`every scene is accessible and fits every display in ${skinId}`, async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    const faults: string[] = [];
    for await (const scene of visitScenes(page, skinId)) {
      const hasField = (await page.getByRole('dialog').getByRole('textbox').count()) > 0;
      for (const display of hasField ? [...DISPLAYS, KEYBOARD_OPEN] : DISPLAYS) {
        await applyDisplay(page, session, display);
        const layoutFaults = await page.evaluate(findLayoutFaults, display);
        faults.push(...layoutFaults.map((fault) => `${scene}, ${display.name}: ${fault}`));
        if (screenshotDirectory) {
          await page.screenshot({
            path: `${screenshotDirectory}/${display.name}/${scene}-${skinId}.png`,
          });
        }
      }
      await applyDisplay(page, session, PHONE);
      faults.push(...(await findAxeViolations(page)).map((violation) => `${scene}: ${violation}`));
    }
    expect(faults).toEqual([]);
  });
}
