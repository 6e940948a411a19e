import type { HeldTaps } from '@school-transport/types';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { transporters } from './accounts';
import { instant } from './columns';
import { buses } from './schools';

/** What a Driver QR code holds. It is active until `revokedAt` is set. */
export const driverCodes = pgTable(
  'driver_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    busId: uuid()
      .notNull()
      .references(() => buses.id),
    /** Encrypted and not hashed, because the transporter can show the code again. */
    secret: text().notNull(),
    /** Null when the office issued it. */
    issuedBy: uuid().references(() => transporters.id),
    issuedAt: instant().notNull(),
    revokedAt: instant(),
  },
  (table) => [
    uniqueIndex('driver_codes_one_active')
      .on(table.busId)
      .where(sql`${table.revokedAt} is null`),
  ],
);

export const driverSessions = pgTable('driver_sessions', {
  id: uuid().primaryKey().defaultRandom(),
  codeId: uuid()
    .notNull()
    .references(() => driverCodes.id),
  tokenHash: text().notNull().unique(),
  deviceId: text().notNull(),
  startedAt: instant().notNull(),
  endedAt: instant(),
});

/** Each phone that has scanned a bus, as last heard from. It outlives the phone's sessions. */
export const busPhones = pgTable(
  'bus_phones',
  {
    busId: uuid()
      .notNull()
      .references(() => buses.id),
    deviceId: text().notNull(),
    /** The session that last spoke for it. */
    sessionId: uuid().notNull(),
    heardAt: instant().notNull(),
    left: boolean().notNull().default(false),
    /** The taps that it has not sent. Null if there are none. */
    held: jsonb().$type<HeldTaps[]>(),
    /** The header that `held` was read from, so that the same again costs no write. */
    heldHeader: text().notNull().default('[]'),
  },
  (table) => [
    primaryKey({ columns: [table.busId, table.deviceId] }),
    index('bus_phones_holding')
      .on(table.busId)
      .where(sql`${table.held} is not null`),
  ],
);

/** A driver's "Need help". */
export const helpRequests = pgTable(
  'help_requests',
  {
    busId: uuid()
      .notNull()
      .references(() => buses.id),
    id: uuid().notNull(),
    /** The trip on the driver's board, if the server had it. It may since have been purged. */
    tripId: uuid(),
    sessionId: uuid().notNull(),
    driverName: text(),
    driverPhone: text(),
    tappedAt: instant().notNull(),
    receivedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.busId, table.id] }),
    index('help_requests_by_receipt').on(table.busId, table.receivedAt),
  ],
);
