import { ring } from './ringer';

export { prepareRinger } from './ringer';

export const RING_EVERY_MS = 10_000;

let lastRang = -Infinity;

/**
 * Rings every 10 seconds, until the returned function is called. Stopping it and starting it again,
 * as a change of screen does, causes no extra ring.
 */
export function startAlarm(): () => void {
  function ringAndRepeat(): void {
    lastRang = performance.now();
    ring();
    timer = setTimeout(ringAndRepeat, RING_EVERY_MS);
  }
  let timer = setTimeout(ringAndRepeat, Math.max(0, lastRang + RING_EVERY_MS - performance.now()));
  return () => clearTimeout(timer);
}
