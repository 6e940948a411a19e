import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { guesses } from '../../infra/database/schema';

export type Guess = typeof guesses.$inferSelect;

/** Gives an email's guesses, which nobody else can hold until the transaction ends. */
export async function holdGuesses({ db }: Queries, email: string): Promise<Guess[]> {
  // An email may have no row to lock.
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('guesses'), hashtext(${email}))`);
  return db.select().from(guesses).where(eq(guesses.email, email));
}

export function guessTimes(
  { db }: Queries,
  emails: string[],
): Promise<{ email: string; times: string[] }[]> {
  return db
    .select({ email: guesses.email, times: sql<string[]>`json_agg(${guesses.at})` })
    .from(guesses)
    .where(inArray(guesses.email, emails))
    .groupBy(guesses.email);
}

export async function insertGuess({ db }: Queries, guess: Omit<Guess, 'wrong'>): Promise<void> {
  await db.insert(guesses).values(guess);
}

export async function markGuessWrong({ db }: Queries, id: string): Promise<void> {
  await db.update(guesses).set({ wrong: true }).where(eq(guesses.id, id));
}

export async function deleteGuess({ db }: Queries, id: string): Promise<void> {
  await db.delete(guesses).where(eq(guesses.id, id));
}

export async function deleteGuesses(
  { db }: Queries,
  email: string,
  only: { wrong?: true; before?: string } = {},
): Promise<void> {
  const wrong = only.wrong && eq(guesses.wrong, true);
  const old = only.before ? lt(guesses.at, only.before) : undefined;
  await db.delete(guesses).where(and(eq(guesses.email, email), wrong, old));
}
