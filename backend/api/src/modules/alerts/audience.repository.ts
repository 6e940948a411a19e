import { and, eq, isNull } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { schools, transporters, transporterSchools } from '../../infra/database/schema';

/** Whom a school's mail goes to. */
export interface Audience {
  school: { id: string; code: string; name: string };
  transporters: { email: string; checkMail: boolean }[];
  escalation: string[];
}

export async function audienceOf({ db }: Queries, schoolId: string): Promise<Audience> {
  const { id, code, name, escalationEmails } = schools;
  const [found] = await db
    .select({ school: { id, code, name }, escalation: escalationEmails })
    .from(schools)
    .where(eq(id, schoolId));
  if (!found) throw new Error('A school is never deleted.');
  const linked = await db
    .select({ email: transporters.email, checkMail: transporters.checkMail })
    .from(transporterSchools)
    .innerJoin(transporters, eq(transporters.id, transporterSchools.transporterId))
    .where(and(eq(transporterSchools.schoolId, schoolId), isNull(transporters.disabledAt)))
    .orderBy(transporters.email);
  return { ...found, transporters: linked };
}

export async function wantsCheckMail({ db }: Queries, transporterId: string): Promise<boolean> {
  const { id, checkMail } = transporters;
  const [found] = await db.select({ checkMail }).from(transporters).where(eq(id, transporterId));
  return found?.checkMail ?? false;
}
