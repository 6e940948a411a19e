import { queryKeys, useChildHistory, type ApiQuery } from '@school-transport/api-client';
import type { ChildHistory } from '@school-transport/types';
import { useLive } from '../live/use-live';

/** A child may turn up on any of the school's buses. */
export function useLiveHistory(schoolId: string, childId: string): ApiQuery<ChildHistory> {
  useLive(queryKeys.history(schoolId, childId), {
    affectedBy: (hint) => hint.schoolId === schoolId,
  });
  return useChildHistory(schoolId, childId);
}
