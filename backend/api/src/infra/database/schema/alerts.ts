import type { AlertChannel } from '@school-transport/types';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { flags } from './flags';
import { schools } from './schools';

const schoolId = () =>
  uuid()
    .notNull()
    .references(() => schools.id);

/** When a school's flags were last looked over for alerts. Its lock lets one instance do that. */
export const alertRounds = pgTable('alert_rounds', {
  schoolId: schoolId().primaryKey(),
  at: instant().notNull(),
  /** When the database was last put back from a backup. */
  restoredAt: instant(),
});

/** What has been put in the outbox about a flag, since it opened or its level last rose. */
export const flagAlerts = pgTable('flag_alerts', {
  flagId: uuid()
    .primaryKey()
    .references(() => flags.id, { onDelete: 'cascade' }),
  /** The flag's own times, as they were when last looked at. */
  raisedAt: instant().notNull(),
  acknowledgedAt: instant(),
  closedAt: instant(),
  /** False for a flag that was not news when it was first seen. */
  announced: boolean().notNull(),
  actNowMails: integer().notNull(),
  /** Null when no more mail is to come. */
  nextMailAt: instant(),
});

/** A message to one recipient. It holds no child's name, and is deleted once it is delivered. */
export const outbox = pgTable(
  'outbox',
  {
    id: uuid().primaryKey(),
    schoolId: schoolId(),
    channel: text().$type<AlertChannel>().notNull(),
    recipient: text().notNull(),
    subject: text().notNull(),
    body: text().notNull(),
    /** A mail that asks for action is not sent once all of these have closed. */
    whileOpen: uuid().array(),
    attempts: integer().notNull().default(0),
    createdAt: instant().notNull(),
    /** When it is next tried. A sender moves it on while it works, so a crash only delays it. */
    dueAt: instant().notNull(),
  },
  (table) => [index('outbox_by_due').on(table.dueAt)],
);

/** A recipient whom the latest attempt did not reach. */
export const deliveryFailures = pgTable(
  'delivery_failures',
  {
    schoolId: schoolId(),
    recipient: text().notNull(),
    channel: text().$type<AlertChannel>().notNull(),
    since: instant().notNull(),
    cause: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.schoolId, table.recipient] })],
);
