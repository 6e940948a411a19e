import { and, eq, isNull } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { staffRoles, transporters, transporterSchools } from '../../infra/database/schema';

export type StoredAccount = typeof transporters.$inferSelect;

const enabled = isNull(transporters.disabledAt);

/** A disabled account is not found. */
export async function accountByEmail(
  { db }: Queries,
  email: string,
): Promise<StoredAccount | undefined> {
  const [account] = await db
    .select()
    .from(transporters)
    .where(and(eq(transporters.email, email), enabled));
  return account;
}

/**
 * Locks the account until the transaction ends. Whatever grants or ends access does this first, so
 * a sign-in cannot slip past a password change that is being made at the same moment.
 */
export async function holdAccount(tx: Queries, id: string): Promise<StoredAccount | undefined> {
  const [account] = await tx.db
    .select()
    .from(transporters)
    .where(and(eq(transporters.id, id), enabled))
    .for('no key update');
  return account;
}

export async function updateAccount(
  { db }: Queries,
  id: string,
  change: Partial<StoredAccount>,
): Promise<void> {
  await db.update(transporters).set(change).where(eq(transporters.id, id));
}

/** An account that is invited back starts afresh: neither its old password nor its schools return. */
export async function holdOrOpenAccount(tx: Queries, email: string, now: string): Promise<string> {
  const [{ id, disabledAt }] = (await tx.db
    .insert(transporters)
    .values({ email, createdAt: now, isTransporter: false })
    .onConflictDoUpdate({ target: transporters.email, set: { createdAt: transporters.createdAt } })
    .returning()) as [StoredAccount];
  if (disabledAt === null) return id;
  await tx.db.delete(transporterSchools).where(eq(transporterSchools.transporterId, id));
  await tx.db.delete(staffRoles).where(eq(staffRoles.accountId, id));
  await updateAccount(tx, id, { disabledAt: null, passwordHash: null, isTransporter: false });
  return id;
}
