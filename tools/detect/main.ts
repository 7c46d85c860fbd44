import { Command } from 'commander';

import type { TempoEstimate } from '../../src/tempo/tempoEstimate';
import { reportError, runCommand } from '../commandLine';
import { streamFromWorkers } from '../workerPool';
import { CSV_HEADER, formatEstimate } from './estimateCsv';
import { collectClips } from './inputs';

const OUTPUT_HELP = `
Output: CSV, one row per 250 ms of audio.
  id          the list's id, or the file's name without its extension
  t           seconds heard
  status      buffering, listening or quiet
  bpm         empty when there is no current reading
  confidence  from 0 to 1
  rivals      at most two other likely tempos

An unreadable input is named on stderr, the rest go on, and the exit status is 1.`;

async function printEstimates(inputs: string[]): Promise<void> {
  const clips = await collectClips(inputs, reportError);
  const outcomes = streamFromWorkers<string, TempoEstimate[]>({
    workerPath: require.resolve('./fileWorker'),
    tasks: clips.map(({ file }) => file),
    label: 'Detecting',
  });

  process.stdout.write(CSV_HEADER);
  let clipIndex = 0;
  for await (const outcome of outcomes) {
    const { id } = clips[clipIndex++];
    if (outcome.status === 'fulfilled') {
      process.stdout.write(outcome.value.map((estimate) => formatEstimate(id, estimate)).join(''));
    } else {
      reportError(outcome.reason);
    }
  }
}

runCommand(
  new Command('npm run -s detect --')
    .description("Runs the app's tempo detector on audio files.")
    .argument(
      '<input...>',
      'WAV, Opus, FLAC or MP3 files, or CSV lists with the columns id and file (relative to the list)',
    )
    .addHelpText('after', OUTPUT_HELP)
    .action(printEstimates),
);
