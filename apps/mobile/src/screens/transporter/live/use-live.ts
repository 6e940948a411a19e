import { useIsFocused } from '@react-navigation/native';
import type { BusHint } from '@school-transport/types';
import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { coalesce, type Coalesced } from './coalesce';
import { watchFleet } from './fleet-hints';

/**
 * Polling catches a lost hint, changes that send no hint (such as a phone falling silent), and a
 * connection that has stalled without closing.
 */
export const POLL_MS = 10_000;
const DEFAULT_REST_MS = 1500;

type HintFilter = (hint: BusHint) => boolean;

export function ofSchool(schoolId: string): HintFilter {
  return (hint) => hint.schoolId === schoolId;
}

export function ofBus(busId: string): HintFilter {
  return (hint) => hint.busIds.includes(busId);
}

function joinOrFetch(client: QueryClient, queryKey: QueryKey): Promise<void> {
  return client.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
}

/** Waits for any request that is under way, which may predate the change, and then fetches again. */
async function fetchAfresh(client: QueryClient, queryKey: QueryKey): Promise<void> {
  if (client.isFetching({ queryKey })) await joinOrFetch(client, queryKey);
  await joinOrFetch(client, queryKey);
}

/**
 * Keeps a query up to date while its screen is in front: by polling, and at each hint that it is
 * `affectedBy`. `restMs` is the least time between two fetches, however many buses are marking.
 */
export function useLive(
  queryKey: QueryKey,
  affectedBy?: HintFilter,
  restMs = DEFAULT_REST_MS,
): void {
  const client = useQueryClient();
  const inFront = useIsFocused();
  const refresher = useRef<Coalesced>(undefined);

  const catchUp = useEffectEvent(() => joinOrFetch(client, queryKey));
  const refresh = useEffectEvent(() => fetchAfresh(client, queryKey));
  const hear = useEffectEvent((hint?: BusHint) => {
    if (!hint || affectedBy?.(hint)) refresher.current?.request();
  });

  useEffect(() => watchFleet((hint) => hear(hint)), []);

  useEffect(() => {
    if (!inFront) return;
    let poll: ReturnType<typeof setTimeout> | undefined;
    const putOffPoll = (): void => {
      clearTimeout(poll);
      poll = setTimeout(current.request, POLL_MS);
    };
    const current = coalesce(() => {
      putOffPoll();
      return refresh();
    }, restMs);
    refresher.current = current;
    putOffPoll();
    void catchUp();
    return () => {
      clearTimeout(poll);
      current.stop();
    };
  }, [inFront, restMs]);
}
