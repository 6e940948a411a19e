import type { ApiQuery } from '@school-transport/api-client';
import { useState } from 'react';
import { shownData } from '../shared/query-state';

/** The query's data, unless it was already cached, and so may be older than what led here. */
export function useFetchedSinceOpened<Data>(query: ApiQuery<Data>): Data | undefined {
  const [cachedAt] = useState(query.dataUpdatedAt);
  return query.dataUpdatedAt === cachedAt ? undefined : shownData(query);
}
