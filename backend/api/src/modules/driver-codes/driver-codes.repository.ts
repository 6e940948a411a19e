import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Queries } from '../../infra/database/database';
import { buses, driverCodes, schools } from '../../infra/database/schema';

export type StoredCode = typeof driverCodes.$inferSelect;

export async function findActiveCode(
  { db }: Queries,
  busId: string,
): Promise<StoredCode | undefined> {
  const [code] = await db
    .select()
    .from(driverCodes)
    .where(and(eq(driverCodes.busId, busId), isNull(driverCodes.revokedAt)));
  return code;
}

/** The buses of these schools that have an active code. `school` is the school's code. */
export function busesWithCode(
  { db }: Queries,
  schoolIds: string[],
): Promise<{ id: string; number: string; schoolId: string; school: string }[]> {
  return db
    .select({ id: buses.id, number: buses.number, schoolId: schools.id, school: schools.code })
    .from(buses)
    .innerJoin(schools, eq(schools.id, buses.schoolId))
    .innerJoin(driverCodes, eq(driverCodes.busId, buses.id))
    .where(and(inArray(schools.id, schoolIds), isNull(driverCodes.revokedAt)));
}
