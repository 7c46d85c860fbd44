import { err, ok, okAsync } from 'neverthrow';
import type { Click, ClickOutput, ClickPlayer } from '../../src/services/clickPlayer';

/** A silent ClickPlayer. Its audio clock is `performance.now()`, so fake timers drive it. */
export class FakeClickPlayer implements ClickPlayer {
  canOpen = true;
  latencySeconds = 0;
  gain = 1;
  /** Every click that was scheduled and not cancelled. */
  clicks: Click[] = [];
  /** One handler per open output. */
  readonly interruptionHandlers = new Set<() => void>();
  private frozenClockSeconds: number | null = null;

  get isOpen() {
    return this.interruptionHandlers.size > 0;
  }

  openOutput(onInterruption: () => void) {
    return okAsync().andThen(() => {
      if (!this.canOpen) return err('playbackFailed' as const);
      this.interruptionHandlers.add(onInterruption);
      return ok(this.createOutput(onInterruption));
    });
  }

  getCurrentSeconds() {
    return this.frozenClockSeconds ?? performance.now() / 1000;
  }

  getPlayedClicks() {
    return this.clicks.filter((click) => click.timeSeconds <= this.getCurrentSeconds());
  }

  freezeClock() {
    this.frozenClockSeconds = this.getCurrentSeconds();
  }

  emitInterruption() {
    for (const onInterruption of this.interruptionHandlers) onInterruption();
  }

  private createOutput(onInterruption: () => void): ClickOutput {
    return {
      getCurrentSeconds: () => this.getCurrentSeconds(),
      getLatencySeconds: () => this.latencySeconds,
      scheduleClick: (click) => void this.clicks.push(click),
      cancelClicksAfter: (timeSeconds) => {
        this.clicks = this.clicks.filter((click) => click.timeSeconds <= timeSeconds);
      },
      setGain: (gain) => {
        this.gain = gain;
      },
      close: async () => {
        this.clicks = this.getPlayedClicks();
        this.interruptionHandlers.delete(onInterruption);
      },
    };
  }
}
