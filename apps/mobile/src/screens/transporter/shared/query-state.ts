import type { ApiQuery } from '@school-transport/api-client';
import { MINUTE_MS } from '@school-transport/rules';

/** The last call got no answer: the phone is offline, or the server is in trouble. */
export function isOutOfReach(query: ApiQuery<unknown>): boolean {
  return query.error?.kind === 'unreachable';
}

/** Live data is refreshed well within a minute, so anything older has come from the cache. */
export function isOld(query: ApiQuery<unknown>): boolean {
  return Date.now() - query.dataUpdatedAt > MINUTE_MS;
}

/** The last reply stays while the server is out of reach, but not once it has refused. */
export function shownData<Data>(query: ApiQuery<Data>): Data | undefined {
  return query.error && !isOutOfReach(query) ? undefined : query.data;
}
