import type { LinkingOptions } from '@react-navigation/native';
import type { RouteParams } from '../routes';

/** A phone has its own Back, and the app takes no links. */
export const browserHistory: LinkingOptions<RouteParams> | undefined = undefined;
