import { ResultAsync } from 'neverthrow';
import {
  CLICK_SOUNDS,
  type ClickOutput,
  type ClickPlayer,
  type ClickSound,
} from '../../src/services/clickPlayer';

/** The rate of the sound files and of the context: the phone's source nodes do not resample. */
export const CLICK_SAMPLE_RATE = 48_000;

/** A browser that blocks audio leaves `resume()` pending instead of rejecting it. */
const CONTEXT_TIMEOUT_MS = 5000;

const MAX_CLICK_DURATION_SECONDS = 0.1;

interface SourceNode<Buffer, Node> {
  buffer: Buffer | null;
  connect(destination: Node): unknown;
  start(timeSeconds: number): void;
  stop(): void;
}

type GainNode<Node> = Node & { gain: { value: number }; connect(destination: Node): unknown };

/** The part of AudioContext that browsers and react-native-audio-api have in common. */
interface ClickContext<Buffer, Node> {
  readonly currentTime: number;
  readonly outputLatency?: number;
  readonly destination: Node;
  createBufferSource(): SourceNode<Buffer, Node>;
  createGain(): GainNode<Node>;
  resume(): Promise<void>;
  suspend(): Promise<void>;
  close(): Promise<void>;
}

interface ClickPlatform<Buffer, Context> {
  createContext(): Context;
  /** Decodes the bundled file at CLICK_SAMPLE_RATE. */
  loadSound(sound: ClickSound): Promise<Buffer>;
  /** Returns the function that releases the session. */
  acquireSession(onInterruption: () => void, context: Context): () => void;
}

function rejectAfterTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Timed out after ${timeoutMs} ms.`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function createOutput<Buffer, Node>(
  context: ClickContext<Buffer, Node>,
  gainNode: GainNode<Node>,
  buffers: Record<ClickSound, Buffer>,
  releaseContext: () => Promise<void>,
): ClickOutput {
  let queue: { timeSeconds: number; source: SourceNode<Buffer, Node> }[] = [];

  function cancelClicksAfter(cutoffSeconds: number): void {
    // Not `disconnect()`: the phone frees a source only after the graph has pulled it to its end.
    for (const { timeSeconds, source } of queue) if (timeSeconds > cutoffSeconds) source.stop();
    queue = queue.filter(({ timeSeconds }) => timeSeconds <= cutoffSeconds);
  }

  return {
    getCurrentSeconds: () => context.currentTime,
    getLatencySeconds: () => context.outputLatency ?? 0,
    scheduleClick({ sound, timeSeconds }) {
      const source = context.createBufferSource();
      source.buffer = buffers[sound];
      source.connect(gainNode);
      // Browsers interpolate a start between two samples, which would dull some of the clicks.
      source.start(Math.round(timeSeconds * CLICK_SAMPLE_RATE) / CLICK_SAMPLE_RATE);
      const finishedSeconds = context.currentTime - MAX_CLICK_DURATION_SECONDS;
      queue = queue.filter((click) => click.timeSeconds > finishedSeconds);
      queue.push({ timeSeconds, source });
    },
    cancelClicksAfter,
    setGain(gain) {
      gainNode.gain.value = gain;
    },
    close() {
      cancelClicksAfter(-Infinity);
      return releaseContext();
    },
  };
}

export function createClickPlayer<Buffer, Node, Context extends ClickContext<Buffer, Node>>(
  platform: ClickPlatform<Buffer, Context>,
): ClickPlayer {
  async function loadBuffers(): Promise<Record<ClickSound, Buffer>> {
    const [accent, beat, subdivision] = await Promise.all(CLICK_SOUNDS.map(platform.loadSound));
    return { accent, beat, subdivision };
  }

  let loadedBuffers = loadBuffers();
  // A failed preload is retried, and reported, at the next Play.
  loadedBuffers.catch(() => undefined);

  function createGraph() {
    const context = platform.createContext();
    const gainNode = context.createGain();
    gainNode.connect(context.destination);
    return { context, gainNode };
  }

  // Reused, because on a phone each context creates a JavaScript runtime.
  let graph: ReturnType<typeof createGraph> | undefined;

  async function openOutput(onInterruption: () => void): Promise<ClickOutput> {
    graph ??= createGraph();
    const { context, gainNode } = graph;
    const releaseSession = platform.acquireSession(onInterruption, context);

    async function releaseContext(): Promise<void> {
      // In this order, so that the suspension is not reported as an interruption.
      releaseSession();
      await Promise.allSettled([rejectAfterTimeout(context.suspend(), CONTEXT_TIMEOUT_MS)]);
    }

    try {
      loadedBuffers = loadedBuffers.catch(loadBuffers);
      const readiness = Promise.all([loadedBuffers, context.resume()]);
      const [buffers] = await rejectAfterTimeout(readiness, CONTEXT_TIMEOUT_MS);
      return createOutput(context, gainNode, buffers, releaseContext);
    } catch (exception) {
      // An Android context whose stream failed to reopen never resumes, so the next Play gets a new one.
      graph = undefined;
      releaseSession();
      context.close().catch(() => undefined);
      throw exception;
    }
  }

  return { openOutput: ResultAsync.fromThrowable(openOutput, () => 'playbackFailed' as const) };
}
