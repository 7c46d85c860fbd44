import type { PermissionStatus, SessionOptions } from 'react-native-audio-api';

export type PhonePlatform = 'ios' | 'android';

/** Longer than FakeAudioRecorder's start, the order that threads make possible and unsafe. */
const MODULE_QUEUE_DELAY_MS = 30;

/**
 * AudioManager of react-native-audio-api 0.13.6, after AudioAPIModule.mm, AudioSessionManager.mm,
 * SystemNotificationManager.mm, AudioAPIModule.kt and MediaSessionManager.kt.
 */
export class FakeAudioManager {
  permission: PermissionStatus = 'Granted';
  dialogAnswer: PermissionStatus = 'Granted';
  permissionRequestCount = 0;
  hasMicrophone = true;
  isInCall = false;
  isOtherMusicPlaying = true;
  isObservingInterruptions = false;
  /** Android only. */
  audioFocus: string | null = null;
  /** iOS only. */
  sessionOptions: SessionOptions = { iosCategory: 'playback', iosMode: 'default', iosOptions: [] };
  private readonly listeners: { name: string; callback: (event: any) => void }[] = [];

  constructor(readonly platform: PhonePlatform) {}

  get hasInput(): boolean {
    const allowsInput =
      this.platform === 'android' || this.sessionOptions.iosCategory === 'playAndRecord';
    return this.hasMicrophone && allowsInput;
  }

  async checkRecordingPermissions() {
    return this.permission;
  }

  async requestRecordingPermissions() {
    this.permissionRequestCount += 1;
    return this.permission === 'Granted' ? 'Granted' : this.dialogAnswer;
  }

  setAudioSessionOptions(options: SessionOptions) {
    void this.enqueueCall(() => {
      if (this.platform === 'ios') this.sessionOptions = options;
    });
  }

  setAudioSessionActivity(isEnabled: boolean) {
    return this.enqueueCall(() => {
      if (this.platform === 'ios' && isEnabled && !this.activateSession()) {
        throw new Error('[InsufficientPriority] Failed to activate audio session, code: 561017449');
      }
    });
  }

  observeAudioInterruptions(focusType: string | boolean | null) {
    void this.enqueueCall(() => {
      this.isObservingInterruptions = Boolean(focusType);
      if (this.platform === 'android')
        this.audioFocus = focusType === true ? 'gain' : focusType || null;
    });
  }

  getDevicesInfo() {
    return this.enqueueCall(() => ({
      availableInputs: this.hasInput ? [{ id: '1', name: 'Phone', category: 'Built-in Mic' }] : [],
      availableOutputs: [],
      currentInputs: [],
      currentOutputs: [],
    }));
  }

  addSystemEventListener(name: string, callback: (event: any) => void): any {
    this.listeners.push({ name, callback });
  }

  /** iOS: activates the session with the options applied so far, and returns whether it could. */
  activateSession(): boolean {
    if (this.isInCall) return false;
    if (!this.sessionOptions.iosOptions?.includes('mixWithOthers'))
      this.isOtherMusicPlaying = false;
    return true;
  }

  emitInterruption(type: 'began' | 'ended') {
    if (!this.isObservingInterruptions) return;
    this.emitEvent('interruption', { type, shouldResume: type === 'ended' });
  }

  emitRouteChange(reason: string) {
    if (this.platform === 'ios') this.emitEvent('routeChange', { reason });
  }

  private emitEvent(eventName: string, event: object) {
    for (const { name, callback } of this.listeners) if (name === eventName) callback(event);
  }

  /** The native module runs its calls in order, off the JavaScript thread. */
  private async enqueueCall<Value>(call: () => Value): Promise<Value> {
    await new Promise((resolve) => setTimeout(resolve, MODULE_QUEUE_DELAY_MS));
    return call();
  }
}
