import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, type IRateLimiterOptions } from 'rate-limiter-flexible';
import type { Database } from '../../infra/database/database';
import { failureCounts } from '../../infra/database/schema';

/** A count that every instance shares. */
export function sharedCount({ pool }: Database, limit: IRateLimiterOptions): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(failureCounts),
    tableCreated: true,
    ...limit,
  });
}
