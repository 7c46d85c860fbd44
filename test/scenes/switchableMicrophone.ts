import type { Page } from '@playwright/test';

export const SOUND_SAMPLE_RATE = 11_025;

/** Replaces getUserMedia with a stream whose sound, or failure, the test can change at any time. */
export async function installSwitchableMicrophone(page: Page): Promise<void> {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      if (window.microphoneErrorName) throw new DOMException('', window.microphoneErrorName);
      window.microphoneDestination ??= new AudioContext().createMediaStreamDestination();
      return window.microphoneDestination.stream.clone();
    };
  });
}

/** Loops `samples` into the open microphone. */
export async function playIntoMicrophone(page: Page, samples: Float32Array): Promise<void> {
  await page.waitForFunction(() => window.microphoneDestination);
  await page.evaluate(
    ([samplesJson, sampleRate]) => {
      const channel = new Float32Array(JSON.parse(samplesJson));
      const { context } = window.microphoneDestination;
      const buffer = new AudioBuffer({ length: channel.length, sampleRate });
      buffer.copyToChannel(channel, 0);
      window.microphoneSource?.stop();
      window.microphoneSource = new AudioBufferSourceNode(context, { buffer, loop: true });
      window.microphoneSource.connect(window.microphoneDestination);
      window.microphoneSource.start();
    },
    [JSON.stringify([...samples]), SOUND_SAMPLE_RATE] as const,
  );
}

export async function failMicrophone(page: Page, errorName: string): Promise<void> {
  await page.evaluate((name) => (window.microphoneErrorName = name), errorName);
}
