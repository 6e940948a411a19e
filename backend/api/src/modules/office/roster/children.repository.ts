import { CHILDREN_PER_SEARCH, type OfficeChildSearch } from '@school-transport/types';
import { and, eq, inArray, isNull, like, or, sql, type SQL } from 'drizzle-orm';
import { wordPatterns } from '../../../common/word-patterns';
import type { Queries } from '../../../infra/database/database';
import { rides, students } from '../../../infra/database/schema';

/** One page of the current children whose name has every word, or whose id starts with the text. */
export async function searchChildren(
  { db }: Queries,
  schoolId: string,
  { q = '', offset = 0 }: OfficeChildSearch,
): Promise<{ ids: string[]; total: number }> {
  const hasWords = wordPatterns(q).map((pattern) => like(students.searchKey, pattern));
  const hasId = sql`starts_with(lower(${students.externalId}), lower(${q.trim()}))`;
  const where = and(
    eq(students.schoolId, schoolId),
    eq(students.active, true),
    or(and(...hasWords), hasId),
  );
  const found = await db
    .select({ id: students.id })
    .from(students)
    .where(where)
    .orderBy(students.searchKey, students.id)
    .limit(CHILDREN_PER_SEARCH)
    .offset(offset);
  return { ids: found.map(({ id }) => id), total: await db.$count(students, where) };
}

/** A condition for `readRoster`: the children who ride any of these buses. */
export function onBuses({ db }: Queries, busIds: string[]): SQL {
  const isOn = and(inArray(rides.busId, busIds), isNull(rides.endedAt));
  return inArray(students.id, db.select({ id: rides.studentId }).from(rides).where(isOn));
}
