import {
  concernsOf,
  currentTrip,
  toInstant,
  WATCHED_FOR_MS,
  type TripFacts,
} from '@school-transport/rules';
import type { Bus, BusOverview, ClockedSchool } from '@school-transport/types';
import { clocked, schoolJson, type StoredSchool } from '../../common/clocked-school';
import type { Queries } from '../../infra/database/database';
import { IS_LATE_ACTION } from '../../infra/database/schema/trips';
import { statement, type Statement } from '../../infra/database/statement';

type BusRow = Bus &
  Pick<BusOverview, 'studentCount' | 'hasDriverCode' | 'lastHeardAt'> & { active: boolean };

export interface BusStatus {
  school: ClockedSchool;
  bus: BusRow;
  /** The open trip, today's, and those still watched, oldest first. */
  trips: TripFacts[];
}

/** The two reads that choose some buses of one school, given one id. */
interface Selection {
  school: Statement<{ school: StoredSchool }>;
  buses: Statement<BusRow>;
}

function selection(schoolId: string, busColumn: string): Selection {
  return {
    school: statement(`select ${schoolJson('s')} as school from schools s where id = ${schoolId}`),
    buses: statement(`
      select b.id, b.number, b.route_name as "routeName", b.capacity, b.active,
        b.last_heard_at as "lastHeardAt",
        (select count(*) from students where bus_id = b.id and active) as "studentCount",
        exists (select from driver_codes where bus_id = b.id and revoked_at is null)
          as "hasDriverCode"
      from buses b
      where b.${busColumn} = $1`),
  };
}

const WHOLE_SCHOOL = selection('$1', 'school_id');
const ONE_BUS = selection('(select school_id from buses where id = $1)', 'id');

// Each arm of the union has an index of its own, so earlier days are never read. "offset 0" stops
// the planner from hashing every action ever stored.
const RECENT_TRIPS = statement<TripFacts>(`
  select t.id, t.bus_id as "busId", t.date, t.direction, t.state, t.started_at as "startedAt",
    t.ended_at as "endedAt", t.session_id as "sessionId", t.bus_checked_at as "busCheckedAt",
    t.resumed_at as "resumedAt", 0 as "notRiding", 0 as "leftEarly",
    (select count(*) from trip_riders where trip_id = t.id) as total, m.boarded, m.dropped,
    exists (select from actions where trip_id = t.id and ${IS_LATE_ACTION} offset 0)
      as "hasLateAction"
  from (
    select t.* from unnest($1::uuid[]) as b (id)
    cross join lateral (
      select * from trips where bus_id = b.id and state = 'in_progress'
      union all select * from trips where bus_id = b.id and date = $2
      union all select * from trips where bus_id = b.id and ended_at > $3
    ) t
    union
    select t.* from (select distinct trip_id from actions where ${IS_LATE_ACTION} and received_at > $3) a
    cross join lateral (select * from trips where id = a.trip_id offset 0) t
    where t.bus_id = any($1::uuid[])
  ) t
  cross join lateral (
    select count(*) filter (where kind = 'boarded') as boarded,
      count(*) filter (where kind = 'dropped') as dropped
    from marks where trip_id = t.id and not undone
  ) m
  order by t.started_at`);

async function read(tx: Queries, chosen: Selection, id: string, now: number): Promise<BusStatus[]> {
  const [found] = await tx.run(chosen.school, [id]);
  if (!found) return [];
  const school = clocked(found.school, now);
  const buses = await tx.run(chosen.buses, [id]);
  const statuses = new Map<string, BusStatus>(
    buses.map((bus) => [bus.id, { school, bus, trips: [] }]),
  );
  const recent = [[...statuses.keys()], school.today, toInstant(now - WATCHED_FOR_MS)];
  for (const trip of await tx.run(RECENT_TRIPS, recent)) statuses.get(trip.busId)?.trips.push(trip);
  return [...statuses.values()];
}

export function busesOfSchool(tx: Queries, schoolId: string, now: number): Promise<BusStatus[]> {
  return read(tx, WHOLE_SCHOOL, schoolId, now);
}

export function busWithId(tx: Queries, busId: string, now: number): Promise<BusStatus[]> {
  return read(tx, ONE_BUS, busId, now);
}

/** A bus that has left the roster stays in view for as long as one of its trips does. */
export function isListed({ bus, trips }: BusStatus): boolean {
  return bus.active || trips.length > 0;
}

function counted({ hasLateAction, ...trip }: TripFacts): BusOverview['trip'] {
  return trip;
}

export function overviewOf({ school, bus, trips }: BusStatus, now: number): BusOverview {
  const { active, ...shown } = bus;
  const trip = currentTrip(trips, school.today);
  return {
    ...shown,
    utcOffsetMinutes: school.utcOffsetMinutes,
    trip: trip && counted(trip),
    concerns: trips.flatMap((recent) => concernsOf(recent, bus.lastHeardAt, now)),
  };
}
