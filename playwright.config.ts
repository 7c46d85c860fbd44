import { defineConfig } from '@playwright/test';
import { createLaunchOptions } from './test/browser/chromium';

const port = Number(process.env.TEST_PORT ?? 8390);

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  // Audio runs in real time, so parallel browsers would starve one another.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['microphone'],
    launchOptions: createLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: { command: `sirv dist --dev --quiet --host 127.0.0.1 --port ${port}`, port },
});
