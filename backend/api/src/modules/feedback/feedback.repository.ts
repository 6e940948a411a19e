import { sql } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { feedback } from '../../infra/database/schema';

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
