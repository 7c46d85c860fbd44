import type { Page } from '@playwright/test';
import { extent, median, pairs } from 'd3-array';
import { findOnsetSeconds } from '../../sound/onsets';
import type { LiveUpdate } from '../driver';

const ENVELOPE_RATE = 1000;

/** How far the captured clicks leave an even grid, as they do when the capture device underruns. */
export function measureSlipSeconds(envelope: number[]): number {
  const onsets = findOnsetSeconds(Float32Array.from(envelope), ENVELOPE_RATE);
  const interval = median(pairs(onsets, (previous, next) => next - previous)) ?? 0;
  const [earliest = 0, latest = 0] = extent(onsets, (seconds, index) => seconds - index * interval);
  return latest - earliest;
}

/** Records each redraw of the Live tab in the next capture, on its audio clock, and its peak envelope. */
export function recordLiveUpdates(page: Page, durationSeconds: number) {
  return page.evaluate(
    async ([duration, envelopeRate]) => {
      const envelope: number[] = [];
      let sampleCount = 0;
      const NativeWorkletNode = AudioWorkletNode;
      window.AudioWorkletNode = class extends NativeWorkletNode {
        constructor(...args: ConstructorParameters<typeof AudioWorkletNode>) {
          super(...args);
          window.AudioWorkletNode = NativeWorkletNode;
          const { sampleRate } = this.context;
          this.port.addEventListener('message', ({ data: samples }) => {
            for (const sample of samples) {
              const index = Math.floor((sampleCount++ * envelopeRate) / sampleRate);
              envelope[index] = Math.max(envelope[index] ?? 0, Math.abs(sample));
            }
          });
        }
      };

      const context = await new Promise<AudioContext>((resolve) => {
        const { createMediaStreamSource } = AudioContext.prototype;
        AudioContext.prototype.createMediaStreamSource = function (stream) {
          resolve(this);
          return createMediaStreamSource.call(this, stream);
        };
      });
      const [readout, status, trace] = ['live-readout', 'live-status', 'trace-line'].map((testId) =>
        document.querySelector(`[data-testid=${testId}]`),
      );
      const updates: LiveUpdate[] = [];
      const observer = new MutationObserver(() =>
        updates.push({
          seconds: context.currentTime,
          bpm: Number.parseFloat(readout!.ariaLabel!) || null,
          status: status!.textContent,
        }),
      );
      observer.observe(readout!, { attributeFilter: ['aria-label'] });
      observer.observe(status!, { subtree: true, childList: true, characterData: true });
      if (trace) observer.observe(trace, { attributeFilter: ['d'] });

      while (context.currentTime < duration)
        await new Promise((resolve) => setTimeout(resolve, 50));
      observer.disconnect();
      return { updates, envelope };
    },
    [durationSeconds, ENVELOPE_RATE],
  );
}
