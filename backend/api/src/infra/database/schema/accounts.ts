import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { schools } from './schools';

export const transporters = pgTable('transporters', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** Null until the transporter has enrolled and chosen a password. */
  passwordHash: text(),
  /** Encrypted. Set from the start of two-factor enrolment, before it is confirmed. */
  totpSecret: text(),
  twoFactorEnabled: boolean().notNull().default(false),
  /** The step of the last accepted code, so that a code works once. */
  totpLastStep: integer(),
  createdAt: instant().notNull(),
  disabledAt: instant(),
});

const transporterId = () =>
  uuid()
    .notNull()
    .references(() => transporters.id);

const schoolId = () =>
  uuid()
    .notNull()
    .references(() => schools.id);

export const transporterSchools = pgTable(
  'transporter_schools',
  { transporterId: transporterId(), schoolId: schoolId() },
  (table) => [primaryKey({ columns: [table.transporterId, table.schoolId] })],
);

/** A signed-in transporter. Deleting the row ends the session at once. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    transporterId: transporterId(),
    refreshHash: text().notNull().unique(),
    /** It began with an enrolment QR and may set a password once without the current one. */
    canSetPassword: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_of_transporter').on(table.transporterId)],
);

export const enrolments = pgTable('enrolments', {
  id: uuid().primaryKey().defaultRandom(),
  transporterId: transporterId(),
  /** The school named in the QR code. */
  schoolId: schoolId(),
  codeHash: text().notNull().unique(),
  expiresAt: instant().notNull(),
  usedAt: instant(),
});

/** Keyed by email and not by account, so that unknown emails lock in the same way. */
export const signInFailures = pgTable('sign_in_failures', {
  email: text().primaryKey(),
  /** Oldest first. */
  failedAt: instant().array().notNull(),
});
