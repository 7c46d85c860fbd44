import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Command, InvalidArgumentError } from 'commander';

import { formatAccuracy } from '../bench/report';
import { resolveArgumentPath, runCommand } from '../commandLine';
import { CACHE_DIRECTORY } from './cacheDirectory';
import { buildDataset } from './examples/dataset';
import { readSources } from './sources';
import { selectSplit } from './split';
import { trainWeights, type TrainingOptions } from './training/trainer';
import { validateWeights } from './validation/validation';

const WEIGHTS_PATH = path.join(__dirname, '../../src/tempo/weights.json');
const VALIDATION_WEIGHTS_PATH = path.join(CACHE_DIRECTORY, 'validation-weights.json');

function parseCount(argument: string): number {
  if (!/^[1-9]\d*$/.test(argument)) throw new InvalidArgumentError('Must be a positive integer.');
  return Number(argument);
}

async function fitWeights(
  corpusDirectory: string,
  options: TrainingOptions & { validate?: boolean },
) {
  const sources = await readSources(corpusDirectory);
  const dataset = await buildDataset(options.validate ? selectSplit(sources, 'training') : sources);
  const weights = await trainWeights(dataset, options);
  const outputPath = options.validate ? VALIDATION_WEIGHTS_PATH : WEIGHTS_PATH;
  await writeFile(outputPath, `${JSON.stringify(weights)}\n`);
  console.log(`Wrote ${Object.values(weights).flat(2).length} weights to ${outputPath}`);
  if (options.validate) {
    const figures = await validateWeights(weights, selectSplit(sources, 'validation'));
    console.log(formatAccuracy(figures, new Map()));
  }
}

runCommand(
  new Command('npm run fit --')
    .description("Fits the detector's weights and writes them to src/tempo/weights.json.")
    .argument('<corpus>', 'directory laid out as in docs/tools.md', resolveArgumentPath)
    .option('--iterations <count>', 'number of optimizer steps', parseCount, 8_000)
    .option('--seed <integer>', 'seed of the initial weights and of the batches', parseCount, 1)
    .option(
      '--validate',
      "hold out a quarter of the artists, rooms and noises and score on them; the app's weights stay as they are",
    )
    .action(fitWeights),
);
