import type { ClosedWhy, Direction, FlagKind, FlagLevel } from '@school-transport/types';
import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { transporters } from './accounts';
import { instant } from './columns';
import { buses, schools, students } from './schools';
import { trips } from './trips';

/** One thing for a transporter to do, about one child or one bus's run. It never opens again. */
export const flags = pgTable(
  'flags',
  {
    id: uuid().primaryKey(),
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
    date: date().notNull(),
    /** What it is about. A day has at most one open flag with each key. */
    key: text().notNull(),
    kind: text().$type<FlagKind>().notNull(),
    level: text().$type<FlagLevel>().notNull(),
    /** The level that its own day gives it. `level` is lower once the child has boarded since. */
    dayLevel: text().$type<FlagLevel>().notNull(),
    busId: uuid()
      .notNull()
      .references(() => buses.id),
    direction: text().$type<Direction>().notNull(),
    tripId: uuid().references(() => trips.id, { onDelete: 'cascade' }),
    /** The child or guest, as in `trip_riders`. Null if it is about the bus. */
    riderId: uuid(),
    /** The rider in `students`, if they are known to be there. */
    childId: uuid().references(() => students.id, { onDelete: 'cascade' }),
    /** When what it tells of began. For a child who may be on a bus, when they boarded. */
    since: instant().notNull(),
    openedAt: instant().notNull(),
    /** When it opened, or its level last rose. A rise clears the acknowledgement. */
    raisedAt: instant().notNull(),
    /** It was found in an earlier release's data, so it is not news. */
    carriedOver: boolean().notNull().default(false),
    acknowledgedAt: instant(),
    acknowledgedBy: uuid().references(() => transporters.id),
    closedAt: instant(),
    /** Null where the record closed it. */
    closedBy: uuid().references(() => transporters.id),
    /** A transporter's answer; `recorded`; or `replaced` by another flag about the same thing. */
    closedWhy: text().$type<ClosedWhy>(),
  },
  (table) => [
    uniqueIndex('flags_open')
      .on(table.schoolId, table.date, table.key)
      .where(sql`${table.closedAt} is null`),
    index('flags_by_closing').on(table.schoolId, table.closedAt),
    index('flags_open_on_bus')
      .on(table.busId, table.kind)
      .where(sql`${table.closedAt} is null`),
    index('flags_of_trip').on(table.tripId),
    index('flags_of_child').on(table.childId),
  ],
);

/** A school that has data from before flags were stored. `at` is when they first were. */
export const carryOvers = pgTable('carry_overs', {
  schoolId: uuid()
    .primaryKey()
    .references(() => schools.id),
  at: instant(),
});
