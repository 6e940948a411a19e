import type { ClockedSchool, School, SchoolClock } from '@school-transport/types';
import { schoolClock } from './school-clock';

export type StoredSchool = School & Pick<SchoolClock, 'timezone'>;

/** SQL for the `StoredSchool` of the table with this alias. */
export function schoolJson(alias: string): string {
  return `json_build_object('id', ${alias}.id, 'name', ${alias}.name, 'code', ${alias}.code,
    'city', ${alias}.city, 'timezone', ${alias}.timezone)`;
}

export function clocked(school: StoredSchool, now: number): ClockedSchool {
  return { ...school, ...schoolClock(school.timezone, now) };
}
