import type { Bus, Trip } from '@school-transport/types';
import { and, eq, getTableColumns, not } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { marks, trips } from '../../infra/database/schema';

const { busNumber: _number, routeName: _route, ...tripColumns } = getTableColumns(trips);

export async function findTrip(
  { db }: Queries,
  busId: string,
  tripId: string,
): Promise<Trip | undefined> {
  const [trip] = await db
    .select(tripColumns)
    .from(trips)
    .where(and(eq(trips.id, tripId), eq(trips.busId, busId)));
  return trip;
}

export async function hasStandingMarks({ db }: Queries, tripId: string): Promise<boolean> {
  return (await db.$count(marks, and(eq(marks.tripId, tripId), not(marks.undone)))) > 0;
}

/** A new trip also records its bus as it is now. */
export async function saveTrip({ db }: Queries, trip: Trip, bus: Bus): Promise<void> {
  const { state, endedAt, busCheckedAt } = trip;
  await db
    .insert(trips)
    .values({ ...trip, busNumber: bus.number, routeName: bus.routeName })
    .onConflictDoUpdate({ target: trips.id, set: { state, endedAt, busCheckedAt } });
}
