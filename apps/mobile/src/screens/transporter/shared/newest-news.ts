import { queryKeys } from '@school-transport/api-client';
import type { BusOverview, Roster } from '@school-transport/types';
import type { QueryClient } from '@tanstack/react-query';

// The Bus List and a bus's roster are fetched separately, so either may have the newer data.

/** The list, with each bus as its roster has it if that is newer. */
export function withNewerRosters(
  client: QueryClient,
  buses: BusOverview[],
  fetchedAt: number,
): BusOverview[] {
  const newer = new Map<string, BusOverview>();
  const rosters = client.getQueriesData<Roster>({
    queryKey: queryKeys.rosters,
    predicate: ({ state }) => state.dataUpdatedAt > fetchedAt,
  });
  for (const [, roster] of rosters) if (roster) newer.set(roster.bus.id, roster.bus);
  return newer.size > 0 ? buses.map((bus) => newer.get(bus.id) ?? bus) : buses;
}

/** The roster's bus as the list has it, if that is newer. */
export function newerInList(
  client: QueryClient,
  { bus, school }: Roster,
  fetchedAt: number,
): BusOverview | undefined {
  const list = client.getQueryState<BusOverview[]>(queryKeys.busList(school.id));
  return list && list.dataUpdatedAt > fetchedAt
    ? list.data?.find(({ id }) => id === bus.id)
    : undefined;
}
