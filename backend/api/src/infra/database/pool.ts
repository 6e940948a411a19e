import pg from 'pg';

/** Short enough that a phone hears "unavailable" before its own 15-second timeout. */
const CONNECT_TIMEOUT_MS = 10_000;

const { INT8, DATE, TIMESTAMPTZ } = pg.types.builtins;
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(DATE, (day) => day);
pg.types.setTypeParser(TIMESTAMPTZ, (moment) => new Date(moment).toISOString());

export function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    ...config,
  });
  // A lost connection fails its queries, and the pool replaces it. Unheard, it would also end
  // the process: the pool reports it for idle clients, and the client itself for those in use.
  const survive = (): void => undefined;
  pool.on('error', survive);
  pool.on('connect', (client) => client.on('error', survive));
  return pool;
}
