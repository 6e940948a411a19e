import { DISPUTES, LATE_REFUSALS, type Opening, type Review } from '@school-transport/rules';
import type {
  Direction,
  Outcome,
  RecordKind,
  Refusal,
  RiderPlan,
  TripState,
} from '@school-transport/types';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { driverSessions } from './drivers';
import { buses } from './schools';

export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey().defaultRandom(),
    busId: uuid()
      .notNull()
      .references(() => buses.id),
    date: date().notNull(),
    direction: text().$type<Direction>().notNull(),
    state: text().$type<TripState>().notNull(),
    startedAt: instant().notNull(),
    endedAt: instant(),
    busCheckedAt: instant(),
    resumedAt: instant(),
    otherBusChecks: jsonb().$type<string[]>(),
    stillDrivingAt: instant(),
    switchedAt: instant(),
    resumeUntil: instant(),
    /** When the End that stands reached the server. */
    endReceivedAt: instant(),
    driverPhone: text(),
    /** The latest name that a phone gave on this trip, and the one given with the bus check. */
    driverName: text(),
    busCheckedBy: text(),
    sessionId: uuid()
      .notNull()
      .references(() => driverSessions.id),
    /** The bus, and the school's timezone, as they were at Start. */
    busNumber: text().notNull(),
    routeName: text().notNull(),
    timezone: text().notNull(),
    /** From the first boarding until End reached the server. */
    lastedMinutes: integer(),
    /** Its day's flags must be evaluated again. Whatever changes a trip sets it. */
    flagsStale: boolean().notNull().default(true),
    /** It had ended before flags were kept until resolved, and raises none for how it ended. */
    predatesFlags: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex('trips_one_per_run')
      .on(table.busId, table.date, table.direction)
      .where(sql`${table.state} <> 'void'`),
    // A trip that arrives late may be open beside a later one.
    index('trips_open')
      .on(table.busId)
      .where(sql`${table.state} = 'in_progress'`),
    index('trips_by_date').on(table.busId, table.date),
    index('trips_stale')
      .on(table.busId, table.date)
      .where(sql`${table.flagsStale}`),
  ],
);

/** Each Start, Resume and change of direction. A Start's id names its trip, also where it joined another phone's. */
export const tripOpenings = pgTable(
  'trip_openings',
  {
    busId: uuid().notNull(),
    id: uuid().notNull(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    kind: text().$type<Opening['kind']>().notNull(),
    sessionId: uuid().notNull(),
    tappedAt: instant().notNull(),
    receivedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.busId, table.id] }),
    index('trip_openings_of_trip').on(table.tripId),
    index('trip_openings_by_receipt').on(table.busId, table.receivedAt),
  ],
);

/** SQL for the student that a row of `trip_riders` is. It is null for a guest with no match. */
export const RIDER_CHILD = '(case when guest then matched_to else student_id end)';

/** The children of a trip, as they were listed when they joined it. */
export const tripRiders = pgTable(
  'trip_riders',
  {
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    /** A guest's was chosen by a phone, so never look a guest up in `students`. */
    studentId: uuid().notNull(),
    guest: boolean().notNull().default(false),
    /** The student whom a transporter says that a guest is. */
    matchedTo: uuid(),
    /** The trip's. */
    date: date().notNull(),
    name: text().notNull(),
    classSection: text().notNull(),
    stopName: text().notNull(),
    stopOrder: integer().notNull(),
    /** Follows the child's plans until the trip ends. */
    plan: jsonb().$type<RiderPlan>(),
  },
  (table) => [
    primaryKey({ columns: [table.tripId, table.studentId] }),
    // The date comes first so that a day's riders share a few pages, however long the history.
    index('trip_riders_by_day').on(table.date, sql.raw(RIDER_CHILD)),
    index('trip_riders_guests')
      .on(table.tripId)
      .where(sql`${table.guest}`),
  ],
);

/** A mark or an explanation. Its id is its action's, so the row is also that action's outcome. */
export const marks = pgTable(
  'marks',
  {
    tripId: uuid().notNull(),
    id: uuid().notNull(),
    studentId: uuid().notNull(),
    kind: text().$type<RecordKind>().notNull(),
    markedAt: instant().notNull(),
    tappedAt: instant().notNull(),
    receivedAt: instant().notNull(),
    undone: boolean().notNull().default(false),
    /** The driver session that sent it, and the driver's name if one was given. */
    sessionId: uuid(),
    markedBy: text(),
    correctionId: uuid(),
    setAsideBy: uuid(),
    untimed: boolean().notNull().default(false),
    metBy: text(),
  },
  (table) => [
    primaryKey({ columns: [table.tripId, table.id] }),
    foreignKey({
      name: 'marks_rider',
      columns: [table.tripId, table.studentId],
      foreignColumns: [tripRiders.tripId, tripRiders.studentId],
    }),
    uniqueIndex('marks_one_standing')
      .on(table.tripId, table.studentId, table.kind)
      .where(sql`not ${table.undone}`),
    // With that one, it finds a child's records without reading the rest of the trip's.
    index('marks_undone')
      .on(table.tripId)
      .where(sql`${table.undone}`),
  ],
);

/** SQL for a row of `actions` that waits for a transporter: a late one, or a dispute. */
export const AWAITS_REVIEW = `(review = 'disputed'
  or (review is null and reason in ('${[...LATE_REFUSALS, ...DISPUTES].join("', '")}')))`;

/** Every action that did not become a row of `marks`: undos, duplicates and refusals. */
export const actions = pgTable(
  'actions',
  {
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    id: uuid().notNull(),
    /** Of an `erased` tap, only the id is its own. */
    action: text().$type<RecordKind | 'guest' | 'undo' | 'erased'>().notNull(),
    /** As the phone named the child, so it may be nobody. For an undo, its mark's child if known. */
    studentId: uuid(),
    /** The mark that an undo names. */
    markId: uuid(),
    guestName: text(),
    metBy: text(),
    /** The driver session that sent it. */
    sessionId: uuid(),
    markedBy: text(),
    outcome: text().$type<Outcome>().notNull(),
    reason: text().$type<Refusal>(),
    review: text().$type<Review>(),
    /** The resolution that left it uncounted, and whose reopening puts it up for review again. */
    declinedBy: uuid(),
    /** Its place among the trip's rows here, in the order of the phones' queues. */
    place: integer().notNull().default(0),
    tappedAt: instant().notNull(),
    receivedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tripId, table.id] }),
    index('actions_awaiting_review').on(table.tripId).where(sql.raw(AWAITS_REVIEW)),
  ],
);
