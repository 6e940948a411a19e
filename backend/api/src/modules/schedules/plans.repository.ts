import { busesOf, type NamedSchedule, type PlanChange } from '@school-transport/rules';
import type { Bus, OfficePlan, Plan } from '@school-transport/types';
import { and, eq, inArray, isNull, lt, min, or, sql, type SQL } from 'drizzle-orm';
import { chunk, keyBy } from 'es-toolkit';
import { utcOffsetMinutes } from '../../common/school-clock';
import type { Queries } from '../../infra/database/database';
import {
  buses,
  flags,
  listChanges,
  plans,
  rides,
  students,
  transporters,
} from '../../infra/database/schema';
import {
  PLAN_JSON,
  schedulesOfChildren,
  schedulesOfSchool,
  type Since,
} from './schedules.repository';
import { startOfDay } from './school-today';

const PLANS_PER_STATEMENT = 1000;

export async function namedSchedules(
  queries: Queries,
  schoolId: string,
  since: Since,
): Promise<NamedSchedule[]> {
  const { id, name, classSection } = students;
  const children = await queries.db
    .select({ id, name, classSection })
    .from(students)
    .where(eq(students.schoolId, schoolId));
  const named = keyBy(children, (child) => child.id);
  return (await schedulesOfSchool(queries, schoolId, since)).flatMap((schedule) => {
    const child = named[schedule.studentId];
    return child ? { name: child.name, classSection: child.classSection, ...schedule } : [];
  });
}

export function activeBuses({ db }: Queries, schoolId: string): Promise<Bus[]> {
  const { id, number, routeName, capacity } = buses;
  return db
    .select({ id, number, routeName, capacity })
    .from(buses)
    .where(and(eq(buses.schoolId, schoolId), eq(buses.active, true)));
}

export async function findStudent(
  { db }: Queries,
  schoolId: string,
  by: 'id' | 'externalId',
  value: string,
): Promise<{ id: string; active: boolean } | undefined> {
  const [student] = await db
    .select({ id: students.id, active: students.active })
    .from(students)
    .where(and(eq(students.schoolId, schoolId), eq(students[by], value)));
  return student;
}

export async function emailOf({ db }: Queries, transporterId: string): Promise<string> {
  const [account] = await db
    .select({ email: transporters.email })
    .from(transporters)
    .where(eq(transporters.id, transporterId));
  return account?.email ?? '';
}

async function plansWhere(
  { db }: Queries,
  schoolId: string,
  condition: SQL | undefined,
): Promise<OfficePlan[]> {
  const { externalId, name: studentName, classSection } = students;
  const rows = await db
    .select({ plan: sql<Plan>`${sql.raw(PLAN_JSON)}`, externalId, studentName, classSection })
    .from(students)
    .innerJoin(sql`${plans} x`, sql`x.student_id = ${students.id}`)
    .where(and(eq(students.schoolId, schoolId), condition));
  return rows.map(({ plan, ...child }) => ({ ...plan, ...child }));
}

export async function findPlan(
  queries: Queries,
  schoolId: string,
  id: string,
): Promise<OfficePlan | undefined> {
  return (await plansWhere(queries, schoolId, sql`x.id = ${id}`))[0];
}

export function plansFrom(
  queries: Queries,
  schoolId: string,
  today: string,
  studentId?: string,
): Promise<OfficePlan[]> {
  const ofChild = studentId === undefined ? undefined : eq(students.id, studentId);
  return plansWhere(
    queries,
    schoolId,
    and(ofChild, sql`coalesce(x.last_day, 'infinity') >= ${today}`),
  );
}

export async function isPlanStored({ db }: Queries, id: string): Promise<boolean> {
  return (await db.$count(plans, eq(plans.id, id))) > 0;
}

export async function storePlans(
  { db }: Queries,
  { now, by }: { now: string; by: string },
  { added, endedIds }: Omit<PlanChange, 'warnings'>,
): Promise<void> {
  for (const ids of chunk(endedIds, PLANS_PER_STATEMENT)) {
    await db.update(plans).set({ endedAt: now, endedBy: by }).where(inArray(plans.id, ids));
  }
  for (const some of chunk(added, PLANS_PER_STATEMENT)) {
    await db.insert(plans).values(some.map(({ stop, ...plan }) => ({ ...plan, ...stop })));
  }
}

/** Ends the plans for any of these buses that has left the roster, and gives their children's buses. */
export async function endPlansOfRemovedBuses(
  queries: Queries,
  busIds: string[],
  now: string,
): Promise<string[]> {
  const { db } = queries;
  const removed = db
    .select({ id: buses.id })
    .from(buses)
    .where(and(inArray(buses.id, busIds), eq(buses.active, false)));
  const ended = await db
    .update(plans)
    .set({ endedAt: now, endedBy: 'Roster import' })
    .where(and(inArray(plans.busId, removed), eq(plans.kind, 'assigned'), isNull(plans.endedAt)))
    .returning({ studentId: plans.studentId });
  if (ended.length === 0) return [];
  const ids = ended.map(({ studentId }) => studentId);
  const schedules = await schedulesOfChildren(queries, ids, { at: 'infinity', date: '-infinity' });
  return schedules.flatMap(busesOf);
}

/** Deletes the rides and plans that were over before a date, and before any day with an open flag. */
export async function deleteOldSchedules(
  { db }: Queries,
  { schoolId, timezone }: { schoolId: string; timezone: string },
  before: string,
): Promise<void> {
  const [flagged] = await db
    .select({ date: min(flags.date) })
    .from(flags)
    .where(and(eq(flags.schoolId, schoolId), isNull(flags.closedAt), lt(flags.date, before)));
  const date = flagged?.date ?? before;
  const { at } = startOfDay(date, utcOffsetMinutes(timezone, Date.parse(date)));
  const children = db
    .select({ id: students.id })
    .from(students)
    .where(eq(students.schoolId, schoolId));
  const fleet = db.select({ id: buses.id }).from(buses).where(eq(buses.schoolId, schoolId));
  await db
    .delete(plans)
    .where(
      and(inArray(plans.studentId, children), or(lt(plans.lastDay, date), lt(plans.endedAt, at))),
    );
  await db.delete(rides).where(and(inArray(rides.studentId, children), lt(rides.endedAt, at)));
  await db
    .delete(listChanges)
    .where(and(inArray(listChanges.busId, fleet), lt(listChanges.at, at)));
}
