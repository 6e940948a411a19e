import type { ApiQuery } from '@school-transport/api-client';

export function isOffline(query: ApiQuery<unknown>): boolean {
  return query.error?.kind === 'unreachable';
}

/** The last reply stays while the server is out of reach, but not once it has refused. */
export function shownData<Data>(query: ApiQuery<Data>): Data | undefined {
  return query.error && !isOffline(query) ? undefined : query.data;
}
