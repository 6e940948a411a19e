import { and, arrayContains, eq, not, sql } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { transporters } from '../../infra/database/schema';
import { updateAccount } from './accounts.repository';
import { deleteChallenges } from './challenges.repository';
import { OVERLAPPING_STEPS } from './totp';

const { id, totpSecret, totpUsedSteps } = transporters;

/** Turns two-factor on, if it is not. False if this step's code has been used already. */
export async function spendStep(
  { db }: Queries,
  account: { id: string; totpSecret: string },
  step: number,
): Promise<boolean> {
  const unused = not(arrayContains(totpUsedSteps, [step]));
  const { rowCount } = await db
    .update(transporters)
    .set({
      totpUsedSteps: sql`(${step}::integer || ${totpUsedSteps})[1:${OVERLAPPING_STEPS}]`,
      twoFactorEnabled: true,
    })
    .where(and(eq(id, account.id), eq(totpSecret, account.totpSecret), unused));
  return rowCount === 1;
}

export async function removeSecondFactor(tx: Queries, transporterId: string): Promise<void> {
  await updateAccount(tx, transporterId, { twoFactorEnabled: false, totpSecret: null });
  await deleteChallenges(tx, transporterId);
}
