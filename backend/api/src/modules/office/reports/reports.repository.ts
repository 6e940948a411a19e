import type { ReportRange, RidersRow } from '@school-transport/types';
import { and, between, desc, eq, getTableColumns, ne, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queries } from '../../../infra/database/database';
import * as tables from '../../../infra/database/schema';

const { buses, corrections, flags, marks, students, transporters, tripRiders, trips } = tables;

type Scope = Pick<ReportRange, 'from' | 'to'> & { schoolId: string };

function madeIn({ schoolId, from, to }: Scope): SQL | undefined {
  return and(eq(buses.schoolId, schoolId), between(trips.date, from, to), ne(trips.state, 'void'));
}

export function boardingsByDay({ db }: Queries, scope: Scope): Promise<RidersRow[]> {
  const standing = and(eq(marks.tripId, trips.id), eq(marks.kind, 'boarded'), not(marks.undone));
  const going = (direction: string): SQL<number | null> =>
    sql`max(${db.$count(marks, standing)}) filter (where ${trips.direction} = ${direction})`;
  return db
    .select({
      date: trips.date,
      bus: buses.number,
      route: buses.routeName,
      seats: buses.capacity,
      to_school: going('to_school'),
      from_school: going('from_school'),
    })
    .from(trips)
    .innerJoin(buses, eq(buses.id, trips.busId))
    .where(madeIn(scope))
    .groupBy(buses.id, trips.date);
}

export type CheckedTrip = Pick<
  typeof trips.$inferSelect,
  'date' | 'direction' | 'timezone' | 'endedAt' | 'busCheckedAt' | 'busCheckedBy' | 'state' | 'id'
> & { bus: string };

export function tripChecks({ db }: Queries, scope: Scope): Promise<CheckedTrip[]> {
  const { id, date, direction, state, timezone, endedAt, busCheckedAt, busCheckedBy } = trips;
  const check = { busCheckedAt, busCheckedBy };
  return db
    .select({ id, date, direction, state, timezone, endedAt, ...check, bus: buses.number })
    .from(trips)
    .innerJoin(buses, eq(buses.id, trips.busId))
    .where(madeIn(scope));
}

export type AnsweredFlag = typeof flags.$inferSelect & {
  bus: string;
  child: string | null;
  acknowledger: string | null;
  closer: string | null;
  note: string | null;
};

/** In the order in which they opened. */
export async function flagsAndAnswers(
  { db }: Queries,
  { schoolId, from, to }: Scope,
  kind?: AnsweredFlag['kind'],
): Promise<AnsweredFlag[]> {
  const acknowledger = alias(transporters, 'acknowledger');
  const closer = alias(transporters, 'closer');
  const note = db
    .select({ note: corrections.note })
    .from(corrections)
    .where(
      and(
        eq(corrections.schoolId, flags.schoolId),
        eq(corrections.at, flags.closedAt),
        eq(corrections.transporterId, flags.closedBy),
        eq(corrections.busId, flags.busId),
      ),
    )
    .orderBy(desc(sql`${corrections.riderId} is not distinct from ${flags.riderId}`))
    .limit(1);
  return db
    .select({
      ...getTableColumns(flags),
      bus: buses.number,
      child: sql<string | null>`coalesce(${students.name}, ${tripRiders.name})`,
      acknowledger: acknowledger.email,
      closer: closer.email,
      note: sql<string | null>`${note}`,
    })
    .from(flags)
    .innerJoin(buses, eq(buses.id, flags.busId))
    .leftJoin(students, eq(students.id, flags.childId))
    .leftJoin(
      tripRiders,
      and(eq(tripRiders.tripId, flags.tripId), eq(tripRiders.studentId, flags.riderId)),
    )
    .leftJoin(acknowledger, eq(acknowledger.id, flags.acknowledgedBy))
    .leftJoin(closer, eq(closer.id, flags.closedBy))
    .where(
      and(
        eq(flags.schoolId, schoolId),
        between(flags.date, from, to),
        kind && eq(flags.kind, kind),
      ),
    )
    .orderBy(flags.date, flags.openedAt, flags.id);
}
