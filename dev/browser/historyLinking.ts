import type { AppProps } from '../../src/app/App';

/**
 * Gives each screen a history entry at the same URL. Back and Forward work, and a static server
 * never receives a path that is not a file.
 */
export const historyLinking: AppProps['linking'] = {
  prefixes: [],
  getPathFromState: () => location.pathname + location.search,
  getStateFromPath: () => ({ routes: [{ name: 'Tabs' }] }),
};
