import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return path;
}

/** With `microphoneWavPath`, Chromium's fake capture device plays that file in a loop. */
export function createLaunchOptions(microphoneWavPath?: string): LaunchOptions {
  const args = ['--use-fake-device-for-media-stream'];
  if (microphoneWavPath) args.push(`--use-file-for-fake-audio-capture=${microphoneWavPath}`);
  return { executablePath: findChromium(), args };
}
