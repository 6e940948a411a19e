import type { NewSchool, OfficeSchool } from '@school-transport/types';
import { eq, sql } from 'drizzle-orm';
import { ApiError } from '../../../common/api-error';
import type { Queries } from '../../../infra/database/database';
import { buses, schools } from '../../../infra/database/schema';

const { id, code, name, city, timezone, officePhone, escalationEmails, longestTripMinutes } =
  schools;
const SCHOOL = {
  id,
  code,
  name,
  city,
  timezone,
  officePhone,
  escalationEmails,
  longestTripMinutes,
};

/** Undefined if its code is taken. */
export async function insertSchool(
  { db }: Queries,
  school: NewSchool,
): Promise<OfficeSchool | undefined> {
  const [added] = await db.insert(schools).values(school).onConflictDoNothing().returning(SCHOOL);
  return added;
}

export async function updateSchool({ db }: Queries, school: OfficeSchool): Promise<void> {
  await db.update(schools).set(school).where(eq(id, school.id));
}

export function listSchools({ db }: Queries): Promise<OfficeSchool[]> {
  return db.select(SCHOOL).from(schools).orderBy(code);
}

export async function schoolByCode({ db }: Queries, wanted: string): Promise<OfficeSchool> {
  const [school] = await db
    .select(SCHOOL)
    .from(schools)
    .where(sql`lower(${code}) = lower(${wanted.trim()})`);
  if (school) return school;
  throw new ApiError('not_found', `No school has the code ${wanted.slice(0, 40)}.`);
}

export async function schoolIdsOf(queries: Queries, codes: string[]): Promise<string[]> {
  const ids = [];
  for (const each of codes) ids.push((await schoolByCode(queries, each)).id);
  return ids;
}

/** Every bus that the school has or had. */
export async function busIdsOf({ db }: Queries, schoolId: string): Promise<string[]> {
  const fleet = await db.select({ id: buses.id }).from(buses).where(eq(buses.schoolId, schoolId));
  return fleet.map((bus) => bus.id);
}
