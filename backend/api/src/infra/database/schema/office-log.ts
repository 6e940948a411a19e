import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { transporters } from './accounts';
import { instant } from './columns';
import { schools, students } from './schools';

/** Who changed or downloaded what, through the office's routes. */
export const officeLog = pgTable(
  'office_log',
  {
    /** Version 7, so that ids sort by time. */
    id: uuid().primaryKey(),
    at: instant().notNull(),
    /** Null for the office key. */
    accountId: uuid().references(() => transporters.id),
    /** Null for what concerns every school. */
    schoolId: uuid().references(() => schools.id),
    action: text().notNull(),
    subject: text().notNull(),
    /** All that is kept of a child, so erasing or purging one leaves no trace here. */
    studentId: uuid().references(() => students.id, { onDelete: 'set null' }),
  },
  (table) => [
    index('office_log_of_school').on(table.schoolId, table.id),
    index('office_log_of_student').on(table.studentId),
  ],
);
