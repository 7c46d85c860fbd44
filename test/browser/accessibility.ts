import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Returns one line per element that breaks one of axe's rules. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode runs in the page itself, which is enough for an app without frames.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
