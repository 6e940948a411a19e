import { queryKeys, useFlagCounts } from '@school-transport/api-client';
import type { FlagCounts } from '@school-transport/types';
import { useLive } from '../live/use-live';
import { shownData } from '../shared/query-state';

/** Every bus of every linked school bears on them, so they are asked for sparingly. */
const REST_MS = 5000;

export function useLiveFlagCounts(): FlagCounts | undefined {
  useLive(queryKeys.flagCounts, { affectedBy: () => true, restMs: REST_MS });
  return shownData(useFlagCounts());
}
