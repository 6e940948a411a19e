import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { transporters } from './accounts';
import { instant } from './columns';
import { buses, schools } from './schools';

export const feedback = pgTable('feedback', {
  id: uuid().primaryKey().defaultRandom(),
  role: text().$type<'transporter' | 'driver'>().notNull(),
  schoolId: uuid().references(() => schools.id),
  busId: uuid().references(() => buses.id),
  transporterId: uuid().references(() => transporters.id),
  text: text().notNull(),
  category: text(),
  createdAt: instant().notNull(),
});
