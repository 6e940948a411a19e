import { and, eq, gt } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { challenges, transporters } from '../../infra/database/schema';
import type { Entrant } from './sessions.repository';

export async function findChallenged(
  { db }: Queries,
  hash: string,
  now: string,
): Promise<Entrant | undefined> {
  const [entrant] = await db
    .select({ account: transporters, canSetPassword: challenges.canSetPassword })
    .from(challenges)
    .innerJoin(transporters, eq(transporters.id, challenges.transporterId))
    .where(and(eq(challenges.hash, hash), gt(challenges.expiresAt, now)));
  return entrant;
}

/** False if it has been answered or withdrawn since it was found. */
export async function spendChallenge({ db }: Queries, hash: string): Promise<boolean> {
  const { rowCount } = await db.delete(challenges).where(eq(challenges.hash, hash));
  return rowCount === 1;
}

export async function deleteChallenges(
  { db }: Queries,
  transporterId: string,
  only: { canSetPassword?: true } = {},
): Promise<void> {
  const fromQr = only.canSetPassword && eq(challenges.canSetPassword, true);
  await db.delete(challenges).where(and(eq(challenges.transporterId, transporterId), fromQr));
}
