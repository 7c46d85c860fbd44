import { spawnSync } from 'node:child_process';

import Papa from 'papaparse';
import { WaveFile } from 'wavefile';

import { generateClickTrack } from '../../test/sound/clickTrack';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';

const directory = createTemporaryDirectory();

/** Writes stereo with a silent left channel, so that reading only that one would fail. */
function writeClicks(relativePath: string, durationSeconds: number, sampleRate = 16_000): void {
  const clicks = generateClickTrack({ bpm: 128, durationSeconds, sampleRate });
  const wave = new WaveFile();
  wave.fromScratch(2, sampleRate, '32f', [new Float32Array(clicks.length), clicks]);
  directory.writeFile(relativePath, wave.toBuffer());
}

/** Runs the command as npm does when it is called in `directory`. */
function runDetect(...inputs: string[]) {
  const result = spawnSync(
    process.execPath,
    [require.resolve('tsx/cli'), require.resolve('./main'), ...inputs],
    { env: { ...process.env, INIT_CWD: directory.path }, encoding: 'utf8' },
  );
  const { data: rows } = Papa.parse<Record<string, string>>(result.stdout.trim(), { header: true });
  return { ...result, rows, ids: [...new Set(rows.map(({ id }) => id))] };
}

beforeAll(() => {
  writeClicks('song.wav', 8);
  writeClicks('takes/song.wav', 0.5);
});

describe('on one file', () => {
  let result: ReturnType<typeof runDetect>;
  beforeAll(() => {
    result = runDetect('song.wav');
  });

  test('prints a header and a row per 250 ms', () => {
    expect(result.stdout).toMatch(/^id,t,status,bpm,confidence,rivals\nsong,0.25,buffering,,0,\n/);
    expect(result.rows).toHaveLength(32);
  });

  test('reads the tempo', () => {
    expect(Number(result.rows[31].bpm)).toBeCloseTo(128, 0);
  });

  test('succeeds without progress output when stderr is not a terminal', () => {
    expect(result).toMatchObject({ status: 0, stderr: '' });
  });
});

test('keeps the input order across files and lists', () => {
  directory.writeFile('takes/list.csv', 'id,file\nlong,../song.wav\n007,song.wav\n');

  expect(runDetect('takes/list.csv', 'song.wav').ids).toEqual(['long', '007', 'song']);
});

test('tells files of the same name apart by their paths', () => {
  expect(runDetect('song.wav', 'takes/song.wav').ids).toEqual(['song.wav', 'takes/song.wav']);
});

test('names each unreadable input, goes on with the rest and fails', () => {
  directory.writeFile('text.mp3', 'not audio');
  writeClicks('lowRate.wav', 1, 4_000);
  const unreadableInputs = ['missing.csv', 'missing.wav', 'text.mp3', 'lowRate.wav'];

  const result = runDetect(...unreadableInputs, 'song.wav');

  expect(result.stderr.trim().split('\n')).toEqual(
    unreadableInputs.map((name) => expect.stringContaining(name)),
  );
  expect(result).toMatchObject({ status: 1, ids: ['song'] });
});
