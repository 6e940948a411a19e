import {
  queryKeys,
  useBusRoster,
  useChildHistory,
  useChildSearch,
  useFlagCounts,
  useToday,
  type ApiQuery,
} from '@school-transport/api-client';
import type {
  ChildHistory,
  FlagCounts,
  FoundChildren,
  Roster,
  Today,
} from '@school-transport/types';
import { useDebounced } from '../../../hooks/use-debounced';
import { ofBus, ofSchool, useLive } from './use-live';

const TYPING_PAUSE_MS = 250;

export function useLiveToday(schoolId: string): ApiQuery<Today> {
  useLive(queryKeys.today(schoolId), ofSchool(schoolId));
  return useToday(schoolId);
}

/** A child may turn up on any of the school's buses. */
export function useLiveHistory(schoolId: string, childId: string): ApiQuery<ChildHistory> {
  useLive(queryKeys.history(schoolId, childId), ofSchool(schoolId));
  return useChildHistory(schoolId, childId);
}

/** One roster is cheap to fetch, so a driver's tap shows at once. */
export function useLiveRoster(busId: string): ApiQuery<Roster> {
  useLive(queryKeys.roster(busId), ofBus(busId), 100);
  return useBusRoster(busId);
}

/** Any bus of any linked school may change them, so they are fetched less often. */
export function useLiveFlagCounts(): ApiQuery<FlagCounts> {
  useLive(queryKeys.flagCounts, () => true, 5000);
  return useFlagCounts();
}

/** Searches as the user types, and again when a bus changes at a found child's school. */
export function useNameSearch(typed: string): ApiQuery<FoundChildren> {
  const name = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const query = useChildSearch(name);
  const found = query.data?.children ?? [];
  useLive(queryKeys.childSearch(name), (hint) =>
    found.some((it) => it.school.id === hint.schoolId),
  );
  return query;
}
