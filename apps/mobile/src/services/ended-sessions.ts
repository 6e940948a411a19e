import { ApiFailure } from '@school-transport/api-client';
import { heldReportSchema, type HeldReport } from '@school-transport/types';
import { attempt } from 'es-toolkit';
import { api } from './api';
import { watchConnection } from './connectivity';
import { watchForeground } from './foreground';
import { storage } from './storage';

/** One storage key each, so that two browser tabs cannot overwrite each other's. */
const PREFIX = 'ended-session.';
const RETRY_MS = 30_000;

/** The end keys of sessions that are over on this phone and may still stand on the server. */
const unreported = new Set<string>();
let timer: ReturnType<typeof setTimeout> | undefined;

/** Any answer will do: a session that the server refuses is over too. */
async function isHeard(call: Promise<void>): Promise<boolean> {
  const failure = await call.catch((error: unknown) => error);
  return !(failure instanceof ApiFailure && failure.kind === 'unreachable');
}

async function settle(endKey: string, heard: boolean): Promise<void> {
  if (heard) return storage.removeItem(PREFIX + endKey).catch(() => undefined);
  unreported.add(endKey);
  timer ??= setTimeout(reportAgain, RETRY_MS);
}

async function endByKey(endKey: string): Promise<void> {
  const stored = await storage.getItem(PREFIX + endKey).catch(() => null);
  const [, held] = attempt(() => heldReportSchema.parse(JSON.parse(stored ?? '')));
  return api.auth.endSession(endKey, held ?? undefined);
}

function reportAgain(): void {
  clearTimeout(timer);
  timer = undefined;
  for (const endKey of unreported) {
    unreported.delete(endKey);
    void isHeard(endByKey(endKey)).then((heard) => settle(endKey, heard));
  }
}

/**
 * Repeats `call`, which ends a session, until the server has answered. Later tries use only the end
 * key, so the tokens can be deleted at once. With no key there is one try. `held` is a driver's
 * unsent taps, which the server must be told of.
 */
export async function seeEnded(
  call: Promise<void>,
  endKey?: string,
  held?: HeldReport,
): Promise<void> {
  const stored =
    endKey && storage.setItem(PREFIX + endKey, JSON.stringify(held ?? null)).catch(() => undefined);
  const [heard] = await Promise.all([isHeard(call), stored]);
  if (endKey) await settle(endKey, heard);
}

/** Reports the sessions that earlier launches could not, now and at every sign of a connection. */
export async function reportEndedSessions(): Promise<void> {
  watchConnection((connected) => connected && reportAgain());
  watchForeground((inFront) => inFront && reportAgain());
  for (const key of await storage.getAllKeys().catch(() => [])) {
    if (key.startsWith(PREFIX)) unreported.add(key.slice(PREFIX.length));
  }
  reportAgain();
}
