import { detectFrom, measureWorstError, TEST_SAMPLE_RATE } from '../../test/detectTempo';
import { generateGroove, type GrooveOptions } from '../../test/sound/groove';
import { generateNoise } from '../../test/sound/noise';
import { concatenateSignals, generateSilence, setLevel } from '../../test/sound/signal';
import { generateSine } from '../../test/sound/sine';
import { isConfident, type TempoEstimate } from './tempoEstimate';

const sampleRate = TEST_SAMPLE_RATE;

function playBand(bpm: number, durationSeconds: number, options?: Partial<GrooveOptions>) {
  return generateGroove({ style: 'rock', seed: 1, sampleRate, bpm, durationSeconds, ...options });
}

const playSilence = (durationSeconds: number) => generateSilence({ durationSeconds, sampleRate });

const playNoise = (durationSeconds: number, levelDbfs: number) =>
  generateNoise({ durationSeconds, sampleRate, levelDbfs, seed: 1 });

function listDistinct<Key extends keyof TempoEstimate>(estimates: TempoEstimate[], key: Key) {
  return [...new Set(estimates.map((estimate) => estimate[key]))];
}

describe('a change of tempo', () => {
  const firstSong = playBand(100, 60);

  test('from 100 to 140 is read within 6 s', () => {
    const estimates = detectFrom(66, concatenateSignals(firstSong, playBand(140, 12)));

    expect(measureWorstError(estimates, 140)).toBeLessThan(1);
  });

  test('from 100 to 140 counts as one new song', () => {
    const estimates = detectFrom(0, concatenateSignals(firstSong, playBand(140, 12)));

    expect(listDistinct(estimates, 'songIndex')).toEqual([0, 1]);
  });

  test('from 100 to 101 is read within 8 s, as the same song', () => {
    const estimates = detectFrom(68, concatenateSignals(firstSong, playBand(101, 16)));

    expect(measureWorstError(estimates, 101)).toBeLessThan(0.2);
    expect(listDistinct(estimates, 'songIndex')).toEqual([0]);
  });

  test.each([103, 105, 108])('from 100 to %i, as by a pitch fader, is read within 8 s', (bpm) => {
    const estimates = detectFrom(68, concatenateSignals(firstSong, playBand(bpm, 24)));

    expect(measureWorstError(estimates, bpm)).toBeLessThan(0.5);
  });

  test.each([1, 2, 3])('from 118 to 124 over 30 s is followed within 1 BPM (seed %i)', (seed) => {
    const estimates = detectFrom(5, playBand(118, 30, { endBpm: 124, seed }));

    const errors = estimates.map((estimate) =>
      measureWorstError([estimate], 118 + (6 * estimate.timeSeconds) / 30),
    );
    expect(Math.max(...errors)).toBeLessThan(1);
  });
});

describe.each(['breakBars', 'fillBars'])('two %s', (barKind) => {
  test.each([
    ['hipHop', 88],
    ['rock', 110],
    ['house', 126],
  ] as const)('keep the reading of %s at %i', (style, bpm) => {
    const estimates = detectFrom(6, playBand(bpm, 24, { style, [barKind]: [4, 5] }));

    expect(measureWorstError(estimates, bpm)).toBeLessThan(1);
    expect(listDistinct(estimates, 'songIndex')).toEqual([0]);
  });
});

describe('sound without a beat', () => {
  test('gives no reading', () => {
    const estimates = detectFrom(3, playNoise(30, -20));

    expect(listDistinct(estimates, 'status')).toEqual(['listening']);
    expect(listDistinct(estimates, 'bpm')).toEqual([null]);
  });

  test.each([50, 60, 440, 1000])('gives no reading when it is a tone of %i Hz', (frequency) => {
    const tone = generateSine(frequency, { durationSeconds: 12, sampleRate });

    expect(listDistinct(detectFrom(3, tone), 'bpm')).toEqual([null]);
  });

  test('ends the reading of a song within 10 s', () => {
    const estimates = detectFrom(30, concatenateSignals(playBand(120, 20), playNoise(20, -30)));

    expect(listDistinct(estimates, 'bpm')).toEqual([null]);
  });
});

describe('quiet', () => {
  test('begins after 2 s of faint noise, while still buffering', () => {
    const [before, ...after] = detectFrom(1.75, playNoise(10, -55));

    expect(before.status).toBe('buffering');
    expect(listDistinct(after, 'status')).toEqual(['quiet']);
  });

  test('is reported for a constant DC offset', () => {
    expect(listDistinct(detectFrom(3, playSilence(5).fill(0.3)), 'status')).toEqual(['quiet']);
  });

  describe('during 4 s of zeros in a song', () => {
    const samples = concatenateSignals(playBand(120, 10), playSilence(4), playBand(120, 10));

    test('replaces the reading', () => {
      expect(detectFrom(12.25, samples)[0]).toMatchObject({ status: 'quiet', bpm: null });
    });

    test('gives way to the reading of the same song', () => {
      const estimates = detectFrom(19, samples);

      expect(measureWorstError(estimates, 120)).toBeLessThan(0.5);
      expect(listDistinct(estimates, 'songIndex')).toEqual([0]);
    });
  });

  describe('with music at -60 dBFS', () => {
    const faintMusic = setLevel(playBand(120, 12), -60);

    test('is ended by a confident reading', () => {
      const estimates = detectFrom(5, faintMusic);

      expect(listDistinct(estimates, 'status')).toEqual(['listening']);
      expect(estimates.every(isConfident)).toBe(true);
      expect(measureWorstError(estimates, 120)).toBeLessThan(0.5);
    });

    test.each([
      ['silence', 2.25, playSilence(12)],
      ['equally faint noise', 10, playNoise(12, -60)],
    ])('returns when %s follows, within %d s', (_, delaySeconds, ending) => {
      const estimates = detectFrom(12 + delaySeconds, concatenateSignals(faintMusic, ending));

      expect(listDistinct(estimates, 'status')).toEqual(['quiet']);
    });
  });
});
