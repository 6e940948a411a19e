import { useIsFocused } from '@react-navigation/native';
import type { BusHint } from '@school-transport/types';
import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { coalesce, type Coalesced } from './coalesce';
import { watchFleet } from './fleet-hints';

/**
 * Covers for a lost hint, and brings what no hint announces, such as a phone falling silent. It is
 * also how a screen learns that its connection has stalled without closing.
 */
export const POLL_MS = 10_000;
const DEFAULT_REST_MS = 1500;

interface Liveness {
  /** Which hints bear on the query. By default none do. */
  affectedBy?: (hint: BusHint) => boolean;
  /** The least time between one refetch and the next, however many buses are marking. */
  restMs?: number;
}

function joinOrFetch(client: QueryClient, queryKey: QueryKey): Promise<void> {
  return client.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
}

/** A request that is already under way may have been answered before the change. */
async function fetchAfresh(client: QueryClient, queryKey: QueryKey): Promise<void> {
  if (client.isFetching({ queryKey })) await joinOrFetch(client, queryKey);
  await joinOrFetch(client, queryKey);
}

/** Keeps a query up to date while its screen is in front, and catches up on return to it. */
export function useLive(
  queryKey: QueryKey,
  { affectedBy, restMs = DEFAULT_REST_MS }: Liveness = {},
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
