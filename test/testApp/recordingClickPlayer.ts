import type { ClickOutput, ClickPlayer } from '../../src/services/clickPlayer';

/** Wraps `clickPlayer` to list the clicks that its audio clock has passed since the last Play. */
export function createRecordingClickPlayer(clickPlayer: ClickPlayer) {
  let getClickSeconds = (): number[] => [];

  function recordOutput(output: ClickOutput): ClickOutput {
    const startSeconds = output.getCurrentSeconds();
    let scheduledSeconds: number[] = [];
    getClickSeconds = () =>
      scheduledSeconds
        .filter((seconds) => seconds <= output.getCurrentSeconds())
        .map((seconds) => seconds - startSeconds);
    return {
      ...output,
      scheduleClick(click) {
        scheduledSeconds.push(click.timeSeconds);
        output.scheduleClick(click);
      },
      cancelClicksAfter(cutoffSeconds) {
        scheduledSeconds = scheduledSeconds.filter((seconds) => seconds <= cutoffSeconds);
        output.cancelClicksAfter(cutoffSeconds);
      },
    };
  }

  return {
    openOutput: (onInterruption: () => void) =>
      clickPlayer.openOutput(onInterruption).map(recordOutput),
    getClickSeconds: () => getClickSeconds(),
  };
}
