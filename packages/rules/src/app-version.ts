import { OLDEST_APP_VERSION } from '@school-transport/types';

/** `sent` is the request's header. A caller that sends no number is not an app, and is served. */
export function isAppTooOld(sent: unknown): boolean {
  return typeof sent === 'string' && Number.parseInt(sent, 10) < OLDEST_APP_VERSION;
}
