import { findFocusedRoute, type LinkingOptions } from '@react-navigation/native';
import type { RouteParams } from '../routes';

/**
 * Gives each screen a history entry, so that the browser's Back works as a phone's does. An address
 * carries no data and opens no screen: the session decides what a launch shows.
 */
export const browserHistory: LinkingOptions<RouteParams> = {
  prefixes: [],
  getPathFromState: (state) =>
    state.routes.length > 1 ? `/?screen=${findFocusedRoute(state)?.name}` : '/',
  // Reached by going back past a reload. Signed in, there is no such route and nothing happens.
  getStateFromPath: () => ({ routes: [{ name: 'Welcome' }] }),
};
