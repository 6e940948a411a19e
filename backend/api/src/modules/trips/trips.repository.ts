import type { ChildRecord, Trip } from '@school-transport/types';
import { and, eq, gt, gte, isNull, sql } from 'drizzle-orm';
import type { DriverCaller } from '../../common/access/caller';
import type { Queries } from '../../infra/database/database';
import { buses, marks, tripOpenings, trips } from '../../infra/database/schema';
import { statement } from '../../infra/database/statement';
import { RECORD_JSON, TRIP_JSON } from '../boards/json-shapes';

export type Opening = typeof tripOpenings.$inferInsert;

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

const TRIPS_AROUND = statement<{ trip: Trip }>(`
  select ${TRIP_JSON} as trip from (
    select * from trips where bus_id = $1 and state = 'in_progress'
    union all
    select * from trips
    where bus_id = $1 and state = 'completed' and date between $2::date and $2::date + 1
  ) t`);

const RECORDS = statement<{ record: ChildRecord }>(`
  select ${RECORD_JSON} as record from marks m where trip_id = $1`);

const OTHER_PHONES_RECORDS = statement<{ record: ChildRecord }>(`
  select ${RECORD_JSON} as record from marks m where trip_id = $1 and session_id <> $2`);

const STARTS = statement<{ at: string }>(`
  select tapped_at as at from trip_openings where trip_id = $1 and kind <> 'resume'`);

export async function findTrip(tx: Queries, busId: string, id: string): Promise<Trip | undefined> {
  const [found] = await tx.run(NAMED_TRIP, [busId, id]);
  return found?.trip;
}

/** The bus's open trips, and the completed ones of a day and the next. */
export async function tripsAround(tx: Queries, busId: string, date: string): Promise<Trip[]> {
  return (await tx.run(TRIPS_AROUND, [busId, date])).map(({ trip }) => trip);
}

export async function recordsOfTrip(tx: Queries, tripId: string): Promise<ChildRecord[]> {
  return (await tx.run(RECORDS, [tripId])).map(({ record }) => record);
}

export async function otherPhonesRecords(
  tx: Queries,
  tripId: string,
  sessionId: string,
): Promise<ChildRecord[]> {
  return (await tx.run(OTHER_PHONES_RECORDS, [tripId, sessionId])).map(({ record }) => record);
}

/** When each Start that made or joined the trip was tapped. */
export async function startsOfTrip(tx: Queries, tripId: string): Promise<string[]> {
  return (await tx.run(STARTS, [tripId])).map(({ at }) => at);
}

/** It also records the bus as it is now. False if another bus's trip has that id. */
export async function insertTrip({ db }: Queries, trip: Trip, timezone: string): Promise<boolean> {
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
  return inserted.length > 0;
}

/** A new empty-bus check is `driverName`'s. */
export async function updateTrip(
  { db }: Queries,
  was: Trip,
  { state, startedAt, endedAt, busCheckedAt, resumedAt }: Trip,
  driverName?: string,
): Promise<void> {
  const checker = busCheckedAt !== was.busCheckedAt && {
    busCheckedBy: (busCheckedAt && driverName) ?? null,
  };
  await db
    .update(trips)
    .set({ state, startedAt, endedAt, busCheckedAt, resumedAt, ...checker, watch: 'all' })
    .where(eq(trips.id, was.id));
}

/** Most drivers give their name at the end, so it also goes on what they tapped before that. */
export async function nameDriver(
  { db }: Queries,
  tripId: string,
  { sessionId, scannedAt }: DriverCaller,
  driverName: string,
): Promise<void> {
  await db.update(trips).set({ driverName }).where(eq(trips.id, tripId));
  const sinceScan = and(eq(marks.sessionId, sessionId), gte(marks.tappedAt, scannedAt));
  await db
    .update(marks)
    .set({ markedBy: driverName })
    .where(and(eq(marks.tripId, tripId), sinceScan, isNull(marks.markedBy)));
}

export async function insertOpening({ db }: Queries, opening: Opening): Promise<void> {
  await db.insert(tripOpenings).values(opening);
}

export function countOpenings({ db }: Queries, busId: string, since: string): Promise<number> {
  return db.$count(
    tripOpenings,
    and(eq(tripOpenings.busId, busId), gt(tripOpenings.receivedAt, since)),
  );
}

export async function wasLateStart({ db }: Queries, busId: string, id: string): Promise<boolean> {
  const { kind } = tripOpenings;
  const ofStart = and(eq(tripOpenings.busId, busId), eq(tripOpenings.id, id));
  return (await db.$count(tripOpenings, and(ofStart, eq(kind, 'late_start')))) > 0;
}
