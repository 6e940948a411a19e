import { lte } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { challenges, enrolments, guesses, sessions } from '../../infra/database/schema';

export async function deleteExpired(
  { db }: Queries,
  times: { now: string; guessesUpTo: string },
): Promise<void> {
  for (const table of [sessions, challenges, enrolments]) {
    await db.delete(table).where(lte(table.expiresAt, times.now));
  }
  await db.delete(guesses).where(lte(guesses.at, times.guessesUpTo));
}
