import type { Page } from '@playwright/test';
import { createOnsetFinder, type Onset } from './clickOnsets';

const WORKLET_SOURCE = `
  const onsets = [];
  const findOnsets = (${createOnsetFinder})(onsets, sampleRate);
  registerProcessor('probe', class extends AudioWorkletProcessor {
    process([[samples]]) {
      const previousCount = onsets.length;
      if (samples) findOnsets(samples, currentFrame);
      if (onsets.length > previousCount) this.port.postMessage(onsets);
      return true;
    }
  });
`;

/** Feeds whatever the app connects to the loudspeaker to a worklet that finds the clicks in it. */
export async function installOutputProbe(page: Page): Promise<void> {
  await page.addInitScript((workletSource) => {
    window.clickOnsets = [];
    let probeReadiness: Promise<void>;
    const { connect } = AudioNode.prototype;
    AudioNode.prototype.connect = function (target) {
      if (target instanceof AudioDestinationNode) {
        window.clickContext = this.context;
        const url = URL.createObjectURL(new Blob([workletSource], { type: 'text/javascript' }));
        probeReadiness = this.context.audioWorklet.addModule(url).then(() => {
          const probe = new AudioWorkletNode(this.context, 'probe', { numberOfOutputs: 0 });
          probe.port.onmessage = ({ data }) => (window.clickOnsets = data);
          connect.call(this, probe);
        });
      }
      return connect.call(this, target);
    };
    // The app waits for `resume`, so the probe misses no click.
    const { resume } = AudioContext.prototype;
    AudioContext.prototype.resume = async function () {
      await Promise.all([resume.call(this), probeReadiness]);
    };
  }, WORKLET_SOURCE);
}

export function getOnsets(page: Page): Promise<Onset[]> {
  return page.evaluate(() => window.clickOnsets);
}

export async function waitForOnsets(page: Page, minCount: number): Promise<Onset[]> {
  await page.waitForFunction((count) => window.clickOnsets.length >= count, minCount);
  return getOnsets(page);
}
