import { createAutocorrelator } from './autocorrelation';
import { createBlockCollector } from './blockCollector';
import { createChangeDetector } from './changeDetector';
import { createChannelFilter } from './channelFilter';
import type { Correlogram } from './correlogram';
import { FEATURE_COUNT, type Step } from './featureExtractor';
import { CHANNEL_COUNT, type Weights } from './network';
import { QUIET_SECONDS, type Loudness } from './quietGate';
import { createScorer } from './score';
import { createSongCounter } from './songCounter';
import { isConfident, type TempoEstimate } from './tempoEstimate';
import { createTempoMeter } from './tempoMeter';
import { BATCH_STEPS, HOP_SECONDS, RECENT_SECONDS } from './timeBase';
import { createTracker, type TrackedTempo } from './tracker';

const BUFFERING_SECONDS = 3;
/** A hop has 8 to 12 steps. Checking before its end splits its cost between two frames. */
const CHANGE_CHECK_STEP = 8;
const SETTLED_ATTACKS = { maxLagSeconds: 8, memorySeconds: 16 };
const RECENT_ATTACKS = { maxLagSeconds: 3.3, memorySeconds: 1 };

type Analysis = Omit<TempoEstimate, 'timeSeconds'>;

export interface TempoAnalyzer {
  addStep(step: Step): void;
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
  const recentSpan = autocorrelator.createSpan();
  const meters = {
    settled: createTempoMeter(autocorrelator.createSpan(), SETTLED_ATTACKS),
    recent: createTempoMeter(recentSpan, RECENT_ATTACKS),
  };
  const addFeatures = createBlockCollector(BATCH_STEPS * FEATURE_COUNT, (batch) =>
    autocorrelator.addBatch(filterChannels(batch)),
  );
  const songCounter = createSongCounter();
  let track = createTracker(meters);
  let detectChange = createChangeDetector(score);
  let bufferedSeconds = 0;
  let status: Analysis['status'] = 'buffering';
  let hadStopped = false;
  let lastHop: { song: Correlogram; tempo: TrackedTempo } | null = null;
  let stepsInHop = 0;

  function restart(keptSeconds: number): void {
    for (const span of [songSpan, meters.settled, meters.recent]) span.truncate(keptSeconds);
    track = createTracker(meters);
    detectChange = createChangeDetector(score);
    songCounter.markBoundary();
    bufferedSeconds = keptSeconds;
    lastHop = null;
  }

  function checkForChange(): void {
    recentSpan.truncate(RECENT_SECONDS);
    if (lastHop && detectChange(lastHop.song, recentSpan.read(), lastHop.tempo)) {
      restart(RECENT_SECONDS);
    }
  }

  function followMusic(): TrackedTempo {
    const song = songSpan.read();
    lastHop = { song, tempo: track(score(song)) };
    return lastHop.tempo;
  }

  function analyze({ isQuiet, hasStopped }: Loudness): Analysis {
    stepsInHop = 0;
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
    addStep({ features, attacks }) {
      addFeatures(features);
      meters.settled.addAttacks(attacks);
      meters.recent.addAttacks(attacks);
      if (++stepsInHop === CHANGE_CHECK_STEP) checkForChange();
    },
    analyze,
    rebuffer: () => restart(0),
  };
}
