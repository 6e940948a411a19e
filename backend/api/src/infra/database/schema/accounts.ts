import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { schools } from './schools';

/** Everyone who signs in: transporters, office staff, and those who are both. */
export const transporters = pgTable('transporters', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** Null until the transporter has enrolled and chosen a password. */
  passwordHash: text(),
  /** Encrypted. Set from the start of two-factor enrolment, before it is confirmed. */
  totpSecret: text(),
  twoFactorEnabled: boolean().notNull().default(false),
  /** The steps of the latest accepted codes, so that a code works once. */
  totpUsedSteps: integer().array().notNull().default([]),
  createdAt: instant().notNull(),
  disabledAt: instant(),
  /** False for office staff who were never invited as a transporter. */
  isTransporter: boolean().notNull().default(true),
  /** Whether they are mailed Check flags, and not only Act now. */
  checkMail: boolean().notNull().default(true),
  /** Staff of only some schools have held an invitation to it, so its password may be theirs. */
  invitedBySchool: boolean().notNull().default(false),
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

/** An account's office role for one school, or with no school for all of them. */
export const staffRoles = pgTable(
  'staff_roles',
  { accountId: transporterId(), schoolId: uuid().references(() => schools.id) },
  (table) => [uniqueIndex('staff_roles_of_account').on(table.accountId, table.schoolId)],
);

/** A signed-in account. Deleting the row ends the session at once. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    transporterId: transporterId(),
    refreshHash: text().notNull().unique(),
    /** It began with an enrolment QR and may set a password once without the current one. */
    canSetPassword: boolean().notNull().default(false),
    /** Its latest password change, hashed like a password, so that a repeat is recognised. */
    lastPasswordChange: text(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_of_transporter').on(table.transporterId)],
);

/** An enrolment QR that nobody has got in with yet. */
export const enrolments = pgTable('enrolments', {
  transporterId: transporterId().primaryKey(),
  /** The school named in the QR code. An invitation to the office names none. */
  schoolId: uuid().references(() => schools.id),
  codeHash: text().notNull().unique(),
  expiresAt: instant().notNull(),
  scanned: boolean().notNull().default(false),
  /** The session that it last opened, which has made no request yet and may have ended. */
  sessionId: uuid(),
});

/** A sign-in that waits for its second factor. */
export const challenges = pgTable('challenges', {
  hash: text().primaryKey(),
  transporterId: transporterId(),
  canSetPassword: boolean().notNull(),
  expiresAt: instant().notNull(),
});

/** A password or code that counts toward the lock: it was wrong, or is still being checked. */
export const guesses = pgTable(
  'guesses',
  {
    id: uuid().primaryKey(),
    /** Not the account, so that unknown emails lock in the same way. */
    email: text().notNull(),
    at: instant().notNull(),
    wrong: boolean().notNull().default(false),
  },
  (table) => [index('guesses_of_email').on(table.email)],
);
