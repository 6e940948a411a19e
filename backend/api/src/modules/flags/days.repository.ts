import { DAY_MS, toInstant, type DayFacts, type DaySpan } from '@school-transport/rules';
import type { Direction } from '@school-transport/types';
import { and, between, eq, gte, inArray, isNotNull, isNull, ne, or, sql } from 'drizzle-orm';
import { differenceWith, isEqual } from 'es-toolkit';
import type { StoredSchool } from '../../common/clocked-school';
import type { Queries } from '../../infra/database/database';
import {
  buses,
  busPhones,
  carryOvers,
  flags,
  helpRequests,
  schools,
  trips,
} from '../../infra/database/schema';
import { statement } from '../../infra/database/statement';

export interface EvaluatedSchool {
  school: StoredSchool;
  /** For a school with data from before flags were stored. `at` is null until they first are. */
  carryOver: { schoolId: string; at: string | null } | null;
}

export interface BusVersion {
  id: string;
  number: string;
  version: number;
}

/** Cheap values that change whenever a part of a bus's day must be read again. */
export interface BusStamps {
  id: string;
  /** It changes with the bus's lists. */
  list: string;
  /** `row` is PostgreSQL's own version, which is new after every update of the trip's row. */
  trips: { id: string; row: string; running: boolean }[];
}

const STAMPS = statement<BusStamps>(`
  select b.id,
    concat_ws(' ', (select max(version) from list_changes where bus_id = b.id), (
      select count(*) || ' ' || count(ended_at) from rides
      where bus_id = b.id and coalesce(ended_at, 'infinity') >= $3)) as list,
    array_to_json(array(
      select json_build_object('id', id, 'row', xmin::text, 'running', state = 'in_progress')
      from trips where bus_id = b.id and date = $2 order by started_at, id)) as trips
  from unnest($1::uuid[]) as b (id)`);

// A bus that has changed since it was read, or is about to, is left for the next time.
const MARK_EVALUATED = statement(`
  update trips set flags_stale = false where flags_stale and date = $2 and bus_id in (
    select id from buses
    where (id, version) in (select * from json_to_recordset($1) as seen (id uuid, version bigint))
    for no key update skip locked)`);

export async function schoolIds({ db }: Queries): Promise<string[]> {
  return (await db.select({ id: schools.id }).from(schools)).map(({ id }) => id);
}

export async function readSchool({ db }: Queries, schoolId: string): Promise<EvaluatedSchool> {
  const { id, name, code, city, timezone } = schools;
  const [found] = await db
    .select({ school: { id, name, code, city, timezone }, carryOver: carryOvers })
    .from(schools)
    .leftJoin(carryOvers, eq(carryOvers.schoolId, id))
    .where(eq(id, schoolId));
  return found as EvaluatedSchool;
}

export async function endCarryOver({ db }: Queries, schoolId: string, at: string): Promise<void> {
  await db
    .update(carryOvers)
    .set({ at })
    .where(and(eq(carryOvers.schoolId, schoolId), isNull(carryOvers.at)));
}

/** Earlier days of which a phone has lately said that it holds taps, with no flag for that yet. */
async function newlyHeldDates(tx: Queries, schoolId: string, today: string): Promise<string[]> {
  const lately = toInstant(Date.parse(today) - DAY_MS);
  const heard = await heldRuns(tx, schoolId, lately);
  const held = heard.filter(({ date }) => date < today);
  if (held.length === 0) return [];
  const { busId, date, direction } = flags;
  const flagged = await tx.db
    .select({ busId, date, direction })
    .from(flags)
    .where(
      and(
        eq(flags.schoolId, schoolId),
        inArray(
          date,
          held.map((run) => run.date),
        ),
        eq(flags.kind, 'taps_held'),
        // One that closed as its taps arrived does not cover another phone's.
        or(isNull(flags.closedAt), and(isNotNull(flags.closedBy), gte(flags.closedAt, lately))),
      ),
    );
  return differenceWith(held, flagged, isEqual).map((run) => run.date);
}

/** The dates other than today whose stored flags may be out of date, latest first. */
export async function staleDates(tx: Queries, schoolId: string, today: string): Promise<string[]> {
  const rows = await tx.db
    .selectDistinct({ date: trips.date })
    .from(trips)
    .innerJoin(buses, eq(buses.id, trips.busId))
    .where(and(eq(buses.schoolId, schoolId), sql`${trips.flagsStale}`, ne(trips.date, today)));
  const held = await newlyHeldDates(tx, schoolId, today);
  return [...rows.map(({ date }) => date), ...held].sort().reverse();
}

export async function markEvaluated(tx: Queries, seen: BusVersion[], date: string): Promise<void> {
  await tx.run(MARK_EVALUATED, [JSON.stringify(seen), date]);
}

export function busVersions({ db }: Queries, schoolId: string): Promise<BusVersion[]> {
  const { id, number, version } = buses;
  return db.select({ id, number, version }).from(buses).where(eq(buses.schoolId, schoolId));
}

export function busStamps(
  tx: Queries,
  busIds: string[],
  { date, startsAt }: DaySpan,
): Promise<BusStamps[]> {
  return tx.run(STAMPS, [busIds, date, toInstant(startsAt)]);
}

export function helpRequestsOn(
  { db }: Queries,
  schoolId: string,
  { startsAt, endsAt }: DaySpan,
): Promise<DayFacts['helpRequests']> {
  const { id, busId, tripId, receivedAt } = helpRequests;
  return db
    .select({ id, busId, tripId, receivedAt })
    .from(helpRequests)
    .innerJoin(buses, eq(buses.id, busId))
    .where(
      and(
        eq(buses.schoolId, schoolId),
        between(receivedAt, toInstant(startsAt), toInstant(endsAt)),
      ),
    );
}

/** The runs, of any date, for which a phone has said that it holds taps. */
export async function heldRuns(
  { db }: Queries,
  schoolId: string,
  heardSince?: string,
): Promise<{ busId: string; date: string; direction: Direction }[]> {
  const phones = await db
    .select({ busId: busPhones.busId, held: busPhones.held })
    .from(busPhones)
    .innerJoin(buses, eq(buses.id, busPhones.busId))
    .where(
      and(
        eq(buses.schoolId, schoolId),
        isNotNull(busPhones.held),
        heardSince ? gte(busPhones.heardAt, heardSince) : undefined,
      ),
    );
  return phones.flatMap(({ busId, held }) =>
    (held ?? []).map(({ date, direction }) => ({ busId, date, direction })),
  );
}

/** For a bus that is known to exist. */
export async function schoolOfBus(
  { db }: Queries,
  id: string,
): Promise<{ schoolId: string; busId: string; busNumber: string }> {
  const [bus] = await db
    .select({ schoolId: buses.schoolId, busId: buses.id, busNumber: buses.number })
    .from(buses)
    .where(eq(buses.id, id));
  return bus as NonNullable<typeof bus>;
}
