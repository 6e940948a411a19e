import type { NamedTrip, TripChange } from '@school-transport/rules';
import type { ChildRecord, Trip } from '@school-transport/types';
import { and, eq, gt, gte, inArray, isNull, sql } from 'drizzle-orm';
import type { DriverCaller } from '../../common/access/caller';
import { ApiError } from '../../common/api-error';
import type { Queries } from '../../infra/database/database';
import { buses, marks, tripOpenings, trips } from '../../infra/database/schema';
import { statement } from '../../infra/database/statement';
import { RECORD_JSON, TRIP_JSON } from '../boards/json-shapes';

/** Who tapped, as far as the phone says. */
export interface DriverDetails {
  driverName?: string;
  driverPhone?: string;
}

/** SQL for the bus's trip that an id names: the trip's own, or that of a Start that joined it. */
export function namedTripSql(busId: string, id: string): string {
  return `
    select * from (
      select * from trips where id = ${id}
      union all
      select * from trips
      where id = (select trip_id from trip_openings where bus_id = ${busId} and id = ${id})
      limit 1
    ) named where bus_id = ${busId}`;
}

const NAMED_TRIP = statement<{ trip: Trip }>(`
  select ${TRIP_JSON} as trip from (${namedTripSql('$1', '$2')}) t`);

// `decideTrip` needs at most two days' trips and the one after them.
const TRIPS_FROM = statement<{ trip: Trip }>(`
  select ${TRIP_JSON} as trip from (
    select * from trips where bus_id = $1 and state = 'in_progress'
    union all
    (select * from trips where bus_id = $1 and state = 'completed' and date >= $2
      order by date limit 5)
  ) t`);

const RECORDS = statement<{ record: ChildRecord; sessionId: string | null }>(`
  select ${RECORD_JSON} as record, session_id as "sessionId" from marks m where trip_id = $1`);

export async function findTrip(tx: Queries, busId: string, id: string): Promise<Trip | undefined> {
  const [found] = await tx.run(NAMED_TRIP, [busId, id]);
  return found?.trip;
}

export async function recordsOfTrip(tx: Queries, tripId: string): Promise<ChildRecord[]> {
  return (await tx.run(RECORDS, [tripId])).map(({ record }) => record);
}

export async function readNamedTrip(
  tx: Queries,
  { busId, sessionId }: DriverCaller,
  id: string,
): Promise<NamedTrip | undefined> {
  const trip = await findTrip(tx, busId, id);
  if (!trip) return undefined;
  const rows = await tx.run(RECORDS, [trip.id]);
  const others = rows.filter((row) => row.sessionId !== null && row.sessionId !== sessionId);
  return {
    trip,
    records: rows.map(({ record }) => record),
    otherPhonesRecords: others.map(({ record }) => record),
    openings: await tx.db.select().from(tripOpenings).where(eq(tripOpenings.tripId, trip.id)),
  };
}

/** The bus's open trips, and its first few completed ones from a date on. */
export async function tripsFrom(tx: Queries, busId: string, date: string): Promise<Trip[]> {
  return (await tx.run(TRIPS_FROM, [busId, date])).map(({ trip }) => trip);
}

export function countOpenings({ db }: Queries, busId: string, since: string): Promise<number> {
  return db.$count(
    tripOpenings,
    and(eq(tripOpenings.busId, busId), gt(tripOpenings.receivedAt, since)),
  );
}

/** Copies the bus's number and route onto the trip. */
async function insertTrip({ db }: Queries, trip: Trip, timezone: string): Promise<void> {
  const ofBus = (column: typeof buses.number | typeof buses.routeName) =>
    sql`(select ${column} from ${buses} where ${buses.id} = ${trip.busId})`;
  const inserted = await db
    .insert(trips)
    .values({
      ...trip,
      timezone,
      busNumber: ofBus(buses.number),
      routeName: ofBus(buses.routeName),
    })
    .onConflictDoNothing({ target: trips.id })
    .returning({ id: trips.id });
  // Another bus's trip has that id.
  if (inserted.length === 0) throw new ApiError('conflict');
}

/** A new empty-bus check is `driverName`'s. */
export async function storeChange(
  tx: Queries,
  { busId, sessionId, timezone }: DriverCaller,
  { trip, was, opening, voided, undone }: TripChange,
  { driverName, receivedAt }: { driverName?: string; receivedAt: string },
): Promise<void> {
  const { db } = tx;
  if (was) {
    const { id, otherBusChecks = null, ...columns } = trip;
    const checker = trip.busCheckedAt !== was.busCheckedAt && {
      busCheckedBy: (trip.busCheckedAt && driverName) ?? null,
    };
    const ending = trip.state !== was.state && { endReceivedAt: trip.endedAt && receivedAt };
    await db
      .update(trips)
      .set({ ...columns, otherBusChecks, ...checker, ...ending, flagsStale: true })
      .where(eq(trips.id, id));
  } else {
    await insertTrip(tx, trip, timezone);
  }
  if (voided) await insertTrip(tx, voided, timezone);
  if (undone?.length) {
    const theirs = and(eq(marks.tripId, trip.id), inArray(marks.id, undone));
    await db.update(marks).set({ undone: true }).where(theirs);
  }
  if (opening) {
    await db
      .insert(tripOpenings)
      .values({ ...opening, busId, tripId: trip.id, sessionId, receivedAt });
  }
}

/** Most drivers give their name at the end, so it also goes on what they tapped before that. */
export async function nameDriver(
  { db }: Queries,
  tripId: string,
  { sessionId, scannedAt }: DriverCaller,
  { driverName, driverPhone }: DriverDetails,
): Promise<void> {
  if (!driverName && !driverPhone) return;
  await db.update(trips).set({ driverName, driverPhone }).where(eq(trips.id, tripId));
  if (!driverName) return;
  const sinceScan = and(eq(marks.sessionId, sessionId), gte(marks.tappedAt, scannedAt));
  await db
    .update(marks)
    .set({ markedBy: driverName })
    .where(and(eq(marks.tripId, tripId), sinceScan, isNull(marks.markedBy)));
}
