import { z } from 'zod';
import { correctionSchema } from './correction';
import { daySchema, idSchema, instantSchema } from './fields';
import { childRefSchema, flagKindSchema, flagSchema } from './flag';
import { rideSchema } from './ride';
import { clockedSchoolSchema } from './school';
import { directionSchema } from './trip';

/** Of today, a child is in at most one besides `rodeIn`. */
export const childGroupSchema = z.enum(['rodeIn', 'onBus', 'dropped', 'explained', 'unaccounted']);
export type ChildGroup = z.infer<typeof childGroupSchema>;

/** A child, with the ride that puts them in a group. */
export const namedChildSchema = childRefSchema.extend({ ride: rideSchema });
export type NamedChild = z.infer<typeof namedChildSchema>;

const busRefs = z.array(z.object({ id: idSchema, number: z.string() }));

/** `notStarted` have riders and no trip. Those that are overdue also have a flag. */
export const busProgressSchema = z.object({
  notStarted: busRefs,
  running: busRefs,
  ended: busRefs,
});
export type BusProgress = z.infer<typeof busProgressSchema>;

export const todaySchema = z.object({
  school: clockedSchoolSchema,
  /** The part of the day that the school is in. */
  direction: directionSchema,
  buses: z.record(directionSchema, busProgressSchema),
  counts: z.record(childGroupSchema, z.int()),
  /** Earlier days' too, for as long as their flags last. */
  unaccounted: z.array(namedChildSchema),
  /** Most urgent first. */
  flags: z.array(flagSchema),
  /** What transporters resolved or corrected lately, newest first. */
  corrections: z.array(correctionSchema),
  serverTime: instantSchema,
});
export type Today = z.infer<typeof todaySchema>;

export const groupQuerySchema = z.object({ group: childGroupSchema });
export type GroupQuery = z.infer<typeof groupQuerySchema>;

/** By bus, then name. */
export const groupNamesSchema = z.object({ children: z.array(namedChildSchema) });
export type GroupNames = z.infer<typeof groupNamesSchema>;

export const flagCountsSchema = z.array(
  z.object({ schoolId: idSchema, flags: z.int(), unaccounted: z.int() }),
);
export type FlagCounts = z.infer<typeof flagCountsSchema>;

/** Today for a school's own programs, with the roster's ids and the register's names for things. */
export const officeTodaySchema = z.object({
  school: z.string(),
  date: daySchema,
  unaccounted: z.array(
    z.object({
      /** Empty for a guest who has not been matched. */
      student_id: z.string(),
      name: z.string(),
      class: z.string(),
      bus: z.string(),
      date: daySchema,
      direction: directionSchema,
      reason: flagKindSchema,
    }),
  ),
  children: z.record(z.enum(['rode_in', 'on_bus', 'dropped', 'explained', 'unaccounted']), z.int()),
  buses: z.record(
    directionSchema,
    z.record(z.enum(['not_started', 'running', 'ended']), z.array(z.string())),
  ),
  flags: z.array(
    z.object({
      kind: flagKindSchema,
      bus: z.string(),
      date: daySchema,
      direction: directionSchema,
      driver: z.string().nullable(),
      names: z.array(z.string()),
    }),
  ),
});
export type OfficeToday = z.infer<typeof officeTodaySchema>;
