import type { FakeAudioManager } from './fakeAudioManager';

// Start and stop run on a thread pool, so a stop can overtake the start before it.
const RECORDER_START_MS = 20;
const RECORDER_STOP_MS = 5;

const BURST_MS = 10;

interface FrameSubscription {
  sampleRate: number;
  bufferLength: number;
  callback: (event: any) => void;
}

const createErrorResult = (message: string) => ({ status: 'error', message }) as const;

/**
 * AudioRecorder of react-native-audio-api 0.13.6, after IOSAudioRecorder.mm,
 * AndroidAudioRecorder.cpp and AudioRecorderCallback.cpp. It needs Jest's fake timers.
 */
export class FakeAudioRecorder {
  isOpen = false;
  startCount = 0;
  /** False models an input that opens without error and delivers nothing. */
  isHardwareWorking = true;
  private isStreamRunning = false;
  private hardwareSampleRate = 48_000;
  private resamplerInputRate = 48_000;
  private bufferedSampleCount = 0;
  private burstInterval?: ReturnType<typeof setInterval>;
  private frameSubscription: FrameSubscription | null = null;
  private errorCallback: ((event: { message: string }) => void) | null = null;

  constructor(private readonly manager: FakeAudioManager) {}

  get hasSubscriptions(): boolean {
    return this.frameSubscription !== null || this.errorCallback !== null;
  }

  onAudioReady(options: Omit<FrameSubscription, 'callback'>, callback: (event: any) => void): any {
    this.frameSubscription = { ...options, callback };
    return { status: 'success' };
  }

  clearOnAudioReady() {
    this.frameSubscription = null;
  }

  onError(callback: (event: { message: string }) => void) {
    this.errorCallback = callback;
  }

  clearOnError() {
    this.errorCallback = null;
  }

  async start() {
    this.startCount += 1;
    await new Promise((resolve) => setTimeout(resolve, RECORDER_START_MS));
    const errorMessage = this.openStream();
    if (errorMessage) return createErrorResult(errorMessage);

    this.isOpen = true;
    this.isStreamRunning = this.isHardwareWorking;
    this.resamplerInputRate = this.hardwareSampleRate;
    this.bufferedSampleCount = 0;
    this.burstInterval = setInterval(() => this.receiveBurst(), BURST_MS);
    return { status: 'success' } as const;
  }

  async stop() {
    await new Promise((resolve) => setTimeout(resolve, RECORDER_STOP_MS));
    if (!this.isOpen) return createErrorResult('Recorder is not in recording state.');
    this.closeStream();
    this.emitFrame(Math.floor(this.bufferedSampleCount));
    return { status: 'success' as const, paths: [], size: 0, duration: 0 };
  }

  /** Reopens the input on another device. Only iOS prepares its resampler again. */
  changeRoute({ sampleRate = 48_000, doesStreamStart = true }) {
    this.hardwareSampleRate = sampleRate;
    this.isStreamRunning = doesStreamStart;
    if (this.manager.platform === 'ios') this.resamplerInputRate = sampleRate;
  }

  failStream(message: string) {
    // Android is idle after a failed reopening; iOS keeps recording after a conversion error.
    if (this.manager.platform === 'android') this.closeStream();
    this.errorCallback?.({ message });
  }

  /** Returns the library's error message, or null on success. */
  private openStream(): string | null {
    const { manager } = this;
    if (this.isOpen) return 'Recorder is already recording';
    if (manager.platform === 'ios') {
      return manager.activateSession() && manager.hasInput
        ? null
        : 'Failed to start native recorder';
    }
    if (!manager.hasInput) return 'Failed to open audio stream: ErrorInternal';
    return manager.isInCall ? 'Failed to start stream: ErrorInvalidState' : null;
  }

  private closeStream() {
    this.isOpen = false;
    clearInterval(this.burstInterval);
  }

  private receiveBurst() {
    if (!this.isStreamRunning || !this.frameSubscription) return;
    const { sampleRate, bufferLength } = this.frameSubscription;
    const hardwareSampleCount = (this.hardwareSampleRate * BURST_MS) / 1000;
    this.bufferedSampleCount += (hardwareSampleCount * sampleRate) / this.resamplerInputRate;
    while (this.bufferedSampleCount >= bufferLength) this.emitFrame(bufferLength);
  }

  private emitFrame(length: number) {
    this.bufferedSampleCount -= length;
    if (!this.frameSubscription) return;
    const { sampleRate, callback } = this.frameSubscription;
    const getChannelData = () => new Float32Array(length);
    callback({ buffer: { sampleRate, duration: length / sampleRate, getChannelData } });
  }
}
