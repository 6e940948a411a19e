import type {
  ChildGroup,
  ChildHistory,
  CorrectRide,
  FlagCounts,
  GroupNames,
  MatchGuest,
  Reopening,
  Resolution,
  Today,
} from '@school-transport/types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../query/api-context';
import { queryKeys } from '../query/keys';
import { PERSISTED, type ApiMutation, type ApiQuery } from '../query/query-client';

export function useToday(schoolId: string): ApiQuery<Today> {
  const { today } = useApi();
  return useQuery({
    queryKey: queryKeys.today(schoolId),
    queryFn: () => today.read(schoolId),
    ...PERSISTED,
  });
}

export function useGroupNames(schoolId: string, group: ChildGroup): ApiQuery<GroupNames> {
  const { today } = useApi();
  return useQuery({
    queryKey: queryKeys.groupNames(schoolId, group),
    queryFn: () => today.names(schoolId, group),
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

const { schoolDays, busLists, rosters, childSearches, flagCounts } = queryKeys;

/** A refusal or a lost reply also means that what is on screen may be out of date. */
function useCorrection<Request>(send: (request: Request) => Promise<void>): ApiMutation<Request> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: send,
    onSettled: () => {
      for (const queryKey of [schoolDays, busLists, rosters, childSearches, flagCounts]) {
        void client.invalidateQueries({ queryKey });
      }
    },
  });
}

export function useResolution(busId: string): ApiMutation<Resolution> {
  const { today } = useApi();
  return useCorrection((request) => today.resolve(busId, request));
}

export function useReopening(busId: string): ApiMutation<Reopening> {
  const { today } = useApi();
  return useCorrection((request) => today.reopen(busId, request));
}

export function useCorrectRide(busId: string): ApiMutation<CorrectRide> {
  const { today } = useApi();
  return useCorrection((request) => today.correct(busId, request));
}

export function useMatchGuest(busId: string): ApiMutation<MatchGuest> {
  const { today } = useApi();
  return useCorrection((request) => today.matchGuest(busId, request));
}
