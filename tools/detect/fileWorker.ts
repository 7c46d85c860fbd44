import type { TempoEstimate } from '../../src/tempo/tempoEstimate';
import { readAudioFile } from '../corpus/audioFile';
import { createFileError } from '../errors';
import { createBundledDetector } from './bundledDetector';
import { streamAudio } from './streamAudio';

export default async function detectFile(filePath: string): Promise<TempoEstimate[]> {
  const audio = await readAudioFile(filePath);
  try {
    return streamAudio(audio, createBundledDetector);
  } catch (cause) {
    throw createFileError(filePath, cause);
  }
}
