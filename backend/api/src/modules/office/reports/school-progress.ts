import type { SchoolProgress } from '@school-transport/types';
import { and, eq, exists, inArray, isNull } from 'drizzle-orm';
import type { Queries } from '../../../infra/database/database';
import * as tables from '../../../infra/database/schema';

const { buses, driverCodes, marks, students, transporters, transporterSchools, trips } = tables;

export async function schoolProgress({ db }: Queries, schoolId: string): Promise<SchoolProgress> {
  const ofSchool = eq(buses.schoolId, schoolId);
  const inUse = and(ofSchool, buses.active);
  const fleet = db.select({ id: buses.id }).from(buses).where(inUse);
  const linked = db
    .select({ id: transporterSchools.transporterId })
    .from(transporterSchools)
    .where(eq(transporterSchools.schoolId, schoolId));
  const markedTrips = await db
    .select({ id: trips.id })
    .from(trips)
    .innerJoin(buses, eq(buses.id, trips.busId))
    .where(and(ofSchool, exists(db.select().from(marks).where(eq(marks.tripId, trips.id)))))
    .limit(1);
  return {
    children: await db.$count(students, and(eq(students.schoolId, schoolId), students.active)),
    transporters: await db.$count(
      transporters,
      and(inArray(transporters.id, linked), isNull(transporters.disabledAt)),
    ),
    buses: await db.$count(buses, inUse),
    busesWithCode: await db.$count(
      driverCodes,
      and(inArray(driverCodes.busId, fleet), isNull(driverCodes.revokedAt)),
    ),
    hasMarks: markedTrips.length > 0,
  };
}
