import type { Queries } from './database';
import { isLockTimeout } from './failures';

export const MIGRATION_LOCK = 7_402_113;

/** An ordinary start holds the lock for a moment; a long migration or a restore, for minutes. */
const QUIET_WAIT = '2s';
const LONGEST_WAIT = '10min';

const HOLDER = `
  select pid from pg_locks join pg_database d on d.oid = database
  where locktype = 'advisory' and objid = $1 and granted and datname = current_database()`;

async function lockWithin(session: Queries, wait: string): Promise<boolean> {
  try {
    await session.runOnce(
      `set local lock_timeout = '${wait}'; select pg_advisory_lock(${MIGRATION_LOCK})`,
    );
    return true;
  } catch (error) {
    if (isLockTimeout(error)) return false;
    throw error;
  }
}

/** Held until the session's connection closes. */
export async function lockForMigration(session: Queries): Promise<void> {
  if (await lockWithin(session, QUIET_WAIT)) return;
  const [holder] = await session.runOnce<{ pid: number }>(HOLDER, [MIGRATION_LOCK]);
  if (holder) {
    console.error(
      `Waiting for a migration or restore by PostgreSQL's process ${holder.pid}. ` +
        `If none is running, free its lock with: select pg_terminate_backend(${holder.pid});`,
    );
  }
  if (await lockWithin(session, LONGEST_WAIT)) return;
  throw new Error(`The database is still locked for a migration after ${LONGEST_WAIT}.`);
}
