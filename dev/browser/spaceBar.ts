import type { Device } from '../../src/services/device';

/** A control that the user has reached with the Tab key keeps the space bar for itself. */
export const subscribeToSpaceBar: Device['subscribeToSpaceBar'] = (listener) => {
  let isNavigatingByKeyboard = false;

  function handleKeyDown(event: KeyboardEvent) {
    if (event.key === 'Tab') isNavigatingByKeyboard = true;
    if (event.key !== ' ' || (isNavigatingByKeyboard && event.target !== document.body)) return;
    // Otherwise the page scrolls, or the control that was last clicked is pressed again.
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) listener(event.timeStamp);
  }

  const abortController = new AbortController();
  const options = { signal: abortController.signal, capture: true };
  document.addEventListener('keydown', handleKeyDown, options);
  document.addEventListener('pointerdown', () => (isNavigatingByKeyboard = false), options);
  return () => abortController.abort();
};
