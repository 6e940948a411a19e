import { useEffect, useReducer } from 'react';
import { watchForeground } from '../services/foreground';

const TICK_MS = 15_000;

/** The time, by default the phone's. The component renders again as it passes, and on return to the app. */
export function useNow(clock: { now(): number } = Date): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    const unwatch = watchForeground(() => tick());
    return () => {
      clearInterval(timer);
      unwatch();
    };
  }, []);
  return clock.now();
}
