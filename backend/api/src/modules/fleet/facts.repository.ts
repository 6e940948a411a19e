import {
  readSchool,
  type ChildFacts,
  type Reading,
  type RiderFacts,
  type TripFacts,
  type WantedDay,
} from '@school-transport/rules';
import type { Queries } from '../../infra/database/database';
import { AWAITS_REVIEW, RIDER_CHILD } from '../../infra/database/schema/trips';
import { isoText, statement } from '../../infra/database/statement';
import { linesOfDays } from '../corrections/corrections.repository';
import { secondedSql } from '../trips/ledger.repository';
import { addOtherTrips, type Groundwork } from './groundwork.repository';

export interface Wanted {
  days: WantedDay[];
  /** The trips whose guests and waiting refusals are needed, whomever they name. */
  tripIds: string[];
  /** Also the refusals that wait for nobody, of those trips and of the children in `days`. */
  everyRefusal?: boolean;
}

const RIDERS = statement<{ tripId: string; rider: RiderFacts }>(`
  with wanted as (
    select r.* from unnest($1::date[], $2::uuid[]) as w (day, child)
    cross join lateral (
      select * from trip_riders where date = w.day and ${RIDER_CHILD} = w.child offset 0) r
    union
    select r.* from unnest($3::uuid[]) as t (id)
    cross join lateral (select * from trip_riders where trip_id = t.id and guest offset 0) r
  )
  select trip_id as "tripId", json_strip_nulls(json_build_object(
      'id', student_id, 'name', name, 'classSection', class_section, 'stopName', stop_name,
      'stopOrder', stop_order, 'guest', nullif(guest, false), 'matchedTo', matched_to)) as rider
  from wanted`);

const RECORD = `json_strip_nulls(json_build_object(
  'id', id, 'tripId', trip_id, 'studentId', student_id, 'kind', kind,
  'markedAt', ${isoText('marked_at')}, 'tappedAt', ${isoText('tapped_at')}, 'undone', undone,
  'correctionId', correction_id, 'setAsideBy', set_aside_by, 'untimed', nullif(untimed, false),
  'markedBy', marked_by))`;

const REFUSAL_JSON = `json_strip_nulls(json_build_object(
  'id', id, 'action', action, 'studentId', student_id, 'markId', mark_id, 'guestName', guest_name,
  'markedBy', marked_by, 'reason', reason, 'review', review, 'declinedBy', declined_by,
  'sessionId', session_id, 'seconded', case when action = 'undo' then exists (
    select from marks m
    where trip_id = tap.trip_id and id = tap.mark_id and ${secondedSql('m', 'tap.session_id')}) end,
  'tappedAt', ${isoText('tapped_at')}, 'receivedAt', ${isoText('received_at')}))`;

// Each arm of `records` has an index, so the marks of the trip's other children are never read.
const CONTENTS = statement<
  { tripId: string } & Pick<TripFacts, 'records' | 'refusals' | 'firstDropAt'>
>(`
  select t.id as "tripId",
    case when t.running then (
      select min(marked_at) from marks where trip_id = t.id and kind = 'dropped' and not undone
    ) end as "firstDropAt",
    array_to_json(array(
      select ${RECORD} from (
        select * from marks where trip_id = t.id and student_id = any(t.riders) and not undone
        union all
        select * from marks where trip_id = t.id and student_id = any(t.riders) and undone) m
      order by received_at, tapped_at, undone desc, kind)) as records,
    array_to_json(array(
      select ${REFUSAL_JSON} from actions tap
      where trip_id = t.id and outcome = 'refused'
        and (${AWAITS_REVIEW} or ($2 and (t.examined or student_id = any(t.riders))))
      order by received_at, place, tapped_at)) as refusals
  from json_to_recordset($1) as t (id uuid, riders uuid[], examined boolean, running boolean)`);

const seat = (prefix: string): string => `case when ${prefix}bus_id is not null then
  json_build_object(
    'busId', ${prefix}bus_id, 'stopName', ${prefix}stop_name, 'stopOrder', ${prefix}stop_order) end`;

// A refused action may hold any id, even that of another school's child.
const CHILDREN = statement<ChildFacts>(`
  select s.id, name, class_section as "classSection", external_id as "externalId",
    active as "onRoster",
    json_build_object('to_school', ${seat('')}, 'from_school', ${seat('pm_')}) as seats
  from unnest($2::uuid[]) as wanted (id)
  cross join lateral (select * from students where id = wanted.id offset 0) s
  where s.school_id = $1`);

/** Fills the groundwork's trips with what is wanted of them, and reads the result. */
export async function readChildren(
  tx: Queries,
  groundwork: Groundwork,
  { days, tripIds, everyRefusal = false }: Wanted,
): Promise<Reading> {
  const { school, trips } = groundwork;
  const childIds = days.map(({ childId }) => childId);
  const riders = await tx.run(RIDERS, [days.map(({ date }) => date), childIds, tripIds]);
  const children = await tx.run(CHILDREN, [school.id, [...new Set(childIds)]]);
  const seats = children.flatMap((child) => Object.values(child.seats));
  const listing = [...seats, ...groundwork.delistings].flatMap((seat) => seat?.busId ?? []);
  await addOtherTrips(tx, groundwork, [...tripIds, ...riders.map(({ tripId }) => tripId)], listing);
  const tripWithId = new Map(trips.map((trip) => [trip.id, trip]));
  for (const { tripId, rider } of riders) tripWithId.get(tripId)?.riders.push(rider);

  const examined = new Set(tripIds);
  const read = trips
    .filter(({ id, riders }) => riders.length > 0 || examined.has(id))
    .map(({ id, riders, state, direction }) => ({
      id,
      riders: riders.map((rider) => rider.id),
      examined: examined.has(id),
      running: state === 'in_progress' && direction === 'from_school',
    }));
  for (const { tripId, ...contents } of await tx.run(CONTENTS, [
    JSON.stringify(read),
    everyRefusal,
  ])) {
    Object.assign(tripWithId.get(tripId) ?? {}, contents);
  }

  const weights = new Map(
    days.flatMap((day) => (day.standsFor ? [[day.childId, day.standsFor]] : [])),
  );
  for (const child of children) child.standsFor = weights.get(child.id);
  const dates = new Set([school.today, ...[...trips, ...days].map(({ date }) => date)]);
  const named = [
    ...childIds,
    ...riders.filter(({ rider }) => rider.guest).map(({ rider }) => rider.id),
  ];
  const corrections = await linesOfDays(tx, school.id, [...dates], [...new Set(named)]);
  return readSchool({ ...groundwork, children, corrections });
}
