import type { ApiQuery } from '@school-transport/api-client';
import { MINUTE_MS } from '@school-transport/rules';

export function isOffline(query: ApiQuery<unknown>): boolean {
  return query.error?.kind === 'unreachable';
}

/** Live data is refreshed well within a minute, so anything older has come from the cache. */
export function isOld(query: ApiQuery<unknown>): boolean {
  return Date.now() - query.dataUpdatedAt > MINUTE_MS;
}

/** The last reply stays while the server is out of reach, but not once it has refused. */
export function shownData<Data>(query: ApiQuery<Data>): Data | undefined {
  return query.error && !isOffline(query) ? undefined : query.data;
}
