import {
  addDays,
  readSchool,
  turnsOnRounds,
  type Reading,
  type WantedDay,
} from '@school-transport/rules';
import type { Queries } from '../../infra/database/database';
import { AWAITS_REVIEW, RIDER_CHILD } from '../../infra/database/schema/trips';
import { statement } from '../../infra/database/statement';
import { correctedOn } from './briefs.repository';
import { readChildren, type Wanted } from './facts.repository';
import {
  addOtherTrips,
  addWatchedTrips,
  readGroundwork,
  watchedDates,
  type Groundwork,
  type SchoolBus,
} from './groundwork.repository';
import { readRounds } from './rounds.repository';

// Each function here reads the part of a school that one kind of question needs.

const NAMED_BY_TRIPS = statement<WantedDay>(`
  select distinct t.date, named.child as "childId" from json_to_recordset($1) as t (id uuid, date date)
  cross join lateral (
    select ${RIDER_CHILD} as child from trip_riders where trip_id = t.id
    union all
    select student_id from actions where trip_id = t.id and ${AWAITS_REVIEW}
  ) named where child is not null`);

const OF_BUS = statement<WantedDay>(`
  select date, id as "childId" from unnest($3::date[]) as date, (
    select id from students where bus_id = $2 and active
    union
    select id from students where pm_bus_id = $2 and active) listed
  union
  select date, child_id from corrections
  where school_id = $1 and date = any($3::date[]) and bus_id = $2 and child_id is not null`);

const WAITING_ON = statement<{ id: string }>(`
  select distinct trip_id as id from actions where ${AWAITS_REVIEW} and student_id = any($1::uuid[])`);

const ids = (items: { id: string }[]): string[] => items.map(({ id }) => id);

function namedBy(tx: Queries, trips: { id: string; date: string }[]): Promise<WantedDay[]> {
  return tx.run(NAMED_BY_TRIPS, [JSON.stringify(trips.map(({ id, date }) => ({ id, date })))]);
}

/** Every child of today and of an open trip, by name. Earlier days' flags are left out. */
export async function readEveryoneToday(tx: Queries, groundwork: Groundwork): Promise<Reading> {
  const { id, today } = groundwork.school;
  const trips = (await addWatchedTrips(tx, groundwork)).filter(
    ({ date, state }) => date === today || state === 'in_progress',
  );
  const days = [...(await namedBy(tx, trips)), ...(await correctedOn(tx, id, [today]))];
  return readChildren(tx, groundwork, { days, tripIds: ids(trips) });
}

/** What a correction names, besides what the bus has in view. */
export interface Named {
  tripId?: string | null;
  childId?: string | null;
  date?: string;
}

/** All of one bus's children and flags. */
export async function readBus(
  tx: Queries,
  { schoolId, busId }: SchoolBus,
  now: number,
  { tripId, childId, date }: Named = {},
): Promise<Reading> {
  const groundwork = await readGroundwork(tx, schoolId, now, [busId]);
  const { today } = groundwork.school;
  const watched = await addWatchedTrips(tx, groundwork, [busId]);
  await addOtherTrips(tx, groundwork, tripId ? [tripId] : [], [busId]);
  const trips = groundwork.trips.filter(
    (trip) => watched.includes(trip) || (trip.id === tripId && trip.busId === busId),
  );
  const dates = [addDays(today, -1), today];
  const delisted = groundwork.delistings.filter((each) => each.busId === busId);
  const days = [
    ...(await namedBy(tx, trips)),
    ...(await tx.run(OF_BUS, [schoolId, busId, dates])),
    ...delisted.flatMap(({ childId }) => dates.map((date) => ({ date, childId }))),
    ...(childId ? [{ childId, date: date ?? today }] : []),
  ];
  return readChildren(tx, groundwork, { days, tripIds: ids(trips), everyRefusal: true });
}

/**
 * These children on these days, and on any other on which they may be flagged. The groundwork needs
 * no rounds: a city's cost more than a child's month, and are read only if they bear on it.
 */
export async function readDaysOf(
  tx: Queries,
  groundwork: Groundwork,
  { childIds, days, tripIds = [], everyRefusal }: Partial<Wanted> & { childIds: string[] },
): Promise<Reading> {
  const dates = await watchedDates(tx, groundwork);
  const inView = childIds.flatMap((childId) => dates.map((date) => ({ date, childId })));
  const waiting = everyRefusal ? await tx.run(WAITING_ON, [childIds]) : [];
  const reading = await readChildren(tx, groundwork, {
    days: [...inView, ...(days ?? [])],
    tripIds: [...tripIds, ...ids(waiting)],
    everyRefusal,
  });
  if (!reading.days.some((day) => turnsOnRounds(day, reading.runs))) return reading;
  const { rounds, delistings } = await readRounds(tx, groundwork);
  await addOtherTrips(
    tx,
    groundwork,
    [],
    delistings.map(({ busId }) => busId),
  );
  return readSchool({ ...reading.facts, trips: groundwork.trips, rounds, delistings });
}
