import { byStopThenName } from '@school-transport/rules';
import type { BusOverview, RefusedAction, RosterEntry, Trip } from '@school-transport/types';
import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';

// Read by trip alone: with the child named too, the planner may walk each child's whole history.
const STANDING_MARKS = `
  select student_id, max(marked_at) filter (where kind = 'boarded') as boarded_at,
    max(marked_at) filter (where kind = 'dropped') as dropped_at
  from marks where trip_id = $2 and not undone
  group by student_id`;

// A child who has since left the bus's list is shown as the trip recorded them.
const CHILDREN = statement<Omit<RosterEntry, 'refused'>>(`
  select coalesce(s.id, r.student_id) as id, coalesce(s.name, r.name) as name,
    coalesce(s.class_section, r.class_section) as "classSection",
    coalesce(s.stop_name, r.stop_name) as "stopName",
    coalesce(s.stop_order, r.stop_order) as "stopOrder",
    m.boarded_at as "boardedAt", m.dropped_at as "droppedAt",
    ($2::uuid is null or r.student_id is not null) as "onTrip"
  from (select * from students where bus_id = $1 and active) s
  full join (select * from trip_riders where trip_id = $2) r on r.student_id = s.id
  left join (${STANDING_MARKS}) m on m.student_id = r.student_id`);

// "offset 0" keeps the planner to one index look-up for each trip, with or without statistics.
const REFUSED = statement<RefusedAction & { studentId: string }>(`
  select a.id, a.student_id as "studentId", t.direction, a.action, a.reason, a.tapped_at as at
  from unnest($1::uuid[], $2::text[]) as t (id, direction)
  cross join lateral (
    select * from actions where trip_id = t.id and outcome = 'refused' offset 0
  ) a
  order by a.received_at, a.tapped_at`);

/** The bus's children, with their marks on its trip and their refusals on any of `recent`. */
export async function rosterEntries(
  tx: Queries,
  bus: BusOverview,
  recent: Trip[],
): Promise<RosterEntry[]> {
  const children = await tx.run(CHILDREN, [bus.id, bus.trip?.id]);
  const entries = new Map<string, RosterEntry>(
    children.map((child) => [child.id, { ...child, refused: [] }]),
  );
  const trips = [recent.map(({ id }) => id), recent.map(({ direction }) => direction)];
  for (const { studentId, ...action } of await tx.run(REFUSED, trips)) {
    entries.get(studentId)?.refused.push(action);
  }
  return [...entries.values()].sort(byStopThenName);
}
