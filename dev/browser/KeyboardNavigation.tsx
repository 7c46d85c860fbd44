import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { DOUBLE_PRESS_TIMEOUT_MS } from '../../src/ui/input';

function focusFirstControl(): void {
  const isReachable = (element: Element) => !element.closest('[inert]');
  const { activeElement } = document;
  if (activeElement && activeElement !== document.body && isReachable(activeElement)) return;
  const controls = document.querySelectorAll<HTMLElement>('[tabindex="0"]');
  [...controls].find(isReachable)?.focus({ preventScroll: true });
}

/** Drops the repeats of an Enter that closed a screen, which would press its opener again. */
function createEnterFilter(getDepth: () => number): (event: KeyboardEvent) => void {
  let firstPress = { depth: 0, timeStamp: 0 };
  return (event) => {
    if (event.key !== 'Enter') return;
    const isRepeat =
      event.repeat || event.timeStamp - firstPress.timeStamp < DOUBLE_PRESS_TIMEOUT_MS;
    if (isRepeat && getDepth() < firstPress.depth) {
      event.preventDefault();
      event.stopPropagation();
    } else {
      firstPress = { depth: getDepth(), timeStamp: event.timeStamp };
    }
  };
}

/** Escape closes the top screen or sheet; focus moves into it, and back to its opener afterwards. */
export function KeyboardNavigation() {
  const navigation = use(NavigationContainerRefContext);

  useEffect(() => {
    if (!navigation) return;
    const focusedElementByDepth: HTMLElement[] = [];
    const getDepth = () => navigation.getRootState()?.index ?? 0;
    let previousDepth = 0;

    const abortController = new AbortController();
    const { signal } = abortController;
    document.addEventListener(
      'focusin',
      ({ target }) => {
        if (target instanceof HTMLElement) focusedElementByDepth[getDepth()] = target;
      },
      { signal },
    );
    document.addEventListener(
      'keydown',
      ({ key, repeat, isComposing }) => {
        if (key === 'Tab') document.documentElement.dataset.keyboardNavigation = '';
        if (key === 'Escape' && !repeat && !isComposing && getDepth() > 0) navigation.goBack();
      },
      // Text inputs stop the propagation of key events.
      { signal, capture: true },
    );
    document.addEventListener('keydown', createEnterFilter(getDepth), { signal, capture: true });
    const unsubscribe = navigation.addListener('state', () => {
      const depth = getDepth();
      if (depth === previousDepth) return;
      if (depth < previousDepth) focusedElementByDepth[depth]?.focus({ preventScroll: true });
      focusFirstControl();
      // An element of a closed screen would keep that whole screen in memory.
      focusedElementByDepth.splice(depth + 1);
      previousDepth = depth;
    });

    return () => {
      abortController.abort();
      unsubscribe();
    };
  }, [navigation]);

  return null;
}
