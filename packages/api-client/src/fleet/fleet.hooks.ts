import {
  CHILD_SEARCH_MIN_LENGTH,
  type BusOverview,
  type DriverCode,
  type FoundChildren,
  type Roster,
} from '@school-transport/types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../query/api-context';
import { queryKeys } from '../query/keys';
import { PERSISTED, type ApiMutation, type ApiQuery } from '../query/query-client';

export function useBusList(schoolId: string): ApiQuery<BusOverview[]> {
  const { fleet } = useApi();
  return useQuery({
    queryKey: queryKeys.busList(schoolId),
    queryFn: () => fleet.buses(schoolId),
    ...PERSISTED,
  });
}

export function useBusRoster(busId: string): ApiQuery<Roster> {
  const { fleet } = useApi();
  return useQuery({
    queryKey: queryKeys.roster(busId),
    queryFn: () => fleet.roster(busId),
    ...PERSISTED,
  });
}

/** Idle until enough is typed. */
export function useChildSearch(typed: string): ApiQuery<FoundChildren> {
  const { fleet } = useApi();
  const q = typed.trim();
  return useQuery({
    queryKey: queryKeys.childSearch(q),
    queryFn: () => fleet.findChildren(q),
    enabled: q.length >= CHILD_SEARCH_MIN_LENGTH,
    gcTime: 0,
  });
}

/** Kept only while it is on screen: it is a secret, and an old one may have been revoked. */
export function useDriverCode(busId: string): ApiQuery<DriverCode | null> {
  const { fleet } = useApi();
  return useQuery({
    queryKey: queryKeys.driverCode(busId),
    queryFn: () => fleet.driverCode(busId),
    gcTime: 0,
  });
}

function useCodeIssue(
  busId: string,
  issue: (busId: string) => Promise<DriverCode>,
): ApiMutation<void, DriverCode> {
  const client = useQueryClient();
  const queryKey = queryKeys.driverCode(busId);
  return useMutation({
    mutationFn: () => issue(busId),
    onSuccess: async (code) => {
      await client.cancelQueries({ queryKey });
      // With no screen showing the code there is no query, and none is made to hold the secret.
      client.setQueriesData({ queryKey }, code);
    },
    // The server may have revoked the code on screen although its reply was lost.
    onError: () => void client.resetQueries({ queryKey }),
    onSettled: () => {
      void client.invalidateQueries({ queryKey: queryKeys.busLists });
      void client.invalidateQueries({ queryKey: queryKeys.roster(busId) });
    },
  });
}

export function useGenerateCode(busId: string): ApiMutation<void, DriverCode> {
  return useCodeIssue(busId, useApi().fleet.generateCode);
}

export function useRegenerateCode(busId: string): ApiMutation<void, DriverCode> {
  return useCodeIssue(busId, useApi().fleet.regenerateCode);
}
