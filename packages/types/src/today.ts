import { z } from 'zod';
import { correctionSchema } from './correction';
import { daySchema, idSchema, instantSchema, orUnknown } from './fields';
import { childRefSchema, flagSchema, levelCountsSchema, offsetSchema } from './flag';
import { flagKindSchema, flagLevelSchema } from './flag-kinds';
import { rideSchema } from './ride';
import { clockedSchoolSchema } from './school';
import { directionSchema } from './trip';

/** Of today, a child is in at most one besides `rodeIn`. `didNotBoard` gave no reason. */
export const childGroupSchema = z.enum(['rodeIn', 'onBus', 'dropped', 'explained', 'didNotBoard']);
export type ChildGroup = z.infer<typeof childGroupSchema>;

/** A child, with the ride that puts them in a group. */
const namedChildSchema = childRefSchema.extend({ ride: rideSchema });
export type NamedChild = z.infer<typeof namedChildSchema>;

const busRefs = z.array(z.object({ id: idSchema, number: z.string() }));

/** `notStarted` have riders and no trip. Those that are late also have a flag. */
const busProgressSchema = z.object({
  notStarted: busRefs,
  running: busRefs,
  ended: busRefs,
});
export type BusProgress = z.infer<typeof busProgressSchema>;

/** What stands in the way of an all-clear, most serious first. */
const obstacleSchema = z.enum([
  'flags',
  'taps_held',
  'trips_running',
  /** An expected run has no trip yet, as is usual for the way home all morning. */
  'runs_to_come',
]);
export type Obstacle = z.infer<typeof obstacleSchema>;

/** GET /schools/:id/today */
export const todaySchema = z.object({
  school: clockedSchoolSchema,
  /** The part of the day that the school is in. */
  direction: directionSchema,
  allClear: z.boolean(),
  obstacles: z.array(orUnknown(obstacleSchema)),
  /** No bus has started, and one usually has by now. It is `confirmed` once a transporter says so. */
  noBusesToday: orUnknown(z.enum(['ask', 'confirmed'])).nullable(),
  buses: z.record(directionSchema, busProgressSchema),
  /** `unaccounted` have an Act now or Check flag about where they are, of any day. */
  counts: z.object({
    rodeIn: z.int(),
    onBus: z.int(),
    dropped: z.int(),
    explained: z.int(),
    didNotBoard: z.int(),
    unaccounted: z.int(),
  }),
  /** The open flags, of any day. */
  levels: levelCountsSchema,
  /** The first page of them. */
  flags: z.array(flagSchema),
  /** What transporters resolved or corrected lately, newest first. */
  corrections: z.array(correctionSchema),
  serverTime: instantSchema,
});
export type Today = z.infer<typeof todaySchema>;

export const NAMES_PER_PAGE = 100;

export const groupQuerySchema = z.object({ group: childGroupSchema, offset: offsetSchema });
export type GroupQuery = z.infer<typeof groupQuerySchema>;

/** GET /schools/:id/today/names. By bus, then name. */
export const groupNamesSchema = z.object({
  children: z.array(namedChildSchema),
  total: z.int(),
  next: z.int().nullable(),
});
export type GroupNames = z.infer<typeof groupNamesSchema>;

export const MOST_URGENT_NAMED = 3;

/** GET /flag-counts, for each of the account's schools. */
export const flagCountsSchema = z.array(
  z.object({
    schoolId: idSchema,
    levels: levelCountsSchema,
    /** The Act now flags that nobody is on (POST /schools/:id/flags/:flagId/acknowledge). */
    unacknowledged: z.int(),
    /** The first few of them. */
    urgent: z.array(
      z.object({
        id: idSchema,
        kind: orUnknown(flagKindSchema),
        busNumber: z.string(),
        name: z.string().nullable(),
      }),
    ),
  }),
);
export type FlagCounts = z.infer<typeof flagCountsSchema>;

/** Today for a school's own programs, with the roster's ids and the register's names for things. */
export const officeTodaySchema = z.object({
  school: z.string(),
  date: daySchema,
  all_clear: z.boolean(),
  /** Whether anyone hears of a flag with the app closed. */
  alerts: z.object({ set_up: z.boolean(), failing_since: instantSchema.nullable() }),
  /** Why it is not. */
  obstacles: z.array(orUnknown(obstacleSchema)),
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
      level: flagLevelSchema,
    }),
  ),
  children: z.record(
    z.enum(['rode_in', 'on_bus', 'dropped', 'explained', 'did_not_board', 'unaccounted']),
    z.int(),
  ),
  buses: z.record(
    directionSchema,
    z.record(z.enum(['not_started', 'running', 'ended']), z.array(z.string())),
  ),
  flags: z.array(
    z.object({
      kind: flagKindSchema,
      level: flagLevelSchema,
      bus: z.string(),
      date: daySchema,
      direction: directionSchema,
      driver: z.string().nullable(),
      names: z.array(z.string()),
    }),
  ),
});
export type OfficeToday = z.infer<typeof officeTodaySchema>;
