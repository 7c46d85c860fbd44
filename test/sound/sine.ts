import { generateSilence, type SignalOptions } from './signal';

/** Generates a sine wave of amplitude 1. */
export function generateSine(frequencyHz: number, options: SignalOptions): Float32Array {
  const angleStep = (2 * Math.PI * frequencyHz) / options.sampleRate;
  return generateSilence(options).map((_, index) => Math.sin(angleStep * index));
}
