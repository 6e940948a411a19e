import { sql } from 'drizzle-orm';
import { bigint, boolean, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const schools = pgTable(
  'schools',
  {
    id: uuid().primaryKey().defaultRandom(),
    code: text().notNull(),
    name: text().notNull(),
    city: text().notNull(),
    timezone: text().notNull(),
    /** The number that a driver's menu offers to call. */
    officePhone: text(),
    /** The most that a bus's usual length can be, where two hours is too short. */
    longestTripMinutes: integer(),
    escalationEmails: text().array().notNull().default([]),
  },
  (table) => [uniqueIndex('schools_code').on(sql`lower(${table.code})`)],
);

export const buses = pgTable(
  'buses',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
    number: text().notNull(),
    routeName: text().notNull(),
    capacity: integer().notNull(),
    /** The roster gave the order of the ride home's stops up to this one. 0 if it gave none. */
    lastOrderedStopHome: integer().notNull().default(0),
    /** The phone that travels with the bus. No import changes it. */
    phone: text().notNull().default(''),
    /** The roster's fields that were changed by hand since an import last gave them. */
    handEdits: text().array(),
    /** False once the bus has left the roster. Its history stays. */
    active: boolean().notNull().default(true),
    /** Raised by every transaction that changes the bus's board; its row lock orders them. */
    version: bigint({ mode: 'number' }).notNull().default(0),
    lastHeardAt: instant(),
  },
  (table) => [uniqueIndex('buses_number').on(table.schoolId, table.number)],
);

export const students = pgTable(
  'students',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
    /** The office's own id for the child: the roster's `student_id`. */
    externalId: text().notNull(),
    name: text().notNull(),
    classSection: text().notNull(),
    driverNote: text(),
    medicalNote: text(),
    /** Never sent to a driver. */
    guardianPhone: text(),
    /** Who must meet the child at the drop. Empty is any adult, and null is nobody. */
    metBy: text().array(),
    /** As a bus's. */
    handEdits: text().array(),
    /** False once the child has left the roster. Their history stays. */
    active: boolean().notNull().default(true),
    searchKey: text().notNull(),
  },
  (table) => [uniqueIndex('students_external_id').on(table.schoolId, table.externalId)],
);
