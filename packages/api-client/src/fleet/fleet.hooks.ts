import type { BusOverview, FoundChildren, Roster } from '@school-transport/types';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../query/api-context';
import { queryKeys } from '../query/keys';
import { PERSISTED, type ApiQuery } from '../query/query-client';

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

/** Idle until something is typed. */
export function useChildSearch(typed: string): ApiQuery<FoundChildren> {
  const { fleet } = useApi();
  const q = typed.trim();
  return useQuery({
    queryKey: queryKeys.childSearch(q),
    queryFn: () => fleet.findChildren(q),
    enabled: q !== '',
    gcTime: 0,
  });
}
