import type { Delivery } from '@school-transport/types';
import { and, arrayContained, eq, inArray, isNull, lte, notInArray, sql } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { deliveryFailures, flags, outbox } from '../../infra/database/schema';

export type Queued = typeof outbox.$inferSelect;
export type Failure = typeof deliveryFailures.$inferSelect;

/** A mail about open flags replaces the recipient's undelivered mails about only those flags. */
export async function enqueue({ db }: Queries, message: typeof outbox.$inferInsert): Promise<void> {
  const { recipient, whileOpen } = message;
  if (whileOpen) {
    const saysLess = arrayContained(outbox.whileOpen, whileOpen);
    await db.delete(outbox).where(and(eq(outbox.recipient, recipient), saysLess));
  }
  await db.insert(outbox).values(message);
}

/** Takes the message that has been due longest, and keeps other senders from it until `until`. */
export async function claimNext(
  { db }: Queries,
  { now, until }: { now: string; until: string },
  wanted: { channels: Queued['channel'][]; notTo: string[] },
): Promise<Queued | undefined> {
  const next = db
    .select({ id: outbox.id })
    .from(outbox)
    .where(
      and(
        lte(outbox.dueAt, now),
        inArray(outbox.channel, wanted.channels),
        notInArray(outbox.recipient, wanted.notTo),
      ),
    )
    .orderBy(outbox.dueAt, outbox.id)
    .limit(1)
    .for('update', { skipLocked: true });
  const [claimed] = await db
    .update(outbox)
    .set({ dueAt: until, attempts: sql`${outbox.attempts} + 1` })
    .where(eq(outbox.id, next))
    .returning();
  return claimed;
}

export async function isAnyOpen({ db }: Queries, flagIds: string[]): Promise<boolean> {
  const isOpen = and(sql`${flags.id} = any(${sql.param(flagIds)}::uuid[])`, isNull(flags.closedAt));
  return (await db.select({ id: flags.id }).from(flags).where(isOpen).limit(1)).length > 0;
}

export async function removeMessage({ db }: Queries, id: string): Promise<void> {
  await db.delete(outbox).where(eq(outbox.id, id));
}

export async function putOff({ db }: Queries, id: string, dueAt: string): Promise<void> {
  await db.update(outbox).set({ dueAt }).where(eq(outbox.id, id));
}

/** A failure keeps the time of the first one, until a delivery to that recipient succeeds. */
export async function recordDelivery(
  { db }: Queries,
  schoolId: string,
  { channel, recipient, cause }: Delivery,
  since: string,
): Promise<void> {
  const table = deliveryFailures;
  if (cause === null) {
    await db.delete(table).where(and(eq(table.schoolId, schoolId), eq(table.recipient, recipient)));
    return;
  }
  await db
    .insert(table)
    .values({ schoolId, channel, recipient, cause, since })
    .onConflictDoUpdate({ target: [table.schoolId, table.recipient], set: { cause } });
}

/** The oldest first. */
export function failuresOf({ db }: Queries, schoolId: string): Promise<Failure[]> {
  const table = deliveryFailures;
  return db.select().from(table).where(eq(table.schoolId, schoolId)).orderBy(table.since);
}
