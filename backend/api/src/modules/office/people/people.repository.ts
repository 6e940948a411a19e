import * as Api from '@school-transport/types';
import { and, eq, inArray, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { Queries } from '../../../infra/database/database';
import * as tables from '../../../infra/database/schema';

const { schools, staffRoles, transporters: accounts, transporterSchools } = tables;

/** Being a transporter, or being office staff. One account can be both. */
export interface Role<Shown = unknown> {
  /** As a message says it. */
  name: string;
  shown: z.ZodType<Shown>;
  /** The table that links an account to its schools in this role, and its column for the account. */
  links: typeof transporterSchools | typeof staffRoles;
  accountId: PgColumn;
  isHeld: SQL | undefined;
}

export const TRANSPORTER: Role<Api.OfficeTransporter> = {
  name: 'transporter',
  shown: Api.officeTransporterSchema,
  links: transporterSchools,
  accountId: transporterSchools.transporterId,
  isHeld: eq(accounts.isTransporter, true),
};

export const STAFF: Role<Api.StaffMember> = {
  name: 'member of staff',
  shown: Api.staffMemberSchema,
  links: staffRoles,
  accountId: staffRoles.accountId,
  isHeld: and(isNotNull(staffRoles.accountId), isNull(accounts.disabledAt)),
};

export type Person = Omit<Api.StaffMember, 'locked'> & { id: string };

/** Those who hold the role. A school's staff include those who have all schools. */
export function findPeople(
  { db }: Queries,
  { links, accountId, isHeld }: Role,
  { email, schoolId }: { email?: string; schoolId?: string },
): Promise<Person[]> {
  const isForAll = and(isNotNull(accountId), isNull(links.schoolId));
  const codes = sql<string[]>`array_agg(${schools.code} order by ${schools.code})`;
  return db
    .select({
      id: accounts.id,
      email: accounts.email,
      hasPassword: isNotNull(accounts.passwordHash).mapWith(Boolean),
      twoFactorEnabled: accounts.twoFactorEnabled,
      disabled: isNotNull(accounts.disabledAt).mapWith(Boolean),
      allSchools: sql<boolean>`bool_or(${isForAll})`,
      schools: sql<string[]>`array_remove(${codes}, null)`,
    })
    .from(accounts)
    .leftJoin(links, eq(accountId, accounts.id))
    .leftJoin(schools, eq(schools.id, links.schoolId))
    .where(and(isHeld, email ? eq(accounts.email, email) : undefined))
    .groupBy(accounts.id)
    .having(schoolId ? sql`bool_or(${or(eq(links.schoolId, schoolId), isForAll)})` : undefined)
    .orderBy(accounts.email);
}

/** Locks a transporter's account, even a disabled one, until the transaction ends. */
export async function holdTransporter(
  { db }: Queries,
  email: string,
): Promise<{ id: string; disabledAt: string | null } | undefined> {
  const [account] = await db
    .select({ id: accounts.id, disabledAt: accounts.disabledAt })
    .from(accounts)
    .where(and(eq(accounts.email, email), TRANSPORTER.isHeld))
    .for('no key update');
  return account;
}

export async function linkTransporter(
  { db }: Queries,
  transporterId: string,
  schoolIds: string[],
): Promise<void> {
  const links = schoolIds.map((schoolId) => ({ transporterId, schoolId }));
  await db.insert(transporterSchools).values(links).onConflictDoNothing();
}

/** A null school is all schools. */
export async function linkStaff(
  { db }: Queries,
  accountId: string,
  schoolIds: (string | null)[],
): Promise<void> {
  const links = schoolIds.map((schoolId) => ({ accountId, schoolId }));
  await db.insert(staffRoles).values(links).onConflictDoNothing();
}

/** Takes these schools from an account, or else all of them. Returns those that it had. */
export async function unlink(
  { db }: Queries,
  { links, accountId }: Role,
  id: string,
  schoolIds?: string[],
): Promise<string[]> {
  const deleted = await db
    .delete(links)
    .where(and(eq(accountId, id), schoolIds && inArray(links.schoolId, schoolIds)))
    .returning({ schoolId: links.schoolId });
  return deleted.flatMap(({ schoolId }) => schoolId ?? []);
}
