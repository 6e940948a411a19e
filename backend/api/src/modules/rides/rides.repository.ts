import {
  comingPlans,
  holdLateChange,
  isReason,
  type RosterRide,
  type Schedule,
} from '@school-transport/rules';
import { chunk, keyBy } from 'es-toolkit';
import { v7 as timeOrderedId } from 'uuid';
import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';
import { storePlans } from '../schedules/plans.repository';
import { readProgress } from './progress.repository';
import { schedulesOfChildren, type Since } from '../schedules/schedules.repository';
import { schoolToday } from '../schedules/school-today';

const CHILDREN_PER_STATEMENT = 1000;

/** A ride as the roster gives it. */
export type NewRide = Omit<RosterRide, 'busNumber' | 'madeAt' | 'endedAt'>;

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

const RIDE = 'student_id, direction, bus_id, stop_name, stop_order, first_day, last_day, weekdays';

// Raw SQL: the builder takes several times as long over a district's 40,000 rows. Rides are
// compared as text, because PostgreSQL then always uses a hash, and two nulls count as equal.
const REPLACE = statement(`
  with given as (
    select * from json_to_recordset($2) as given ("studentId" uuid, direction text, "busId" uuid,
      "stopName" text, "stopOrder" int, "firstDay" date, "lastDay" date, weekdays text[])),
  ended as (
    update rides set ended_at = $3
    where student_id = any($1::uuid[]) and ended_at is null
      and (${RIDE})::text not in (select given::text from given))
  insert into rides (${RIDE}, made_at)
  select *, $3 from (
    select * from given
    except select ${RIDE} from rides where student_id = any($1::uuid[]) and ended_at is null) made`);

const idsOf = (children: ChildRides[]): string[] => children.map(({ studentId }) => studentId);

async function endLeaversPlans(
  tx: Queries,
  author: Author,
  leavers: ChildRides[],
  since: Since,
): Promise<void> {
  if (leavers.length === 0) return;
  const plans = (await schedulesOfChildren(tx, idsOf(leavers), since)).flatMap((it) => it.plans);
  const notYet = comingPlans(plans, since.date).filter(
    (it) => !isReason(it) || it.lastDay !== since.date,
  );
  await storePlans(tx, author, { added: [], endedIds: notYet.map((plan) => plan.id) });
}

async function holdLateChanges(
  tx: Queries,
  author: Author,
  before: Schedule[],
  since: Since,
): Promise<void> {
  const ids = before.map((it) => it.studentId);
  const progress = await readProgress(tx, author.schoolId, since.date, ids);
  const after = keyBy(await schedulesOfChildren(tx, ids, since), (it) => it.studentId);
  const editor = { ...author, progress, newId: () => timeOrderedId() };
  const added = before.flatMap((was) =>
    holdLateChange(was, after[was.studentId] ?? was, editor, 'import'),
  );
  await storePlans(tx, author, { added, endedIds: [] });
}

/**
 * Gives each child these rides, and leaves alone any that is the same. A leaver's plans end, and a
 * change that is too late for today's ride home waits until tomorrow. Call it holding the school
 * and every bus of these children's rides and plans, and pass those to `publishRosterChange`.
 */
export async function replaceRides(
  tx: Queries,
  author: Author,
  children: readonly ChildRides[],
): Promise<void> {
  if (children.length === 0) return;
  const { schoolId, now } = author;
  await tx.keepToIndexes();
  const since = await schoolToday(tx, schoolId, Date.parse(now));
  const { trips } = await readProgress(tx, schoolId, since.date, []);
  const canBeLate = trips.some(({ direction }) => direction === 'from_school');
  for (const some of chunk(children, CHILDREN_PER_STATEMENT)) {
    const before = canBeLate && (await schedulesOfChildren(tx, idsOf(some), since));
    const given = some.flatMap(({ studentId, rides }) =>
      rides.map((ride) => ({ studentId, ...ride })),
    );
    await tx.run(REPLACE, [idsOf(some), JSON.stringify(given), now]);
    const leavers = some.filter(({ rides }) => rides.length === 0);
    await endLeaversPlans(tx, author, leavers, since);
    if (before) await holdLateChanges(tx, author, before, since);
  }
}
