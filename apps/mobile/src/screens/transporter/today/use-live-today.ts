import { queryKeys, useToday, type ApiQuery } from '@school-transport/api-client';
import type { Today } from '@school-transport/types';
import { useLive } from '../live/use-live';

export function useLiveToday(schoolId: string): ApiQuery<Today> {
  useLive(queryKeys.today(schoolId), { affectedBy: (hint) => hint.schoolId === schoolId });
  return useToday(schoolId);
}
