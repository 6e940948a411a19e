import { ring } from './ringer';

export { prepareRinger } from './ringer';

export const RING_EVERY_MS = 10_000;

let lastRang = -Infinity;

/**
 * Rings now and again, until the returned function is called. An alarm that takes over from another,
 * as the user moves between screens, keeps its rhythm.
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
