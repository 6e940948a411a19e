import { MOST_SCHOOLS_FOUND, type School } from '@school-transport/types';
import { desc, inArray, sql } from 'drizzle-orm';
import { wordPatterns } from '../../common/word-patterns';
import type { Queries } from '../../infra/database/database';
import { schools } from '../../infra/database/schema';

const shown = { id: schools.id, name: schools.name, code: schools.code, city: schools.city };
const byName = sql`${schools.searchKey} collate "C"`;

export function schoolsByIds({ db }: Queries, ids: string[]): Promise<School[]> {
  return db.select(shown).from(schools).where(inArray(schools.id, ids)).orderBy(byName);
}

/** A school whose code was typed in full comes first, so the cap never hides it. */
export async function searchSchools({ db }: Queries, typed: string): Promise<School[]> {
  const patterns = wordPatterns(typed);
  if (patterns.length === 0) return [];
  return db
    .select(shown)
    .from(schools)
    .where(sql`${schools.searchKey} like all(${sql.param(patterns)})`)
    .orderBy(desc(sql`lower(${schools.code}) = lower(${typed})`), byName)
    .limit(MOST_SCHOOLS_FOUND);
}
