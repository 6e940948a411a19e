import { DAY_MS, toInstant } from '@school-transport/rules';
import { lt } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { alertRounds, flagAlerts, outbox, schools } from '../database/schema';

/** After a restore, alerts that are over a day old are not sent: they are dealt with, or stale. */
export async function forgetOldAlerts({ db }: Queries, now: number): Promise<void> {
  const [restoredAt, dayBefore] = [toInstant(now), toInstant(now - DAY_MS)];
  await db.delete(outbox).where(lt(outbox.createdAt, dayBefore));
  await db.update(flagAlerts).set({ nextMailAt: null }).where(lt(flagAlerts.raisedAt, dayBefore));
  for (const { schoolId } of await db.select({ schoolId: schools.id }).from(schools)) {
    await db
      .insert(alertRounds)
      .values({ schoolId, at: restoredAt, restoredAt })
      .onConflictDoUpdate({ target: alertRounds.schoolId, set: { restoredAt } });
  }
}
