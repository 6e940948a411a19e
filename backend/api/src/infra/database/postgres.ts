import pg from 'pg';
import { Database } from './database';
import { rootCause } from './failures';
import { CONNECT_TIMEOUT_MS, createPool, survive } from './pool';

const STATEMENT_TIMEOUT_MS = 30_000;

/**
 * A lone statement may be shared by many buses, so it hardly waits for a lock. The others make
 * PostgreSQL free the locks of a stuck statement, or of an instance that has frozen or gone.
 */
const deadlines = (statementMs: number): string => `
  set lock_timeout = '1s';
  set statement_timeout = ${statementMs};
  set idle_in_transaction_session_timeout = '15s';
  set tcp_user_timeout = '15s'`;

/** For migrating, backing up and restoring, which take as long as they take. */
export function connectPatiently(connectionString: string): Database {
  return new Database(createPool({ connectionString }));
}

export function connectWithDeadlines(
  connectionString: string,
  statementMs = STATEMENT_TIMEOUT_MS,
): Database {
  // Only a timer on this side, for a connection that went silent. It ends nothing on the server.
  const config = { connectionString, query_timeout: statementMs + 5000 };
  return new Database(createPool(config, [deadlines(statementMs)]));
}

/** Whether a pooler hands sessions out last in, first out or in a circle, these turns show it. */
const TURNS = [0, 0, 1, 0, 1, 1, 0, 1] as const;

/** Asks only, since a setting made through a pooler would reach its other clients. */
async function keepsSessionsApart(connectionString: string): Promise<boolean> {
  const timeouts = {
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: CONNECT_TIMEOUT_MS,
  };
  const probe = (): pg.Client => new pg.Client({ connectionString, ...timeouts });
  const clients = [probe(), probe()] as const;
  const sessions = [new Set<number>(), new Set<number>()] as const;
  try {
    for (const client of clients) await client.on('error', survive).connect();
    for (const turn of TURNS) {
      const { rows } = await clients[turn].query('select pg_backend_pid() as pid');
      sessions[turn].add(rows[0].pid);
    }
  } finally {
    await Promise.all(clients.map((client) => client.end()));
  }
  const seen = sessions.flatMap((pids) => [...pids]);
  return seen.length === 2 && seen[0] !== seen[1];
}

/** Refuses a server that is away, or that would mix up our prepared statements and locks. */
export async function checkServer(databaseUrl: string): Promise<void> {
  const apart = await keepsSessionsApart(databaseUrl).catch((error: unknown) => {
    const { message, code } = rootCause(error) as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to the database at DATABASE_URL: ${message || code}`);
  });
  if (apart) return;
  throw new Error(
    'DATABASE_URL leads to a pooler in transaction mode, such as PgBouncer, where a connection ' +
      "does not keep its session. Use the database's direct address, or a pool in session mode.",
  );
}
