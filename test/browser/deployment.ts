import type { Page } from '@playwright/test';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';
import { test as base } from './microphone';

const SUBDIRECTORY = 'apps/tempo';

export interface Deployment {
  url: string;
  directory: string;
  server: Server;
  stopServer: () => void;
}

/** `deployment` is a copy of `dist/` in a subdirectory of the test's own static server. */
export const test = base.extend<{ deployment: Deployment }>({
  deployment: async ({ baseURL }, provide, testInfo) => {
    const serverRoot = testInfo.outputPath('site');
    const directory = join(serverRoot, SUBDIRECTORY);
    cpSync('dist', directory, { recursive: true });
    const { hostname } = new URL(baseURL!);
    // `dev` reads the disk at each request, and keeps the HTTP cache from hiding a missing file.
    const server = createServer(sirv(serverRoot, { dev: true })).listen(0, hostname);
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    const stopServer = () => server.close().closeAllConnections();
    await provide({
      url: `http://${hostname}:${port}/${SUBDIRECTORY}/`,
      directory,
      server,
      stopServer,
    });
    stopServer();
  },
});

/** Waits until the app's service worker has cached every file. */
export async function waitForServiceWorker(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

export async function openAndCacheApp(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await page.getByTestId('live-toggle').waitFor();
  await waitForServiceWorker(page);
}
