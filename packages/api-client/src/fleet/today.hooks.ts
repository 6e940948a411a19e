import type {
  ChildGroup,
  ChildHistory,
  Flag,
  FlagCounts,
  FlagDetail,
  FlagQuery,
  NamedChild,
  Today,
} from '@school-transport/types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../query/api-context';
import { queryKeys } from '../query/keys';
import { usePaged, type PagedQuery } from '../query/paged';
import {
  PERSISTED,
  refetchSchoolDays,
  type ApiMutation,
  type ApiQuery,
} from '../query/query-client';
import type { TodayApi } from './today.api';

export function useToday(schoolId: string): ApiQuery<Today> {
  const { today } = useApi();
  return useQuery({
    queryKey: queryKeys.today(schoolId),
    queryFn: () => today.read(schoolId),
    ...PERSISTED,
  });
}

export function useGroupNames(schoolId: string, group: ChildGroup): PagedQuery<NamedChild> {
  const { today } = useApi();
  return usePaged({
    queryKey: queryKeys.groupNames(schoolId, group),
    async fetchPage(offset) {
      const { children, ...page } = await today.names(schoolId, group, offset);
      return { ...page, items: children };
    },
    gcTime: 0,
  });
}

export function useFlags(schoolId: string, filter: Omit<FlagQuery, 'offset'>): PagedQuery<Flag> {
  const { today } = useApi();
  return usePaged({
    queryKey: queryKeys.flags(schoolId, filter),
    async fetchPage(offset) {
      const { flags, ...page } = await today.flags(schoolId, { ...filter, offset });
      return { ...page, items: flags };
    },
    ...PERSISTED,
  });
}

export function useFlag(schoolId: string, flagId: string): ApiQuery<FlagDetail> {
  const { today } = useApi();
  return useQuery({
    queryKey: queryKeys.flag(schoolId, flagId),
    queryFn: () => today.flag(schoolId, flagId),
    gcTime: 0,
  });
}

export function useChildHistory(schoolId: string, childId: string): ApiQuery<ChildHistory> {
  const { today } = useApi();
  return useQuery({
    queryKey: queryKeys.history(schoolId, childId),
    queryFn: () => today.history(schoolId, childId),
    gcTime: 0,
  });
}

export function useFlagCounts(): ApiQuery<FlagCounts> {
  const { today } = useApi();
  return useQuery({
    queryKey: queryKeys.flagCounts,
    queryFn: () => today.flagCounts(),
    ...PERSISTED,
  });
}

/** Any change to a school's day. A refusal or a lost reply also leaves the screen out of date. */
export function useDayChange<Request = void>(
  send: (today: TodayApi, request: Request) => Promise<void>,
): ApiMutation<Request> {
  const { today } = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (request) => send(today, request),
    onSettled: () => refetchSchoolDays(client),
  });
}
