import { MINUTE_MS } from './time';

const MAX_FAILURES = 5;
/** Both how far back failures count and how long the lock lasts. */
export const LOCK_WINDOW_MS = 15 * MINUTE_MS;

/** `failures` are the times of the guesses that count, as `admitGuess` last gave them. */
export function isLocked(failures: readonly number[], now: number): boolean {
  return failures.length >= MAX_FAILURES && failures.some((at) => now - at < LOCK_WINDOW_MS);
}

/** How long a locked account stays locked, rounded up. */
export function minutesLocked(failures: readonly number[], now: number): number {
  return Math.ceil((Math.max(...failures) + LOCK_WINDOW_MS - now) / MINUTE_MS);
}

/**
 * Asks to make one guess. `failures` are the times of earlier ones that did not succeed, oldest
 * first. The answer is the list to store before the guess is checked, so that parallel guesses
 * count too, or null while the account is locked.
 */
export function admitGuess(failures: readonly number[], now: number): number[] | null {
  if (isLocked(failures, now)) return null;
  return [...failures.filter((at) => now - at < LOCK_WINDOW_MS), now];
}
