import { readFile } from 'node:fs/promises';

import decode from 'audio-decode';

import { mixInto } from '../../test/sound/signal';
import { createFileError } from '../errors';

export interface MonoAudio {
  samples: Float32Array;
  sampleRate: number;
}

/** Decodes a WAV, Opus, FLAC or MP3 file at its own sample rate and averages its channels. */
export async function readAudioFile(filePath: string): Promise<MonoAudio> {
  try {
    const { channelData, sampleRate } = await decode(await readFile(filePath));
    if (!channelData[0]?.length) throw new Error('The file contains no audio samples');

    const samples = new Float32Array(channelData[0].length);
    for (const channel of channelData) mixInto(samples, channel, 0, 1 / channelData.length);
    return { samples, sampleRate };
  } catch (cause) {
    throw createFileError(filePath, cause);
  }
}
