/** The values of `KeyboardEvent.key` that press a button. */
export const ACTIVATION_KEYS = [' ', 'Enter'];

/** The longest time between the starts of two presses that form a double press. */
export const DOUBLE_PRESS_TIMEOUT_MS = 450;
