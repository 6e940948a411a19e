import type { Direction, LateChange, PlanKind, Weekday } from '@school-transport/types';
import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { buses, students } from './schools';

/** Null sets no limit. */
const days = () => ({
  firstDay: date(),
  lastDay: date(),
  weekdays: text().array().$type<Weekday[]>(),
});

const ofStudent = () =>
  uuid()
    .notNull()
    .references(() => students.id, { onDelete: 'cascade' });

/** The roster's rides. A change ends a row and makes another, so earlier days keep their lists. */
export const rides = pgTable(
  'rides',
  {
    id: uuid().primaryKey().defaultRandom(),
    studentId: ofStudent(),
    direction: text().$type<Direction>().notNull(),
    busId: uuid()
      .notNull()
      .references(() => buses.id),
    stopName: text().notNull(),
    stopOrder: integer().notNull(),
    ...days(),
    /** When it joined the roster, if that is known, and when it left. */
    madeAt: instant(),
    endedAt: instant(),
  },
  (table) => [
    index('rides_of_student').on(table.studentId),
    index('rides_on_bus').on(table.busId, sql`coalesce(${table.endedAt}, 'infinity')`),
  ],
);

/** What overrides a child's rides on some days. `Plan` describes the columns. */
export const plans = pgTable(
  'plans',
  {
    id: uuid().primaryKey(),
    studentId: ofStudent(),
    kind: text().$type<PlanKind>().notNull(),
    direction: text().$type<Direction>(),
    ...days(),
    busId: uuid().references(() => buses.id),
    stopName: text(),
    stopOrder: integer(),
    lateChange: jsonb().$type<LateChange>(),
    rank: integer().notNull(),
    madeBy: text().notNull(),
    madeAt: instant().notNull(),
    endedBy: text(),
    endedAt: instant(),
  },
  (table) => [
    index('plans_of_student').on(table.studentId, sql`coalesce(${table.lastDay}, 'infinity')`),
    index('plans_on_bus').on(table.busId, sql`coalesce(${table.lastDay}, 'infinity')`),
  ],
);

/** When a bus's lists stopped being those of a version, which tells how old a phone's list is. */
export const listChanges = pgTable(
  'list_changes',
  {
    busId: uuid()
      .notNull()
      .references(() => buses.id),
    version: bigint({ mode: 'number' }).notNull(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.busId, table.version] })],
);
