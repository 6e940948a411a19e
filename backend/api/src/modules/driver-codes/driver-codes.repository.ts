import { and, eq, isNull } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { driverCodes, driverSessions } from '../../infra/database/schema';

export type StoredCode = typeof driverCodes.$inferSelect;

export async function findActiveCode(
  { db }: Queries,
  busId: string,
): Promise<StoredCode | undefined> {
  const [code] = await db
    .select()
    .from(driverCodes)
    .where(and(eq(driverCodes.busId, busId), isNull(driverCodes.revokedAt)));
  return code;
}

export async function insertCode({ db }: Queries, code: StoredCode): Promise<void> {
  await db.insert(driverCodes).values(code);
}

/** Also ends the sessions that were opened with it. */
export async function revokeCode({ db }: Queries, codeId: string, at: string): Promise<void> {
  await db.update(driverCodes).set({ revokedAt: at }).where(eq(driverCodes.id, codeId));
  await db
    .update(driverSessions)
    .set({ endedAt: at })
    .where(and(eq(driverSessions.codeId, codeId), isNull(driverSessions.endedAt)));
}
