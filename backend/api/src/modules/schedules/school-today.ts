import { addDays, endOfDay, toInstant } from '@school-transport/rules';
import { eq } from 'drizzle-orm';
import { schoolClock } from '../../common/school-clock';
import type { Queries } from '../../infra/database/database';
import { schools } from '../../infra/database/schema';
import type { Since } from '../schedules/schedules.repository';

export type SchoolToday = Since & { utcOffsetMinutes: number };

export function startOfDay(date: string, utcOffsetMinutes: number): Since {
  return { date, at: toInstant(endOfDay(addDays(date, -1), utcOffsetMinutes) + 1) };
}

/** A school's date, and the moment at which that day began. */
export async function schoolToday(
  { db }: Queries,
  schoolId: string,
  now: number,
): Promise<SchoolToday> {
  const [school] = await db
    .select({ timezone: schools.timezone })
    .from(schools)
    .where(eq(schools.id, schoolId));
  const { today, utcOffsetMinutes } = schoolClock(school?.timezone ?? 'UTC', now);
  return { ...startOfDay(today, utcOffsetMinutes), utcOffsetMinutes };
}
