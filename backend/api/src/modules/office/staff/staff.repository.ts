import type { StaffMember } from '@school-transport/types';
import { and, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../../../infra/database/database';
import { schools, staffRoles, transporters } from '../../../infra/database/schema';

export type StoredMember = Omit<StaffMember, 'locked' | 'disabled'> & { id: string };

function membersWhere({ db }: Queries, condition?: SQL): Promise<StoredMember[]> {
  return db
    .select({
      id: transporters.id,
      email: transporters.email,
      hasPassword: sql<boolean>`${transporters.passwordHash} is not null`,
      twoFactorEnabled: transporters.twoFactorEnabled,
      allSchools: sql<boolean>`bool_or(${staffRoles.schoolId} is null)`,
      schools: sql<
        string[]
      >`array_remove(array_agg(${schools.code} order by ${schools.code}), null)`,
    })
    .from(transporters)
    .innerJoin(staffRoles, eq(staffRoles.accountId, transporters.id))
    .leftJoin(schools, eq(schools.id, staffRoles.schoolId))
    .where(and(isNull(transporters.disabledAt), condition))
    .groupBy(transporters.id)
    .orderBy(transporters.email);
}

/** A school's staff include those who have all schools. */
export function listStaff(queries: Queries, schoolId?: string): Promise<StoredMember[]> {
  if (!schoolId) return membersWhere(queries);
  const ofSchool = queries.db
    .select({ id: staffRoles.accountId })
    .from(staffRoles)
    .where(or(eq(staffRoles.schoolId, schoolId), isNull(staffRoles.schoolId)));
  return membersWhere(queries, inArray(transporters.id, ofSchool));
}

export async function findMember(
  queries: Queries,
  email: string,
): Promise<StoredMember | undefined> {
  return (await membersWhere(queries, eq(transporters.email, email)))[0];
}

/** Without `schoolIds`, every role. */
export async function deleteRoles(
  { db }: Queries,
  accountId: string,
  schoolIds?: string[],
): Promise<void> {
  const ofSchools = schoolIds && inArray(staffRoles.schoolId, schoolIds);
  await db.delete(staffRoles).where(and(eq(staffRoles.accountId, accountId), ofSchools));
}

/** Null is all schools. */
export async function addRoles(
  { db }: Queries,
  accountId: string,
  schoolIds: (string | null)[],
): Promise<void> {
  const roles = schoolIds.map((schoolId) => ({ accountId, schoolId }));
  await db.insert(staffRoles).values(roles).onConflictDoNothing();
}
