import { byStopThenName } from '@school-transport/rules';
import type { BusOverview, RefusedAction, RosterEntry, Trip } from '@school-transport/types';
import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';

type Child = Omit<RosterEntry, 'undropped' | 'refused'>;
type OfChild<Event> = Event & { studentId: string };

// Read by trip alone: with the child named too, the planner may walk each child's whole history.
const standingMarksOf = (tripId: string): string => `
  select student_id, max(marked_at) filter (where kind = 'boarded') as boarded_at,
    max(marked_at) filter (where kind = 'dropped') as dropped_at
  from marks where trip_id = ${tripId} and not undone
  group by student_id`;

// A child who has since left the bus's list is shown as the trip recorded them.
const CHILDREN = statement<Child>(`
  select coalesce(s.id, r.student_id) as id, coalesce(s.name, r.name) as name,
    coalesce(s.class_section, r.class_section) as "classSection",
    coalesce(s.stop_name, r.stop_name) as "stopName",
    coalesce(s.stop_order, r.stop_order) as "stopOrder",
    m.boarded_at as "boardedAt", m.dropped_at as "droppedAt",
    ($2::uuid is null or r.student_id is not null) as "onTrip", s.id is not null as "onList"
  from (select * from students where bus_id = $1 and active) s
  full join (select * from trip_riders where trip_id = $2) r on r.student_id = s.id
  left join (${standingMarksOf('$2')}) m on m.student_id = r.student_id`);

// "offset 0" keeps the planner to one index look-up for each trip, with or without statistics.
const REFUSED = statement<OfChild<RefusedAction>>(`
  select a.id, t.id as "tripId", a.student_id as "studentId", t.direction, a.action,
    a.reason, a.tapped_at as at
  from unnest($1::uuid[], $2::text[]) as t (id, direction)
  cross join lateral (
    select * from actions where trip_id = t.id and outcome = 'refused' offset 0
  ) a
  order by a.received_at, a.tapped_at`);

const UNDROPPED = statement<OfChild<RosterEntry['undropped'][number]>>(`
  select t.id as "tripId", m.student_id as "studentId", m.boarded_at as "boardedAt"
  from unnest($1::uuid[]) as t (id)
  cross join lateral (${standingMarksOf('t.id')}) m
  where m.dropped_at is null`);

// Only riders are named: a refused action may hold any id, even that of another school's child.
const FORMER_RIDERS = statement<Child>(`
  select distinct on (student_id) student_id as id, name, class_section as "classSection",
    stop_name as "stopName", stop_order as "stopOrder",
    null as "boardedAt", null as "droppedAt", false as "onTrip", false as "onList"
  from trip_riders where trip_id = any($1::uuid[]) and student_id = any($2::uuid[])`);

/** The bus's children, and whoever else has no drop or has a refusal on one of `recent`. */
export async function rosterEntries(
  tx: Queries,
  bus: BusOverview,
  recent: Trip[],
): Promise<RosterEntry[]> {
  const tripIds = recent.map(({ id }) => id);
  const flagged = bus.concerns.filter(({ kind }) => kind === 'child_not_dropped');
  const children = await tx.run(CHILDREN, [bus.id, bus.trip?.id]);
  const refused = await tx.run(REFUSED, [tripIds, recent.map(({ direction }) => direction)]);
  const undropped = await tx.run(UNDROPPED, [flagged.map(({ tripId }) => tripId)]);

  const absent = new Set([...refused, ...undropped].map(({ studentId }) => studentId));
  for (const { id } of children) absent.delete(id);
  if (absent.size > 0) children.push(...(await tx.run(FORMER_RIDERS, [tripIds, [...absent]])));

  const entries = new Map<string, RosterEntry>(
    children.map((child) => [child.id, { ...child, undropped: [], refused: [] }]),
  );
  for (const { studentId, ...action } of refused) entries.get(studentId)?.refused.push(action);
  for (const { studentId, ...ride } of undropped) entries.get(studentId)?.undropped.push(ride);
  return [...entries.values()].sort(byStopThenName);
}
