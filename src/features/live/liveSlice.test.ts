import fc from 'fast-check';
import { listeningRequested } from '../../app/audioEvents';
import { rootReducer } from '../../app/rootReducer';
import type { TempoEstimate } from '../../tempo/tempoEstimate';
import { isSameTempo } from '../../tempo/tempoRelations';
import { formatReading } from './liveReading';
import { selectIsLastReadingShown, selectShownReading, selectStatusKey } from './liveSelectors';
import { captureStarted, estimateReceived, rivalChosen, stopPressed } from './liveSlice';
import { PREFERRED_RANGE_IDS, type PreferredRangeId } from './preferredRange';

function createEstimateAction(fields: Partial<TempoEstimate>, rangeId: PreferredRangeId = 'auto') {
  const estimate: TempoEstimate = {
    timeSeconds: 5,
    status: 'listening',
    bpm: null,
    confidence: 0.9,
    rivals: [],
    songIndex: 0,
    ...fields,
  };
  return estimateReceived({ estimate, rangeId });
}

function reduceAfterStart(...actions: { type: string }[]) {
  const startedState = rootReducer(rootReducer(undefined, listeningRequested()), captureStarted());
  return actions.reduce((state, action) => rootReducer(state, action), startedState);
}

const getReadingAfter = (...actions: { type: string }[]) =>
  selectShownReading(reduceAfterStart(...actions))!;

const halfTimeEstimate = createEstimateAction({ bpm: 87.51, rivals: [175.02, 116.68] });

describe('the reading', () => {
  test.each([
    [0.5, '127.7'],
    [0.49, '128'],
  ])('at confidence %f is formatted as %s', (confidence, expectedText) => {
    const reading = getReadingAfter(createEstimateAction({ bpm: 127.66, confidence }));
    expect(formatReading(reading)).toBe(expectedText);
  });

  test('is absent for sound that never had a beat', () => {
    const state = reduceAfterStart(createEstimateAction({ bpm: null }));
    expect(selectStatusKey(state)).toBe('noBeat');
    expect(selectShownReading(state)).toBeNull();
  });

  test('falls back to the last confident one when the beat is lost', () => {
    const state = reduceAfterStart(
      createEstimateAction({ bpm: 124 }),
      createEstimateAction({ bpm: 97, confidence: 0.3 }),
      createEstimateAction({ bpm: null }),
    );
    expect(selectShownReading(state)?.bpm).toBe(124);
    expect(selectIsLastReadingShown(state)).toBe(true);
  });

  test('ignores an estimate that arrives after Stop', () => {
    const lateEstimate = createEstimateAction({ bpm: 90 });
    expect(getReadingAfter(halfTimeEstimate, stopPressed(), lateEstimate).bpm).toBe(87.51);
  });

  test('is cleared by the next Start', () => {
    expect(getReadingAfter(halfTimeEstimate, stopPressed(), listeningRequested())).toBeNull();
  });
});

test('the history holds the last 60 s', () => {
  const estimates = [1, 9, 10, 70].map((timeSeconds) =>
    createEstimateAction({ bpm: 120, timeSeconds }),
  );
  expect(reduceAfterStart(...estimates).live.history.map((point) => point.t)).toEqual([10, 70]);
});

describe('a chosen rival', () => {
  const doubled = [halfTimeEstimate, rivalChosen(175.02)];

  test('becomes the reading at full precision', () => {
    expect(getReadingAfter(...doubled).bpm).toBe(175.02);
  });

  test('exchanges positions with the detected tempo', () => {
    expect(getReadingAfter(...doubled).rivals).toEqual([87.51, 116.68]);
  });

  test('works after Stop', () => {
    expect(getReadingAfter(halfTimeEstimate, stopPressed(), rivalChosen(175.02)).bpm).toBe(175.02);
  });

  test('works on the last reading', () => {
    const quiet = createEstimateAction({ status: 'quiet' });
    expect(getReadingAfter(halfTimeEstimate, quiet, rivalChosen(175.02)).bpm).toBe(175.02);
  });

  test('carries over from an uncertain reading to the last confident one', () => {
    const fadeOut = createEstimateAction({ bpm: 88, confidence: 0.3 });
    const quiet = createEstimateAction({ status: 'quiet' });
    const reading = getReadingAfter(halfTimeEstimate, fadeOut, rivalChosen(176), quiet);
    expect(reading.bpm).toBeCloseTo(175.02, 9);
  });

  test('leaves a last confident reading of another tempo unchanged', () => {
    const fill = createEstimateAction({ bpm: 103, confidence: 0.2 });
    const quiet = createEstimateAction({ status: 'quiet' });
    expect(getReadingAfter(halfTimeEstimate, fill, rivalChosen(206), quiet).bpm).toBe(87.51);
  });

  test('follows the drift of the same music', () => {
    expect(getReadingAfter(...doubled, createEstimateAction({ bpm: 88 })).bpm).toBe(176);
  });

  test('is not doubled again when the detector reaches it too', () => {
    expect(getReadingAfter(...doubled, createEstimateAction({ bpm: 175.1 })).bpm).toBe(175.1);
  });

  test('survives an uncertain, unrelated estimate', () => {
    const fill = createEstimateAction({ bpm: 103, confidence: 0.2 });
    expect(getReadingAfter(...doubled, fill, halfTimeEstimate).bpm).toBe(175.02);
  });

  test('lapses when the song changes', () => {
    const nextSong = createEstimateAction({ bpm: 88, songIndex: 1 });
    expect(getReadingAfter(...doubled, nextSong).bpm).toBe(88);
  });

  test('rescales the trace of the current song only', () => {
    const { history } = reduceAfterStart(
      createEstimateAction({ bpm: 88, timeSeconds: 4 }),
      createEstimateAction({ bpm: 87, timeSeconds: 5, songIndex: 1 }),
      createEstimateAction({ bpm: 87.5, timeSeconds: 6, songIndex: 1 }),
      rivalChosen(175),
    ).live;
    expect(history.map((point) => point.bpm)).toEqual([88, 174, 175]);
  });
});

describe('the rivals', () => {
  test('keep their positions when their ranks swap', () => {
    const swapped = createEstimateAction({ bpm: 87.5, rivals: [116.7, 175] });
    expect(getReadingAfter(halfTimeEstimate, swapped).rivals).toEqual([175, 116.7]);
  });

  test('include the half or the double in every preferred range', () => {
    const bpmArbitrary = fc.integer({ min: 400, max: 2200 }).map((tenths) => tenths / 10);
    const property = fc.property(
      bpmArbitrary,
      fc.array(bpmArbitrary, { maxLength: 2 }),
      fc.constantFrom(...PREFERRED_RANGE_IDS),
      (bpm, rivals, rangeId) => {
        const reading = getReadingAfter(createEstimateAction({ bpm, rivals }, rangeId));
        return reading.rivals.some(
          (rival) => isSameTempo(rival, reading.bpm * 2) || isSameTempo(rival, reading.bpm / 2),
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
