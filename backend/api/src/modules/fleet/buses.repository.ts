import { byBusNumber, type BusFacts } from '@school-transport/rules';
import { and, eq, exists, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { buses, driverCodes, trips } from '../../infra/database/schema';

/** In the order of their numbers. */
export async function readBuses({ db }: Queries, where: SQL | undefined): Promise<BusFacts[]> {
  const { id, number, routeName, capacity, active, lastHeardAt } = buses;
  const code = db
    .select({ id: driverCodes.id })
    .from(driverCodes)
    .where(and(eq(driverCodes.busId, id), isNull(driverCodes.revokedAt)));
  const hasDriverCode = exists(code).mapWith(Boolean);
  const rows = await db
    .select({ id, number, routeName, capacity, active, lastHeardAt, hasDriverCode })
    .from(buses)
    .where(where);
  return rows.sort(byBusNumber);
}

/** The school's open trips of other days. */
export function openEarlier(
  { db }: Queries,
  schoolId: string,
  today: string,
): Promise<{ id: string }[]> {
  return db
    .select({ id: trips.id })
    .from(trips)
    .innerJoin(buses, eq(buses.id, trips.busId))
    .where(
      and(eq(buses.schoolId, schoolId), sql`${trips.state} = 'in_progress'`, ne(trips.date, today)),
    );
}
