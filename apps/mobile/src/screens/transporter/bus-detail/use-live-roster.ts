import { queryKeys, useBusRoster, type ApiQuery } from '@school-transport/api-client';
import type { Roster } from '@school-transport/types';
import { useLive } from '../live/use-live';

/** One roster is cheap to fetch, and a driver's tap should show at once. */
const REST_MS = 100;

export function useLiveRoster(busId: string): ApiQuery<Roster> {
  useLive(queryKeys.roster(busId), {
    affectedBy: (hint) => hint.busIds.includes(busId),
    restMs: REST_MS,
  });
  return useBusRoster(busId);
}
