import { and, eq, isNull } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { driverCodes } from '../../infra/database/schema';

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

/** Its sessions are refused from now on. Each can still be ended, and so say what its phone holds. */
export async function revokeCode({ db }: Queries, codeId: string, at: string): Promise<void> {
  await db.update(driverCodes).set({ revokedAt: at }).where(eq(driverCodes.id, codeId));
}
