import { queryKeys, useFlagCounts, type ApiQuery } from '@school-transport/api-client';
import type { FlagCounts } from '@school-transport/types';
import { useLive } from '../live/use-live';

/** Every bus of every linked school bears on them, so they are asked for sparingly. */
const REST_MS = 5000;

export function useLiveFlagCounts(): ApiQuery<FlagCounts> {
  useLive(queryKeys.flagCounts, { affectedBy: () => true, restMs: REST_MS });
  return useFlagCounts();
}
