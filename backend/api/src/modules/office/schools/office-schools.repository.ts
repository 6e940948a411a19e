import type { NewSchool, OfficeSchool } from '@school-transport/types';
import { eq, sql } from 'drizzle-orm';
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

export async function findSchool(
  { db }: Queries,
  wanted: string,
): Promise<OfficeSchool | undefined> {
  const [school] = await db
    .select(SCHOOL)
    .from(schools)
    .where(sql`lower(${code}) = lower(${wanted})`);
  return school;
}

/** Also those that have left the roster. */
export async function busIdsOf({ db }: Queries, schoolId: string): Promise<string[]> {
  const fleet = await db.select({ id: buses.id }).from(buses).where(eq(buses.schoolId, schoolId));
  return fleet.map((bus) => bus.id);
}
