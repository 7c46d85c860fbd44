import type { InitialState } from '@react-navigation/native';
import type { AppProps } from '../../src/app/App';

const DEPTH_PARAMETER = 'depth';
/** `popstate` never fires if the browser has discarded the previous entry. */
const TRAVERSAL_TIMEOUT_MS = 1000;

/** The number of times that Back can be pressed before the Live tab shows. */
function getDepth({ index = 0, routes }: InitialState): number {
  const tabIndex = routes[0].state?.index ?? 0;
  return index + Math.min(tabIndex, 1);
}

/**
 * Gives each screen a history entry at the same path. Back and Forward work, and a static server
 * never receives a path that is not a file.
 */
export const historyLinking: AppProps['linking'] = {
  prefixes: [],
  getPathFromState(state) {
    const url = new URL(location.href);
    const depth = getDepth(state);
    // After closing several screens, React Navigation finds the entry to return to by its URL.
    if (depth > 0) url.searchParams.set(DEPTH_PARAMETER, String(depth));
    else url.searchParams.delete(DEPTH_PARAMETER);
    return url.pathname + url.search;
  },
  getStateFromPath: () => ({ routes: [{ name: 'Tabs' }] }),
};

/** A copied link can have the parameter too, but its entry has no state. */
function isNestedEntry(): boolean {
  return history.state !== null && new URLSearchParams(location.search).has(DEPTH_PARAMETER);
}

/** Resolves to whether the browser went back. */
function goToPreviousEntry(): Promise<boolean> {
  return new Promise((resolve) => {
    setTimeout(() => resolve(false), TRAVERSAL_TIMEOUT_MS);
    addEventListener('popstate', () => resolve(true), { once: true });
    history.back();
  });
}

/**
 * Returns to the Live tab's entry. The app starts on Live after a reload, so Back would otherwise
 * do nothing once for each screen that was open. It must finish before the app starts.
 */
export async function rewindHistory(): Promise<void> {
  while (isNestedEntry()) {
    const hasMoved = await goToPreviousEntry();
    if (!hasMoved) return;
  }
}
