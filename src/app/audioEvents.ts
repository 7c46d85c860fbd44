import { createAction } from '@reduxjs/toolkit';

// Events that more than one slice handles. Each rule between Live and the metronome is one
// action, so no state exists in which both run.

/** Starts Live and stops the click. */
export const listeningRequested = createAction('audio/listeningRequested');

/** Starts the click and stops Live. */
export const clickRequested = createAction('audio/clickRequested');

/** Stops both. */
export const audioInterrupted = createAction('audio/interrupted');

/** Stops both, because the error screen shows neither. */
export const renderFailed = createAction('app/renderFailed');

/** Going to the background stops both; returning resumes neither. */
export const foregroundChanged = createAction<{ isForeground: boolean }>('app/foregroundChanged');

export type StopReason = 'stopped' | 'interruption' | 'background';
