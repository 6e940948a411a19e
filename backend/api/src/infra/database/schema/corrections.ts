import type { ChildStatus, CorrectionKind, Direction, FlagKind } from '@school-transport/types';
import { bigint, date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { transporters } from './accounts';
import { instant } from './columns';
import { buses, schools } from './schools';
import { trips } from './trips';

/** What transporters resolved and corrected: a line for each child, or one for a whole bus. */
export const corrections = pgTable(
  'corrections',
  {
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
    /** The request's, which its lines share. `marks` names it. */
    id: uuid().notNull(),
    line: integer().notNull(),
    busId: uuid()
      .notNull()
      .references(() => buses.id),
    /** It orders a bus's corrections, which clocks cannot be trusted to do. */
    busVersion: bigint({ mode: 'number' }).notNull(),
    date: date().notNull(),
    direction: text().$type<Direction>().notNull(),
    /** With no trip, the latest line that gives a status is the child's whole record of the run. */
    tripId: uuid().references(() => trips.id),
    /** As in `trip_riders`, so it may be a guest's. */
    riderId: uuid(),
    /** The rider in `students`, if they are known to be there. */
    childId: uuid(),
    finding: text().$type<CorrectionKind>().notNull(),
    was: text().$type<ChildStatus>(),
    flag: text().$type<FlagKind>(),
    /** What was flagged, where the line closes a flag and changes no record. */
    closes: text(),
    note: text(),
    transporterId: uuid()
      .notNull()
      .references(() => transporters.id),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.schoolId, table.id, table.line] }),
    index('corrections_by_date').on(table.schoolId, table.date),
    index('corrections_by_time').on(table.schoolId, table.at),
    index('corrections_of_trip').on(table.tripId),
  ],
);
