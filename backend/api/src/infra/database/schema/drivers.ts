import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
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

export const driverSessions = pgTable(
  'driver_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    codeId: uuid()
      .notNull()
      .references(() => driverCodes.id),
    tokenHash: text().notNull().unique(),
    deviceId: text().notNull(),
    startedAt: instant().notNull(),
    endedAt: instant(),
    lastHeardAt: instant(),
  },
  (table) => [
    index('driver_sessions_open')
      .on(table.codeId)
      .where(sql`${table.endedAt} is null`),
  ],
);
