import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';

// Locked in one order, so that two transactions cannot each wait for the other.
const LOCK = statement<{ schoolId: string }>(`
  select school_id as "schoolId" from buses where id = any($1::uuid[])
  order by id for no key update`);

const RAISE = statement(`
  update buses set version = version + 1 where id = any($1::uuid[])`);

/**
 * Until the transaction ends, nothing else changes these buses' boards or codes. It waits with its
 * connection, so call it inside `database.holding`: of the school, or of the only bus.
 */
export function lockBuses(tx: Queries, busIds: string[]): Promise<{ schoolId: string }[]> {
  return tx.run(LOCK, [busIds]);
}

/** Every transaction that changes a locked bus's board, or who may write to it, does this. */
export async function raiseVersions(tx: Queries, busIds: string[]): Promise<void> {
  await tx.run(RAISE, [busIds]);
}
