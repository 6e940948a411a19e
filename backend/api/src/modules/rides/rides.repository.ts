import {
  comingPlans,
  holdLateChange,
  isReason,
  type RosterRide,
  type Schedule,
} from '@school-transport/rules';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { chunk, differenceBy, groupBy, keyBy, uniq } from 'es-toolkit';
import { v7 as timeOrderedId } from 'uuid';
import type { Queries } from '../../infra/database/database';
import { rides, students } from '../../infra/database/schema';
import { statement } from '../../infra/database/statement';
import { lockBuses } from '../boards/versions.repository';
import { storePlans } from '../schedules/plans.repository';
import { readProgress } from './progress.repository';
import { schedulesOfChildren, type Since } from '../schedules/schedules.repository';
import { schoolToday } from '../schedules/school-today';

const CHILDREN_PER_STATEMENT = 1000;

/** A ride as the roster gives it. */
export type NewRide = Omit<RosterRide, 'busNumber' | 'madeAt' | 'endedAt'>;
export type StoredRide = NewRide & { id: string; studentId: string };

/** All of one child's rides. A child who leaves the roster has none. */
export interface ChildRides {
  studentId: string;
  rides: NewRide[];
}

/** Who changes a school's rides or plans, and when. */
export interface Author {
  schoolId: string;
  now: string;
  by: string;
}

const { id, studentId, direction, busId, stopName, stopOrder, firstDay, lastDay, weekdays } = rides;
const COLUMNS = {
  id,
  studentId,
  direction,
  busId,
  stopName,
  stopOrder,
  firstDay,
  lastDay,
  weekdays,
};

// The builder takes several times as long over a district's 40,000 rows.
const INSERT = statement(`
  insert into rides
    (student_id, direction, bus_id, stop_name, stop_order, first_day, last_day, weekdays, made_at)
  select *, $2 from json_to_recordset($1) as given ("studentId" uuid, direction text, "busId" uuid,
    "stopName" text, "stopOrder" int, "firstDay" date, "lastDay" date, weekdays text[])`);

function keyOf(ride: NewRide): string {
  const { direction, busId, stopName, stopOrder, firstDay, lastDay, weekdays } = ride;
  return JSON.stringify([direction, busId, stopName, stopOrder, firstDay, lastDay, weekdays]);
}

/** The rides that are on a school's roster now, those for other dates included. */
export function currentRides({ db }: Queries, schoolId: string): Promise<StoredRide[]> {
  return db
    .select(COLUMNS)
    .from(rides)
    .innerJoin(students, eq(students.id, rides.studentId))
    .where(and(eq(students.schoolId, schoolId), isNull(rides.endedAt)));
}

async function holdLateChanges(
  tx: Queries,
  author: Author,
  before: Schedule[],
  since: Since,
): Promise<void> {
  const ids = before.map((it) => it.studentId);
  const progress = await readProgress(tx, author.schoolId, since.date, ids);
  if (!progress.trips.some((trip) => trip.direction === 'from_school')) return;
  const after = keyBy(await schedulesOfChildren(tx, ids, since), (it) => it.studentId);
  const editor = { ...author, progress, newId: () => timeOrderedId() };
  const added = before.flatMap((was) =>
    holdLateChange(was, after[was.studentId] ?? was, editor, 'import'),
  );
  await storePlans(tx, author, { added, endedIds: [] });
}

async function replaceSome(tx: Queries, author: Author, children: ChildRides[]): Promise<string[]> {
  const { now } = author;
  const ids = children.map((child) => child.studentId);
  const stored = await tx.db
    .select(COLUMNS)
    .from(rides)
    .where(and(sql`${rides.studentId} = any(${sql.param(ids)}::uuid[])`, isNull(rides.endedAt)));
  const storedOf = groupBy(stored, (ride) => ride.studentId);
  const ended = children.flatMap((child) =>
    differenceBy(storedOf[child.studentId] ?? [], child.rides, keyOf),
  );
  const made = children.flatMap(({ studentId, rides }) =>
    differenceBy(rides, storedOf[studentId] ?? [], keyOf).map((ride) => ({ ...ride, studentId })),
  );
  const since = await schoolToday(tx, author.schoolId, Date.parse(now));
  const before = await schedulesOfChildren(tx, uniq(ended.map((ride) => ride.studentId)), since);
  const planned = before.flatMap(({ plans }) => plans.flatMap(({ stop }) => stop ?? []));
  const busIds = uniq([...ended, ...made, ...planned].map((ride) => ride.busId));
  await lockBuses(tx, busIds);
  const endedIds = ended.map((ride) => ride.id);
  await tx.db.update(rides).set({ endedAt: now }).where(inArray(rides.id, endedIds));
  await tx.run(INSERT, [JSON.stringify(made), now]);
  const leavers = new Set(children.filter((it) => it.rides.length === 0).map((it) => it.studentId));
  const theirPlans = before.filter((it) => leavers.has(it.studentId)).flatMap(({ plans }) => plans);
  const notYet = comingPlans(theirPlans, since.date).filter(
    (it) => !isReason(it) || it.lastDay !== since.date,
  );
  await storePlans(tx, author, { added: [], endedIds: notYet.map((plan) => plan.id) });
  await holdLateChanges(tx, author, before, since);
  return busIds;
}

/**
 * Gives each child these rides, and leaves alone any that is the same. A leaver's plans end, and a
 * change that is too late for today's ride home waits until tomorrow.
 * Call it holding the school,
 * and pass the buses that it answers with to `publishRosterChange`.
 */
export async function replaceRides(
  tx: Queries,
  author: Author,
  children: readonly ChildRides[],
): Promise<string[]> {
  const busIds: string[] = [];
  for (const some of chunk(children, CHILDREN_PER_STATEMENT)) {
    busIds.push(...(await replaceSome(tx, author, some)));
  }
  return uniq(busIds);
}
