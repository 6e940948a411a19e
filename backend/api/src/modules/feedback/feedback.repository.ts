import type { OfficeFeedback } from '@school-transport/types';
import { desc, eq, sql } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { buses, feedback, schools, transporters } from '../../infra/database/schema';

/** A repeat from the same bus or account replaces the wording. False if the id is another's. */
export async function putFeedback(
  { db }: Queries,
  message: typeof feedback.$inferInsert,
): Promise<boolean> {
  const { busId = null, transporterId = null, text, category = null } = message;
  const { rowCount } = await db
    .insert(feedback)
    .values(message)
    .onConflictDoUpdate({
      target: feedback.id,
      set: { text, category },
      setWhere: sql`${feedback.busId} = ${busId} or ${feedback.transporterId} = ${transporterId}`,
    });
  return rowCount === 1;
}

export function newestFeedback(
  { db }: Queries,
  limit: number,
  schoolId?: string,
): Promise<OfficeFeedback[]> {
  const { id, createdAt, role, category, text } = feedback;
  const origin = { school: schools.code, bus: buses.number, email: transporters.email };
  return db
    .select({ id, createdAt, role, ...origin, category, text })
    .from(feedback)
    .leftJoin(schools, eq(schools.id, feedback.schoolId))
    .leftJoin(buses, eq(buses.id, feedback.busId))
    .leftJoin(transporters, eq(transporters.id, feedback.transporterId))
    .where(schoolId ? eq(feedback.schoolId, schoolId) : undefined)
    .orderBy(desc(createdAt))
    .limit(limit);
}
