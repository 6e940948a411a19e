import { and, eq, gt, isNull, ne } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { sessions, transporters } from '../../infra/database/schema';
import type { StoredAccount } from './accounts.repository';

/** Who has passed a step of signing in, and whether that step was an enrolment QR. */
export interface Entrant {
  account: StoredAccount;
  canSetPassword: boolean;
}

export interface SessionHolder extends Entrant {
  lastPasswordChange: string | null;
}

/** Extends a session that has not ended, and returns its id. */
export async function extendSession(
  { db }: Queries,
  refreshHash: string,
  times: { now: string; until: string; openedAfter?: string },
): Promise<string | undefined> {
  const [session] = await db
    .update(sessions)
    .set({ expiresAt: times.until })
    .from(transporters)
    .where(
      and(
        eq(sessions.refreshHash, refreshHash),
        gt(sessions.expiresAt, times.now),
        times.openedAfter ? gt(sessions.createdAt, times.openedAfter) : undefined,
        eq(transporters.id, sessions.transporterId),
        isNull(transporters.disabledAt),
      ),
    )
    .returning({ id: sessions.id });
  return session?.id;
}

export async function findHolder({ db }: Queries, id: string): Promise<SessionHolder | undefined> {
  const { canSetPassword, lastPasswordChange } = sessions;
  const [holder] = await db
    .select({ account: transporters, canSetPassword, lastPasswordChange })
    .from(sessions)
    .innerJoin(transporters, eq(transporters.id, sessions.transporterId))
    .where(eq(sessions.id, id));
  return holder;
}

/** Only the session that set the password stays, and its next change needs that password. */
export async function recordPasswordChange(
  { db }: Queries,
  { transporterId, sessionId }: { transporterId: string; sessionId: string },
  lastPasswordChange: string,
): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.transporterId, transporterId), ne(sessions.id, sessionId)));
  await db
    .update(sessions)
    .set({ canSetPassword: false, lastPasswordChange })
    .where(eq(sessions.id, sessionId));
}

export async function requireCurrentPassword({ db }: Queries, sessionId: string): Promise<void> {
  await db.update(sessions).set({ canSetPassword: false }).where(eq(sessions.id, sessionId));
}

export async function deleteSessions(
  { db }: Queries,
  by: 'id' | 'refreshHash' | 'transporterId',
  value: string,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions[by], value));
}
