import { SEARCH_MIN_LENGTH, type School } from '@school-transport/types';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../query/api-context';
import { queryKeys } from '../query/keys';
import type { ApiQuery } from '../query/query-client';

/** Idle until enough is typed. Each text has its own key, so a late reply is never shown. */
export function useSchoolSearch(typed: string): ApiQuery<School[]> {
  const { schools } = useApi();
  const q = typed.trim();
  return useQuery({
    queryKey: queryKeys.schoolSearch(q),
    queryFn: () => schools.search(q),
    enabled: q.length >= SEARCH_MIN_LENGTH,
    gcTime: 0,
  });
}
