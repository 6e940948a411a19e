import { and, eq, isNull } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { driverSessions } from '../../infra/database/schema';

export async function insertDriverSession(
  { db }: Queries,
  session: typeof driverSessions.$inferInsert,
): Promise<void> {
  await db.insert(driverSessions).values(session);
}

export async function endDriverSession(
  { db }: Queries,
  by: 'id' | 'tokenHash',
  value: string,
  endedAt: string,
): Promise<void> {
  await db
    .update(driverSessions)
    .set({ endedAt })
    .where(and(eq(driverSessions[by], value), isNull(driverSessions.endedAt)));
}
