import type { InitialState } from '@react-navigation/native';
import type { AppProps } from '../../src/app/App';

const DEPTH_PARAMETER = 'depth';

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
