import { test as base } from '../../browser/deployment';
import { ACCEPTANCE_CHECKS } from '../checks';
import type { Driver } from '../driver';
import { BrowserApp } from './browserApp';
import { createPlaywrightDriver } from './playwrightDriver';

const test = base.extend<{ driver: Driver }>({
  driver: async ({ deployment }, provide, testInfo) => {
    const app = new BrowserApp(deployment, testInfo.outputDir);
    await provide(createPlaywrightDriver(app));
    await app.close();
  },
});

// A check with a restart launches Chromium twice.
test.describe.configure({ timeout: 180_000 });

for (const [title, runCheck] of Object.entries(ACCEPTANCE_CHECKS)) {
  test(title, ({ driver }) => runCheck(driver));
}
