import {
  keysOfGuest,
  seatsOn,
  toInstant,
  type ChildFacts,
  type Children,
  type CorrectionLine,
  type Excerpt,
  type StoredFlag,
  type TripFacts,
} from '@school-transport/rules';
import type { ClockedSchool } from '@school-transport/types';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { groupBy, keyBy, uniq } from 'es-toolkit';
import { daySpan } from '../../common/school-clock';
import type { Queries } from '../../infra/database/database';
import { students, trips } from '../../infra/database/schema';
import { schedulesOfChildren } from '../schedules/schedules.repository';
import { linesOfBuses, linesOfChildren } from './lines.repository';
import { readTrips, type WantedTrip } from './trip-facts.repository';

// Each function here reads the part of a school's records that one kind of question needs.

/** Those of these ids that are the school's children. */
export async function readChildren(
  tx: Queries,
  { id: schoolId, timezone, today }: ClockedSchool,
  ids: string[],
): Promise<Children> {
  if (ids.length === 0) return new Map();
  const { id, name, classSection, externalId, guardianPhone, medicalNote } = students;
  const rows = await tx.db
    .select({
      id,
      name,
      classSection,
      externalId,
      guardianPhone,
      medicalNote,
      onRoster: students.active,
    })
    .from(students)
    .where(and(eq(students.schoolId, schoolId), sql`${id} = any(${sql.param(uniq(ids))}::uuid[])`));
  const span = daySpan(timezone, today);
  const since = { at: toInstant(span.startsAt), date: today };
  const schedules = keyBy(
    await schedulesOfChildren(
      tx,
      rows.map((row) => row.id),
      since,
    ),
    ({ studentId }) => studentId,
  );
  return new Map(
    rows.map((row): [string, ChildFacts] => {
      const schedule = schedules[row.id] ?? { studentId: row.id, rides: [], plans: [] };
      const notes = {
        guardianPhone: row.guardianPhone ?? undefined,
        medicalNote: row.medicalNote ?? undefined,
      };
      return [
        row.id,
        { ...row, ...notes, seats: seatsOn(schedule, span), usualBusId: schedule.rides[0]?.busId },
      ];
    }),
  );
}

function namedBy(read: TripFacts[], lines: CorrectionLine[]): string[] {
  return [
    ...read.flatMap(({ riders }) =>
      riders.flatMap(({ id, guest, matchedTo }) => (guest ? (matchedTo ?? []) : id)),
    ),
    ...read.flatMap(({ refusals }) =>
      refusals.flatMap(({ studentId, isStudent }) => (isStudent && studentId) || []),
    ),
    ...lines.flatMap(({ childId }) => childId ?? []),
  ];
}

/** The excerpt of these trips and lines, with the children whom they name and any others. */
export async function excerptOf(
  tx: Queries,
  school: ClockedSchool,
  read: TripFacts[],
  lines: CorrectionLine[],
  childIds: string[],
): Promise<Excerpt> {
  const children = await readChildren(tx, school, [...childIds, ...namedBy(read, lines)]);
  return { today: school.today, trips: read, lines, children };
}

/** What some flags need of their trips. */
export function tripsOfFlags(flags: StoredFlag[]): WantedTrip[] {
  return flags.flatMap(({ tripId: id, kind, riderId }) => {
    const isWhole = kind === 'late_action' || kind === 'guest_unmatched';
    return id ? { id, riders: isWhole ? undefined : riderId ? [riderId] : [] } : [];
  });
}

export function merged(wanted: WantedTrip[]): WantedTrip[] {
  return Object.entries(groupBy(wanted, ({ id }) => id)).map(([id, parts]) =>
    parts.some(({ riders }) => !riders)
      ? { id }
      : { id, riders: parts.flatMap(({ riders = [] }) => riders) },
  );
}

/** The children who have the name of one of these flags' guests. */
export async function namesakes(
  { db }: Queries,
  schoolId: string,
  flags: StoredFlag[],
  read: TripFacts[],
): Promise<string[]> {
  const guestIds = new Set(
    flags.flatMap(({ kind, riderId }) => (kind === 'guest_unmatched' ? riderId : [])),
  );
  const keys = read
    .flatMap(({ riders }) => riders.filter(({ id }) => guestIds.has(id)))
    .flatMap(({ name }) => keysOfGuest(name));
  if (keys.length === 0) return [];
  const found = await db
    .select({ id: students.id })
    .from(students)
    .where(and(eq(students.schoolId, schoolId), inArray(students.searchKey, keys)));
  return found.map(({ id }) => id);
}

/** What showing these flags needs. */
export async function excerptOfFlags(
  tx: Queries,
  school: ClockedSchool,
  flags: StoredFlag[],
): Promise<Excerpt> {
  const read = await readTrips(tx, school.id, merged(tripsOfFlags(flags)));
  const riderIds = flags.flatMap(({ riderId }) => riderId ?? []);
  const lines =
    riderIds.length > 0
      ? await linesOfChildren(tx, school.id, uniq(flags.map(({ date }) => date)), riderIds)
      : [];
  const childIds = [
    ...flags.flatMap(({ childId }) => childId ?? []),
    ...(await namesakes(tx, school.id, flags, read)),
  ];
  return excerptOf(tx, school, read, lines, childIds);
}

export interface BusDays {
  busIds: string[];
  date: string;
  /** Also their trips of other days that are still open. */
  withOpen?: boolean;
  childIds?: string[];
}

/** The whole of one day, for some buses. */
export async function excerptOfBuses(
  tx: Queries,
  school: ClockedSchool,
  { busIds, date, withOpen, childIds = [] }: BusDays,
): Promise<Excerpt> {
  const isWanted = or(
    eq(trips.date, date),
    withOpen ? sql`${trips.state} = 'in_progress'` : undefined,
  );
  const wanted = await tx.db
    .select({ id: trips.id })
    .from(trips)
    .where(and(inArray(trips.busId, busIds), isWanted))
    .orderBy(trips.startedAt);
  const read = await readTrips(tx, school.id, wanted);
  const lines = await linesOfBuses(
    tx,
    school.id,
    uniq([date, ...read.map((trip) => trip.date)]),
    busIds,
  );
  return excerptOf(
    tx,
    school,
    read,
    lines.filter((line) => line.date === date || read.some(({ id }) => id === line.tripId)),
    childIds,
  );
}
