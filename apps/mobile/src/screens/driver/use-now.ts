import { useEffect, useState } from 'react';
import { watchForeground } from '../../services/foreground';
import { register } from '../../store/register.store';

const TICK_MS = 15_000;

/** The server's time, fresh enough to notice noon, midnight and a trip left open. */
export function useNow(): number {
  const [now, setNow] = useState(() => register.now());
  useEffect(() => {
    const tick = (): void => setNow(register.now());
    const timer = setInterval(tick, TICK_MS);
    const stopWatching = watchForeground(tick);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, []);
  return now;
}
