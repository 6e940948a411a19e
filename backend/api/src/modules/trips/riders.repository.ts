import {
  changedRiders,
  endOfDay,
  listedSince,
  newcomers,
  toInstant,
  type ListEntry,
  type Schedule,
} from '@school-transport/rules';
import { and, eq, gt, gte, inArray, min, notExists, sql, type SQL } from 'drizzle-orm';
import { groupBy, union } from 'es-toolkit';
import { schoolClock, utcOffsetMinutes } from '../../common/school-clock';
import type { Queries } from '../../infra/database/database';
import {
  buses,
  corrections,
  listChanges,
  marks,
  tripRiders,
  trips,
} from '../../infra/database/schema';
import { statement } from '../../infra/database/statement';
import { whoRodeIn } from '../boards/rode-in.repository';
import { lockBuses, raiseVersions } from '../boards/versions.repository';
import { endPlansOfRemovedBuses } from '../schedules/plans.repository';
import { schedulesOfBuses } from '../schedules/schedules.repository';

type StoredTrip = typeof trips.$inferSelect;

// An import may bring a district's open trips up to date at once.
const STORE_RIDERS = statement(`
  insert into trip_riders (trip_id, date, student_id, name, class_section, stop_name, stop_order, plan)
  select "tripId", date, s.id, s.name, s.class_section, "stopName", "stopOrder", plan
  from json_to_recordset($1) as given (
    "tripId" uuid, date date, "studentId" uuid, "stopName" text, "stopOrder" int, plan jsonb)
  cross join lateral (select * from students where id = "studentId" offset 0) s
  on conflict (trip_id, student_id) do update
  set (stop_name, stop_order, plan) = (excluded.stop_name, excluded.stop_order, excluded.plan)
  where not trip_riders.guest`);

function lastMomentOf({ date, timezone, startedAt }: StoredTrip): number {
  return endOfDay(date, utcOffsetMinutes(timezone, Date.parse(startedAt)));
}

async function tripWithId({ db }: Queries, tripId: string): Promise<StoredTrip> {
  const [trip] = await db.select().from(trips).where(eq(trips.id, tripId));
  return trip as StoredTrip;
}

async function ridersOf({ db }: Queries, tripIds: string[]): Promise<Record<string, ListEntry[]>> {
  const { tripId, studentId, stopName, stopOrder, plan, guest } = tripRiders;
  const rows = await db
    .select({ tripId, studentId, stopName, stopOrder, plan })
    .from(tripRiders)
    .where(and(inArray(tripId, tripIds), eq(guest, false)));
  const riders = rows.map((row) => ({ ...row, plan: row.plan ?? undefined }));
  return groupBy(riders, (rider) => rider.tripId);
}

/** It matters only for those who are planned to be absent from a ride home. */
async function rodeIn(tx: Queries, trip: StoredTrip, schedules: Schedule[]): Promise<string[]> {
  const absent = schedules.filter(({ plans }) => plans.some(({ kind }) => kind === 'absent'));
  if (trip.direction === 'to_school') return [];
  const found = await whoRodeIn(
    tx,
    absent.map(({ studentId }) => ({ id: studentId })),
    trip.date,
  );
  return found.map(({ id }) => id);
}

async function storeRiders(tx: Queries, changes: [StoredTrip, ListEntry[]][]): Promise<void> {
  const rows = changes.flatMap(([{ id, date }, riders]) =>
    riders.map((rider) => ({ ...rider, tripId: id, date })),
  );
  if (rows.length > 0) await tx.run(STORE_RIDERS, [JSON.stringify(rows)]);
}

/** When the list that a phone had at this version went out of date. */
async function outdatedAt(
  { db }: Queries,
  busId: string,
  version: number,
): Promise<number | undefined> {
  const [first] = await db
    .select({ at: min(listChanges.at) })
    .from(listChanges)
    .where(and(eq(listChanges.busId, busId), gte(listChanges.version, version)));
  return first?.at ? Date.parse(first.at) : undefined;
}

export interface Opened {
  tappedAt: string;
  /** The version of the board whose list the phone showed. */
  listVersion?: number;
  scannedAt: string;
}

/** At Start and Resume: puts on the trip everyone on its list, or on the phone's older copy of it. */
export async function addRiders(tx: Queries, tripId: string, opened: Opened): Promise<void> {
  const trip = await tripWithId(tx, tripId);
  const { listVersion } = opened;
  const scannedAt = Date.parse(opened.scannedAt);
  const from = listedSince({
    tappedAt: Date.parse(opened.tappedAt),
    outdatedAt:
      listVersion === undefined ? undefined : await outdatedAt(tx, trip.busId, listVersion),
    scannedAt,
  });
  const lastMoment = lastMomentOf(trip);
  const isBeforeScan = lastMoment < scannedAt;
  const date = isBeforeScan ? schoolClock(trip.timezone, scannedAt).today : trip.date;
  const schedules = await schedulesOfBuses(tx, [trip.busId], { at: toInstant(from), date });
  const riders = (await ridersOf(tx, [tripId]))[tripId] ?? [];
  const sources = { schedules, riders, rodeInIds: await rodeIn(tx, trip, schedules) };
  const changed = changedRiders(trip, { from, to: Math.max(from, lastMoment) }, sources);
  // The plans of a day before the scan were not read, so its riders keep what they have.
  const kept = new Set(isBeforeScan ? riders.map(({ studentId }) => studentId) : []);
  await storeRiders(tx, [[trip, changed.filter(({ studentId }) => !kept.has(studentId))]]);
}

function isUnrecorded({ db }: Queries, tripId: string): SQL | undefined {
  const { studentId } = tripRiders;
  const marked = and(eq(marks.tripId, tripId), eq(marks.studentId, studentId));
  const corrected = and(eq(corrections.tripId, tripId), eq(corrections.riderId, studentId));
  return and(
    eq(tripRiders.tripId, tripId),
    notExists(db.select().from(marks).where(marked)),
    notExists(db.select().from(corrections).where(corrected)),
  );
}

/** At End: takes back list changes made after the driver tapped it, for riders with no record. */
export async function removeNewcomers(tx: Queries, tripId: string): Promise<void> {
  const { db } = tx;
  const trip = await tripWithId(tx, tripId);
  const { busId, date, startedAt, endedAt } = trip;
  if (!endedAt) return;
  if (
    (await db.$count(
      listChanges,
      and(eq(listChanges.busId, busId), gt(listChanges.at, endedAt)),
    )) === 0
  )
    return;

  const ran = { from: Date.parse(startedAt), to: Date.parse(endedAt) };
  const schedules = await schedulesOfBuses(tx, [busId], { at: startedAt, date });
  const isNewcomer = inArray(tripRiders.studentId, newcomers(trip, ran, schedules));
  await db.delete(tripRiders).where(and(isUnrecorded(tx, tripId), isNewcomer));
  const riders = (await ridersOf(tx, [tripId]))[tripId] ?? [];
  const onTrip = schedules.filter((it) => riders.some((rider) => rider.studentId === it.studentId));
  const sources = { schedules: onTrip, riders, rodeInIds: await rodeIn(tx, trip, onTrip) };
  await storeRiders(tx, [[trip, changedRiders(trip, ran, sources)]]);
}

async function updateOpenTrips(tx: Queries, busIds: string[], now: number): Promise<void> {
  const open = await tx.db
    .select()
    .from(trips)
    .where(and(inArray(trips.busId, busIds), eq(trips.state, 'in_progress')));
  const todays = open.filter((trip) => now <= lastMomentOf(trip));
  const ridersByTrip = await ridersOf(
    tx,
    todays.map(({ id }) => id),
  );
  const changes: [StoredTrip, ListEntry[]][] = [];
  for (const trip of todays) {
    const schedules = await schedulesOfBuses(tx, [trip.busId], {
      at: trip.startedAt,
      date: trip.date,
    });
    const riders = ridersByTrip[trip.id] ?? [];
    const sources = { schedules, riders, rodeInIds: await rodeIn(tx, trip, schedules) };
    changes.push([trip, changedRiders(trip, { from: now, to: lastMomentOf(trip) }, sources)]);
  }
  await storeRiders(tx, changes);
}

/**
 * The last step of a transaction that changed these buses, their children or their plans. Marks on
 * them wait from here to the commit. The lock comes first, so that a trip being started is not missed.
 */
export async function publishRosterChange(
  tx: Queries,
  changed: string[],
  now: string,
): Promise<void> {
  if (changed.length === 0) return;
  const busIds = union(changed, await endPlansOfRemovedBuses(tx, changed, now));
  await lockBuses(tx, busIds);
  const at = sql<string>`${now}::timestamptz`.as('at');
  await tx.db
    .insert(listChanges)
    .select(
      tx.db
        .select({ busId: buses.id, version: buses.version, at })
        .from(buses)
        .where(inArray(buses.id, busIds)),
    )
    .onConflictDoNothing();
  await raiseVersions(tx, busIds);
  await updateOpenTrips(tx, busIds, Date.parse(now));
}

/** Once a trip's direction has changed, only the children of whom something is recorded stay. */
export async function removeUnmarked(tx: Queries, tripId: string): Promise<void> {
  await tx.db.delete(tripRiders).where(isUnrecorded(tx, tripId));
}
