import {
  and,
  eq,
  inArray,
  isNotNull,
  isNull,
  lt,
  ne,
  not,
  notExists,
  notInArray,
  sql,
} from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Queries } from '../../../infra/database/database';
import * as tables from '../../../infra/database/schema';
import { isOpenAt } from '../../flags/flags.repository';

const { actions, buses, corrections, flags, helpRequests, marks, students } = tables;
const { tripOpenings, tripRiders, trips } = tables;

/** The days that a purge deletes: those before a date, except the days that have an open flag. */
export interface OldDays {
  before: string;
  spared: string[];
}

function isOld(date: SQLWrapper, { before, spared }: OldDays): SQL {
  return and(lt(date, before), notInArray(date, spared)) as SQL;
}

function isOldTrip(days: OldDays): SQL {
  return and(isOld(trips.date, days), ne(trips.state, 'in_progress')) as SQL;
}

export function formerChildren(
  { db }: Queries,
  schoolId: string,
): Promise<{ id: string; name: string }[]> {
  return db
    .select({ id: students.id, name: students.name })
    .from(students)
    .where(and(eq(students.schoolId, schoolId), eq(students.active, false)));
}

/** The days before one that have an open flag, and the children whom any open flag is about. */
export async function stillFlagged(
  { db }: Queries,
  schoolId: string,
  before: string,
): Promise<{ days: string[]; childIds: string[] }> {
  const open = await db
    .select({ date: flags.date, childId: flags.childId })
    .from(flags)
    .where(isOpenAt(schoolId));
  return {
    days: uniq(open.map(({ date }) => date).filter((date) => date < before)).sort(),
    childIds: open.flatMap(({ childId }) => childId ?? []),
  };
}

/** How much of one bus a purge would delete, and the children on the trips that would stay. */
export async function historyOf(
  { db }: Queries,
  busId: string,
  days: OldDays,
): Promise<{ trips: number; records: number; runningTrips: number; stillRecorded: string[] }> {
  const ofBus = eq(trips.busId, busId);
  const tripsThat = (which: SQL) =>
    db.select({ id: trips.id }).from(trips).where(and(ofBus, which));
  const [old, kept] = [tripsThat(isOldTrip(days)), tripsThat(not(isOldTrip(days)))];
  const oldRows = (table: typeof marks | typeof actions): Promise<number> =>
    db.$count(table, inArray(table.tripId, old));
  const children = await db
    .select({ id: sql<string | null>`${sql.raw(tables.RIDER_CHILD)}` })
    .from(tripRiders)
    .where(inArray(tripRiders.tripId, kept))
    .union(db.select({ id: actions.studentId }).from(actions).where(inArray(actions.tripId, kept)));
  const isRunning = and(lt(trips.date, days.before), eq(trips.state, 'in_progress'));
  return {
    trips: await db.$count(trips, and(ofBus, isOldTrip(days))),
    records: (await oldRows(marks)) + (await oldRows(actions)),
    runningTrips: await db.$count(trips, and(ofBus, isRunning)),
    stillRecorded: children.flatMap(({ id }) => id ?? []),
  };
}

/** How many corrections a purge would delete, and the children of those that would stay. */
export async function correctionsOf(
  { db }: Queries,
  schoolId: string,
  days: OldDays,
): Promise<{ count: number; stillRecorded: string[] }> {
  const running = db
    .select()
    .from(trips)
    .where(and(eq(trips.id, corrections.tripId), eq(trips.state, 'in_progress')));
  const goes = and(isOld(corrections.date, days), notExists(running)) as SQL;
  const ofSchool = eq(corrections.schoolId, schoolId);
  const kept = await db
    .selectDistinct({ id: corrections.childId })
    .from(corrections)
    .where(and(ofSchool, not(goes)));
  return {
    count: await db.$count(corrections, and(ofSchool, goes)),
    stillRecorded: kept.flatMap(({ id }) => id ?? []),
  };
}

/** Deletes at most `most` of a locked bus's trips, oldest first, and returns how many. */
export async function deleteOldTrips(
  { db }: Queries,
  busId: string,
  days: OldDays,
  most: number,
): Promise<number> {
  const old = await db
    .select({ id: trips.id })
    .from(trips)
    .where(and(eq(trips.busId, busId), isOldTrip(days)))
    .orderBy(trips.date)
    .limit(most);
  const ids = old.map(({ id }) => id);
  for (const table of [corrections, marks, actions, tripRiders, tripOpenings]) {
    await db.delete(table).where(inArray(table.tripId, ids));
  }
  await db.delete(trips).where(inArray(trips.id, ids));
  return ids.length;
}

/** Deletes what those days hold besides their trips. */
export async function deleteTripless(
  { db }: Queries,
  school: { id: string; timezone: string },
  days: OldDays,
): Promise<void> {
  const [isOurs, hasNoTrip] = [eq(corrections.schoolId, school.id), isNull(corrections.tripId)];
  await db.delete(corrections).where(and(isOurs, hasNoTrip, isOld(corrections.date, days)));
  const fleet = db.select({ id: buses.id }).from(buses).where(eq(buses.schoolId, school.id));
  const askedOn = sql`(${helpRequests.receivedAt} at time zone ${school.timezone})::date`;
  await db
    .delete(helpRequests)
    .where(and(inArray(helpRequests.busId, fleet), isOld(askedOn, days)));
  await db
    .delete(flags)
    .where(and(eq(flags.schoolId, school.id), isNotNull(flags.closedAt), isOld(flags.date, days)));
}

export async function deleteFormerChildren({ db }: Queries, childIds: string[]): Promise<void> {
  await db.delete(students).where(and(inArray(students.id, childIds), eq(students.active, false)));
}
