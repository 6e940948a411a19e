import { z } from 'zod';
import { daySchema, idSchema, text } from './fields';

export const SEARCH_MIN_LENGTH = 3;
export const MOST_SCHOOLS_FOUND = 20;

export const schoolSchema = z.object({
  id: idSchema,
  name: z.string(),
  code: z.string(),
  city: z.string(),
});
export type School = z.infer<typeof schoolSchema>;

/** What a phone needs to tell the school's time without a timezone database. */
export const schoolClockSchema = z.object({
  timezone: z.string(),
  utcOffsetMinutes: z.int(),
  today: daySchema,
});
export type SchoolClock = z.infer<typeof schoolClockSchema>;

export const clockedSchoolSchema = schoolSchema.extend(schoolClockSchema.shape);
export type ClockedSchool = z.infer<typeof clockedSchoolSchema>;

export const schoolSearchSchema = z.object({
  q: text(100).min(SEARCH_MIN_LENGTH, `Type at least ${SEARCH_MIN_LENGTH} characters.`),
});
export type SchoolSearch = z.infer<typeof schoolSearchSchema>;

export const schoolListSchema = z.array(schoolSchema);
