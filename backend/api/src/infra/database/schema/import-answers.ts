import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { schools } from './schools';

/** What a school has said of its roster files, so that it is asked once. */
export const importAnswers = pgTable(
  'import_answers',
  {
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
    /** The question's id, which holds a heading or a cell of the file. */
    question: text().notNull(),
    answer: text().notNull(),
    usedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.schoolId, table.question] })],
);
