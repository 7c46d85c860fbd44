import type { Action } from '@reduxjs/toolkit';
import type { RootState } from './rootReducer';
import type { AddListener, ListenerApi } from './storeTypes';

/** One use of the microphone or the click, from opening it until it is released. */
export interface AudioTask {
  api: ListenerApi;
  /** False once the user has stopped this task, even if a later one has started. */
  isCurrent(): boolean;
  dispatchIfCurrent(action: Action): void;
}

/**
 * Calls `runTask` for each new id from `selectActiveId`, which is null while nothing should run.
 * Tasks run in sequence, so that quick Start and Stop presses never overlap two of them.
 */
export function addAudioTaskListener(
  addListener: AddListener,
  selectActiveId: (state: RootState) => number | null,
  runTask: (task: AudioTask) => Promise<void>,
): void {
  let previousCompletion: Promise<unknown> = Promise.resolve();
  addListener({
    predicate: (_action, state, previousState) =>
      selectActiveId(state) !== null && selectActiveId(state) !== selectActiveId(previousState),
    effect(_action, api) {
      const id = selectActiveId(api.getState());
      const isCurrent = () => selectActiveId(api.getState()) === id;
      const dispatchIfCurrent = (action: Action) => {
        if (isCurrent()) api.dispatch(action);
      };
      const completion = previousCompletion.then(async () => {
        if (isCurrent()) await runTask({ api, isCurrent, dispatchIfCurrent });
      });
      previousCompletion = Promise.allSettled([completion]);
      return completion;
    },
  });
}
