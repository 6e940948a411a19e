import {
  bigint,
  bigserial,
  customType,
  integer,
  pgTable,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

/** One row, which says who can read this database. */
export const storeInfo = pgTable('store_info', {
  formatVersion: integer().notNull(),
  secretFingerprint: text().notNull(),
});

/** Failed sign-ins by address and feedback by sender, as rate-limiter-flexible keeps them. */
export const failureCounts = pgTable('failure_counts', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Where Socket.IO's PostgreSQL adapter parks, for seconds, a message too long for NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytea(),
});
