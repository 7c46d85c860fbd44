import { expect, test } from '@playwright/test';
import { findAxeViolations } from '../browser/accessibility';
import { SKIN_IDS } from '../browser/skins';
import { applyDisplay, DISPLAYS, KEYBOARD_OPEN, PHONE } from './displays';
import { findLayoutFaults } from './layoutFaults';
import { visitScenes } from './scenes';

/** Set by `npm run screenshots`. */
const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY;

// A UK locale, so that the consent form is among the scenes.
test.use({ locale: 'en-GB' });
test.describe.configure({ mode: 'parallel', timeout: 15 * 60_000 });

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
