/** The surroundings of the app for one launch. */
export interface Scenario {
  /** `clickTrack` plays at 128 BPM. */
  microphone: 'clickTrack' | 'silence' | 'denied';
  isOffline: boolean;
}

export const DEFAULT_SCENARIO: Scenario = { microphone: 'clickTrack', isOffline: false };

/** What the Live tab showed after one render. */
export interface LiveUpdate {
  /** Since the microphone opened. */
  seconds: number;
  bpm: number | null;
  status: string;
}

/** Both lists count seconds from the same moment. */
export interface MetronomeRecording {
  clickSeconds: number[];
  /** `deflection` is 0 at the centre and signed, in any unit. It was read no later than `seconds`. */
  swing: { seconds: number; deflection: number }[];
}

/** Operates the app as a user does. A test id stands for the first element that has it. */
export interface Driver {
  /** The error in a tapped tempo that is due to the driver's own timing. */
  readonly tapToleranceBpm: number;

  /** Launches a fresh install. */
  installApp(scenario?: Partial<Scenario>): Promise<void>;
  /** Ends the app's process and launches it again with the files that it stored. */
  restartApp(scenario?: Partial<Scenario>): Promise<void>;

  /** Presses each control in turn, once it is enabled. */
  pressControls(...testIds: string[]): Promise<void>;
  /** Touches an element, enabled or not, at each of `timesMs` from now. */
  tapAtTimes(testId: string, timesMs: number[]): Promise<void>;
  holdControl(testId: string, durationMs: number): Promise<void>;
  swipeLeft(testId: string): Promise<void>;
  replaceText(testId: string, text: string): Promise<void>;

  isVisible(testId: string): Promise<boolean>;
  isTextVisible(text: string): Promise<boolean>;
  isEnabled(testId: string): Promise<boolean>;
  /** The accessibility label, or the text where there is no label. */
  getText(testId: string): Promise<string>;
  /** A PNG of the element. */
  takeScreenshot(testId: string): Promise<Buffer>;

  /** Presses Start and records for `durationSeconds`. */
  recordLive(durationSeconds: number): Promise<LiveUpdate[]>;
  /** Presses Play and records for `durationSeconds`. */
  recordMetronome(durationSeconds: number): Promise<MetronomeRecording>;
}
