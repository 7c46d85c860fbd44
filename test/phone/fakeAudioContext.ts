import type { FakeAudioManager } from './fakeAudioManager';

const DEVICE_SAMPLE_RATE = 44_100;
const ASSET_SAMPLE_RATE = 48_000;

interface FakeAudioBuffer {
  assetId: number;
  sampleRate: number;
}

class FakeAudioNode {
  output: FakeAudioNode | null = null;

  connect(destination: FakeAudioNode) {
    this.output = destination;
  }

  isConnectedTo(destination: FakeAudioNode): boolean {
    return this.output === destination || (this.output?.isConnectedTo(destination) ?? false);
  }
}

class FakeSourceNode extends FakeAudioNode {
  buffer: FakeAudioBuffer | null = null;
  startSeconds: number | null = null;
  isStopped = false;

  start(timeSeconds: number) {
    if (this.startSeconds !== null) throw new Error('Cannot call start more than once');
    this.startSeconds = timeSeconds;
  }

  stop() {
    if (this.startSeconds === null) throw new Error('Cannot call stop without calling start first');
    this.isStopped = true;
  }
}

/**
 * AudioContext and decodeAudioData of react-native-audio-api 0.13.6, after AudioContext.ts,
 * AudioContext.cpp, AudioScheduledSourceNode.ts and AudioDecoder.ts.
 */
export function createFakeAudioLibrary(manager: FakeAudioManager) {
  const contexts: FakeAudioContext[] = [];

  class FakeAudioContext {
    readonly sampleRate: number;
    readonly currentTime = 0;
    readonly destination = new FakeAudioNode();
    private readonly sources: FakeSourceNode[] = [];
    private state: 'suspended' | 'running' | 'closed' = 'suspended';

    constructor(options?: { sampleRate?: number }) {
      this.sampleRate = options?.sampleRate ?? DEVICE_SAMPLE_RATE;
      contexts.push(this);
    }

    createGain() {
      return Object.assign(new FakeAudioNode(), { gain: { value: 1 } });
    }

    createBufferSource() {
      const source = new FakeSourceNode();
      this.sources.push(source);
      return source;
    }

    /** Runs on a thread pool, so it does not wait for the manager's queued calls. */
    async resume() {
      const hasSession = manager.platform === 'android' || manager.activateSession();
      if (this.state === 'closed' || !hasSession)
        throw new Error('Failed to resume audio context.');
      this.state = 'running';
    }

    async suspend() {
      if (this.state === 'closed') throw new Error('Failed to suspend audio context.');
      this.state = 'suspended';
    }

    async close() {
      this.state = 'closed';
    }

    /** A source node does not resample, so a buffer at another rate plays at another speed. */
    listAudibleSounds() {
      if (this.state !== 'running') return [];
      return this.sources
        .filter((source) => !source.isStopped && source.isConnectedTo(this.destination))
        .map(({ buffer, startSeconds }) => ({
          assetId: buffer!.assetId,
          startSeconds,
          speed: this.sampleRate / buffer!.sampleRate,
        }));
    }
  }

  return {
    AudioContextClass: FakeAudioContext as any,
    decodeAudioData: async (assetId: any, sampleRate = ASSET_SAMPLE_RATE): Promise<any> => ({
      assetId,
      sampleRate,
    }),
    listAudibleSounds: () => contexts.flatMap((context) => context.listAudibleSounds()),
  };
}
