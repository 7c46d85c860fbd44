import { createAutocorrelator } from './autocorrelation';
import { createBlockCollector } from './blockCollector';
import { createChangeDetector } from './changeDetector';
import { createChannelFilter } from './channelFilter';
import { FEATURE_COUNT } from './featureExtractor';
import { CHANNEL_COUNT, type Weights } from './network';
import { QUIET_SECONDS, type Loudness } from './quietGate';
import { createScorer } from './score';
import { createSongCounter } from './songCounter';
import { isConfident, type TempoEstimate } from './tempoEstimate';
import { BATCH_STEPS, HOP_SECONDS } from './timeBase';
import { createTracker, type TrackedTempo } from './tracker';

const BUFFERING_SECONDS = 3;
const RECENT_SECONDS = 4;

type Analysis = Omit<TempoEstimate, 'timeSeconds'>;

export interface TempoAnalyzer {
  /** Adds the FEATURE_COUNT features of one step. */
  addStep(features: Float32Array): void;
  /** Returns the estimate for the hop that has just ended. */
  analyze(loudness: Loudness): Analysis;
  /** Discards all evidence. */
  rebuffer(): void;
}

/** Creates the stages from features to estimates, and decides which evidence they keep. */
export function createTempoAnalyzer(weights: Weights): TempoAnalyzer {
  const filterChannels = createChannelFilter(weights);
  const score = createScorer(weights);
  const autocorrelator = createAutocorrelator(CHANNEL_COUNT);
  const songSpan = autocorrelator.createSpan();
  const refinementSpan = autocorrelator.createSpan();
  const recentSpan = autocorrelator.createSpan();
  const songCounter = createSongCounter();
  let track = createTracker(refinementSpan);
  let detectChange = createChangeDetector(score);
  let bufferedSeconds = 0;
  let status: Analysis['status'] = 'buffering';
  let hadStopped = false;

  function restart(keptSeconds: number): void {
    for (const span of [songSpan, refinementSpan, recentSpan]) span.truncate(keptSeconds);
    track = createTracker(refinementSpan);
    detectChange = createChangeDetector(score);
    songCounter.markBoundary();
    bufferedSeconds = keptSeconds;
  }

  function followMusic(): TrackedTempo {
    recentSpan.truncate(RECENT_SECONDS);
    const song = songSpan.read();
    const recent = recentSpan.read();
    const tempo = track(score(song), recent);
    const scoresAfterChange = detectChange(song, recent, tempo);
    if (!scoresAfterChange) return tempo;

    restart(RECENT_SECONDS);
    return track(scoresAfterChange, recent);
  }

  function analyze({ isQuiet, hasStopped }: Loudness): Analysis {
    bufferedSeconds += HOP_SECONDS;
    if (hasStopped && !hadStopped) restart(QUIET_SECONDS - HOP_SECONDS);
    if (status === 'quiet' && !isQuiet) restart(HOP_SECONDS);
    hadStopped = hasStopped;

    const tempo = bufferedSeconds >= BUFFERING_SECONDS ? followMusic() : null;
    if (isQuiet && !(tempo && isConfident(tempo))) status = 'quiet';
    else status = tempo ? 'listening' : 'buffering';

    const reading = status === 'listening' && tempo?.hasBeat ? tempo : null;
    return {
      status,
      bpm: reading?.bpm ?? null,
      confidence: tempo?.confidence ?? 0,
      rivals: reading?.rivals ?? [],
      songIndex: songCounter.update(reading),
    };
  }

  return {
    addStep: createBlockCollector(BATCH_STEPS * FEATURE_COUNT, (batch) =>
      autocorrelator.addBatch(filterChannels(batch)),
    ),
    analyze,
    rebuffer: () => restart(0),
  };
}
