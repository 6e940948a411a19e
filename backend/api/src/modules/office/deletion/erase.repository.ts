import {
  and,
  eq,
  exists,
  inArray,
  isNotNull,
  isNull,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { chunk, keyBy } from 'es-toolkit';
import type { Queries } from '../../../infra/database/database';
import * as tables from '../../../infra/database/schema';

const { actions, corrections, flags, marks, plans, rides, students, tripRiders, trips } = tables;

const ROWS_PER_STATEMENT = 1000;

/** A trip that lists the child, or a guest who might be them, or that has a tap on either. */
export interface Trace {
  tripId: string;
  startedAt: string;
  riderId: string | null;
  name: string | null;
  /** False for a guest who was not matched to the child. */
  isChild: boolean;
}

/** The buses that list the child, or that once did: a phone may still hold that list. */
export async function busesListing({ db }: Queries, childId: string): Promise<string[]> {
  const busesIn = (table: typeof rides | typeof plans) =>
    db.select({ busId: table.busId }).from(table).where(eq(table.studentId, childId));
  return (await busesIn(plans).union(busesIn(rides))).flatMap(({ busId }) => busId ?? []);
}

export async function tracesOn({ db }: Queries, busId: string, childId: string): Promise<Trace[]> {
  const trip = { tripId: trips.id, startedAt: trips.startedAt };
  const { studentId, name, guest, matchedTo } = tripRiders;
  const ridersWhere = (which: SQLWrapper) =>
    db
      .select({ ...trip, riderId: studentId, name, guest, matchedTo })
      .from(trips)
      .innerJoin(tripRiders, eq(tripRiders.tripId, trips.id))
      .where(and(eq(trips.busId, busId), which));
  // Each half has an index of its own. With `or`, every rider of every trip would be read.
  const riders = await ridersWhere(eq(studentId, childId)).union(ridersWhere(guest));
  const taps = await db
    .selectDistinct({ ...trip, riderId: actions.studentId, name: actions.guestName })
    .from(trips)
    .innerJoin(actions, eq(actions.tripId, trips.id))
    .where(
      and(eq(trips.busId, busId), or(eq(actions.studentId, childId), isNotNull(actions.guestName))),
    );
  return [
    ...riders.map((rider) => ({ ...rider, isChild: !rider.guest || rider.matchedTo === childId })),
    ...taps.map((tap) => ({ ...tap, isChild: tap.name === null })),
  ];
}

/** The number of a bus whose running trip lists the child, or has one of these traces. */
export async function runningBus(
  { db }: Queries,
  busIds: string[],
  childId: string,
  traces: readonly Trace[] = [],
): Promise<string | undefined> {
  const listed = db
    .select()
    .from(tripRiders)
    .where(and(eq(tripRiders.tripId, trips.id), eq(tripRiders.studentId, childId)));
  const running = await db
    .select({ id: trips.id, number: trips.busNumber, listsChild: exists(listed) })
    .from(trips)
    .where(and(inArray(trips.busId, busIds), eq(trips.state, 'in_progress')));
  return running.find((trip) => trip.listsChild || traces.some(({ tripId }) => tripId === trip.id))
    ?.number;
}

/** True of the rows whose trip and rider are those of one of these traces. */
function isTraced(tripId: PgColumn, riderId: PgColumn, traces: readonly Trace[]): SQL {
  const tripIds = sql.param(traces.map((trace) => trace.tripId));
  const riderIds = sql.param(traces.map((trace) => trace.riderId));
  return sql`(${tripId}, ${riderId}) in (select * from unnest(${tripIds}::uuid[], ${riderIds}::uuid[]))`;
}

function correctionsAbout(schoolId: string, childId: string): SQL | undefined {
  const isAbout = or(eq(corrections.childId, childId), eq(corrections.riderId, childId));
  return and(eq(corrections.schoolId, schoolId), isAbout);
}

/** What an erasure's preview counts. `traces` are the child's own. */
export async function countStored(
  { db }: Queries,
  schoolId: string,
  childId: string,
  traces: readonly Trace[],
): Promise<{ records: number; corrections: number; openFlags: number }> {
  const taps = (table: typeof marks | typeof actions): Promise<number> =>
    db.$count(table, isTraced(table.tripId, table.studentId, traces));
  return {
    records: (await taps(marks)) + (await taps(actions)),
    corrections: await db.$count(corrections, correctionsAbout(schoolId, childId)),
    openFlags: await db.$count(flags, and(eq(flags.childId, childId), isNull(flags.closedAt))),
  };
}

/** Each tap leaves only its id, so that a phone which sends it again is answered as for any repeat. */
export async function deleteFromTrips({ db }: Queries, traces: readonly Trace[]): Promise<void> {
  const tripOf = keyBy(traces, ({ tripId }) => tripId);
  await db.delete(corrections).where(isTraced(corrections.tripId, corrections.riderId, traces));
  for (const table of [actions, marks]) {
    const taps = await db
      .delete(table)
      .where(isTraced(table.tripId, table.studentId, traces))
      .returning({ tripId: table.tripId, id: table.id });
    const stubs = taps.map((tap) => {
      const at = (tripOf[tap.tripId] as Trace).startedAt;
      return {
        ...tap,
        action: 'erased',
        outcome: 'applied',
        tappedAt: at,
        receivedAt: at,
      } as const;
    });
    for (const some of chunk(stubs, ROWS_PER_STATEMENT)) {
      await db.insert(actions).values(some).onConflictDoNothing();
    }
  }
  await db.delete(tripRiders).where(isTraced(tripRiders.tripId, tripRiders.studentId, traces));
  await db
    .update(trips)
    .set({ flagsStale: true })
    .where(inArray(trips.id, Object.keys(tripOf)));
}

/** From here on, no trip gains the child. */
export async function withdrawChild({ db }: Queries, childId: string): Promise<void> {
  for (const table of [rides, plans]) await db.delete(table).where(eq(table.studentId, childId));
  await db.update(students).set({ active: false }).where(eq(students.id, childId));
}

/** False if the child is on the roster again. */
export async function deleteChild(
  { db }: Queries,
  schoolId: string,
  childId: string,
): Promise<boolean> {
  await db.delete(corrections).where(correctionsAbout(schoolId, childId));
  const isWithdrawn = and(eq(students.id, childId), eq(students.active, false));
  return (await db.delete(students).where(isWithdrawn)).rowCount === 1;
}
