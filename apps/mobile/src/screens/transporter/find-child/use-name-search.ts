import { queryKeys, useChildSearch, type ApiQuery } from '@school-transport/api-client';
import type { FoundChildren } from '@school-transport/types';
import { useDebounced } from '../../../hooks/use-debounced';
import { useLive } from '../live/use-live';

const TYPING_PAUSE_MS = 250;

/** Searches as the user types. Any bus of a found child's school may have news of them. */
export function useNameSearch(typed: string): ApiQuery<FoundChildren> {
  const name = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const query = useChildSearch(name);
  useLive(queryKeys.childSearch(name), {
    affectedBy: ({ schoolId }) =>
      query.data?.children.some(({ school }) => school.id === schoolId) ?? false,
  });
  return query;
}
