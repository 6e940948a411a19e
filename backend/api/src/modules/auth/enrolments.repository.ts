import { and, eq, gt } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { enrolments } from '../../infra/database/schema';

export type StoredEnrolment = typeof enrolments.$inferSelect;

const ofAccount = (transporterId: string) => eq(enrolments.transporterId, transporterId);

/** An account has one at a time, so this replaces any earlier one. */
export async function putEnrolment({ db }: Queries, enrolment: StoredEnrolment): Promise<void> {
  await db
    .insert(enrolments)
    .values(enrolment)
    .onConflictDoUpdate({ target: enrolments.transporterId, set: enrolment });
}

export async function findEnrolment(
  { db }: Queries,
  codeHash: string,
  now: string,
): Promise<StoredEnrolment | undefined> {
  const [found] = await db
    .select()
    .from(enrolments)
    .where(and(eq(enrolments.codeHash, codeHash), gt(enrolments.expiresAt, now)));
  return found;
}

/** Locks the enrolment, so that its session cannot spend it until the transaction ends. */
export async function holdEnrolment(
  { db }: Queries,
  transporterId: string,
): Promise<StoredEnrolment | undefined> {
  const [found] = await db.select().from(enrolments).where(ofAccount(transporterId)).for('update');
  return found;
}

export async function updateEnrolment(
  { db }: Queries,
  transporterId: string,
  change: Partial<StoredEnrolment>,
): Promise<void> {
  await db.update(enrolments).set(change).where(ofAccount(transporterId));
}

export async function deleteEnrolment({ db }: Queries, transporterId: string): Promise<void> {
  await db.delete(enrolments).where(ofAccount(transporterId));
}
