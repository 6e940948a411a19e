import {
  childState,
  type ChildProgress,
  type Progress,
  type StatedRecord,
} from '@school-transport/rules';
import { and, eq, exists, ne } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { buses, marks, RIDER_CHILD, trips } from '../../infra/database/schema';
import { statement } from '../../infra/database/statement';
import { RECORD_JSON } from '../boards/json-shapes';

// Raw SQL: the lateral join and `offset 0` force one index look-up for each child. The planner has
// no statistics for today's rows, and would otherwise scan them.
const RECORDS = statement<{ studentId: string; tripId: string; records: StatedRecord[] }>(`
  select child as "studentId", r.trip_id as "tripId", array_to_json(array(
    select ${RECORD_JSON} from marks m
    where (trip_id, student_id) = (r.trip_id, r.student_id) and not undone)) as records
  from unnest($1::uuid[]) as child cross join lateral (
    select trip_id, student_id from trip_riders where date = $2 and ${RIDER_CHILD} = child offset 0) r`);

/** A school's trips of today, and what they say of these children. */
export async function readProgress(
  queries: Queries,
  schoolId: string,
  today: string,
  studentIds: string[],
): Promise<Progress> {
  const { db } = queries;
  const { id, busId, direction, state } = trips;
  const drops = db
    .select({ id: marks.id })
    .from(marks)
    .where(and(eq(marks.tripId, id), eq(marks.kind, 'dropped'), eq(marks.undone, false)));
  const todays = await db
    .select({ id, busId, direction, state, hasDrop: exists(drops).mapWith(Boolean) })
    .from(buses)
    .innerJoin(trips, and(eq(busId, buses.id), eq(trips.date, today), ne(state, 'void')))
    .where(eq(buses.schoolId, schoolId));
  const byId = new Map(todays.map((trip) => [trip.id, trip]));
  const children = new Map<string, ChildProgress[]>();
  const found = todays.length > 0 ? await queries.run(RECORDS, [studentIds, today]) : [];
  for (const { studentId, tripId, records } of found) {
    const trip = byId.get(tripId);
    if (!trip) continue;
    const recorded = {
      busId: trip.busId,
      direction: trip.direction,
      status: childState(trip, records).status,
    };
    children.set(studentId, [...(children.get(studentId) ?? []), recorded]);
  }
  return { today, trips: todays, children };
}
