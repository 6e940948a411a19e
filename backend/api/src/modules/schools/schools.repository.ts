import { byName, findSchools } from '@school-transport/rules';
import type { School } from '@school-transport/types';
import { inArray } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { schools } from '../../infra/database/schema';

const shown = { id: schools.id, name: schools.name, code: schools.code, city: schools.city };

export async function schoolsByIds({ db }: Queries, ids: string[]): Promise<School[]> {
  return (await db.select(shown).from(schools).where(inArray(schools.id, ids))).sort(byName);
}

/** A server has few enough schools to read them all, so no stored key can fall out of date. */
export async function searchSchools({ db }: Queries, typed: string): Promise<School[]> {
  return findSchools(await db.select(shown).from(schools), typed);
}
