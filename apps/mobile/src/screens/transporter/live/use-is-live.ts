import type { ApiQuery } from '@school-transport/api-client';
import { useEffect, useReducer } from 'react';
import { SLOW_AFTER_MS } from '../../../hooks/use-slow';
import { POLL_MS } from './use-live';

const LIVE_FOR_MS = POLL_MS + SLOW_AFTER_MS;

function liveFor(updatedAt: number): number {
  return LIVE_FOR_MS - Math.abs(Date.now() - updatedAt);
}

/** Whether the last fetch worked and the next is not overdue. Only then is "All clear" shown. */
export function useIsLive({ error, dataUpdatedAt }: ApiQuery<unknown>): boolean {
  const [, lapse] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setTimeout(lapse, Math.max(0, liveFor(dataUpdatedAt)) + 1);
    return () => clearTimeout(timer);
  }, [dataUpdatedAt]);
  return !error && liveFor(dataUpdatedAt) > 0;
}
