import { z } from 'zod';
import { MAX_CAPACITY } from './bus';

export const MAX_ROSTER_ROWS = 100_000;
export const MAX_ROSTER_FILE_BYTES = 20 * 1024 * 1024;
/** Of a roster's faults, warnings or reused ids. The rest are only counted. */
export const MAX_LISTED_FAULTS = 300;

/** Any text passes here, so that the roster's rules can report every faulty cell at once. */
const cell = z.union([z.string(), z.number()], 'Send text or a number.').nullish();

const usualCellsSchema = z.object({
  student_id: cell,
  name: cell,
  class: cell,
  bus: cell,
  route: cell,
  capacity: cell,
  stop: cell,
  stop_order: cell,
});

const optionalCellsSchema = z.object({
  /** The bus home. Empty means `bus`, and "none" means no ride. */
  pm_bus: cell,
  pm_stop: cell,
  pm_stop_order: cell,
  driver_note: cell,
});

const rosterCellsSchema = usualCellsSchema.extend(optionalCellsSchema.shape).extend({
  // Other ways for a row to say those things. They are read, and never written.
  /** A bus for the morning only. */
  am_bus: cell,
  /** "AM" or "PM", where each ride has a row of its own. */
  direction: cell,
  pickup_time: cell,
  pm_time: cell,
  /** Which of its bus's runs the row is on. A bus can have only one each way. */
  run: cell,
  /** "inactive" leaves the child out. */
  status: cell,
});

export const rosterFieldSchema = rosterCellsSchema.keyof();
export type RosterField = z.infer<typeof rosterFieldSchema>;
export const ROSTER_FIELDS = usualCellsSchema.keyof().options;
export const OPTIONAL_ROSTER_FIELDS = optionalCellsSchema.keyof().options;
export const ALL_ROSTER_FIELDS = rosterFieldSchema.options;

const placeSchema = z.object({ line: z.int(), sheet: z.string().optional() });
export type RosterPlace = z.infer<typeof placeSchema>;

export const rosterRowSchema = rosterCellsSchema.extend({
  /** What to call this row in a report. By default its place in the list, from 1. */
  line: z.int().positive().optional(),
  sheet: z.string().max(100).optional(),
});
export type RosterRow = z.infer<typeof rosterRowSchema>;

export const rosterRowsSchema = z.object({ rows: z.array(rosterRowSchema) });
export type RosterRows = z.infer<typeof rosterRowsSchema>;

// Strict, because a misspelt `dryRun` must not turn a preview into an import.
export const rosterImportSchema = z.strictObject(
  {
    // The length is checked first, so an oversized roster is refused without reading its rows.
    rows: z
      .array(z.unknown())
      .max(MAX_ROSTER_ROWS, `Send at most ${MAX_ROSTER_ROWS} rows.`)
      .pipe(z.array(rosterRowSchema)),
    dryRun: z.boolean().optional(),
    allowRemovals: z.boolean().optional(),
    /** Ids whose names changed beyond recognition still name the same children. */
    allowRenames: z.boolean().optional(),
    /** For new buses whose rows give none. */
    capacity: z
      .int(`The capacity must be a whole number from 1 to ${MAX_CAPACITY}.`)
      .min(1)
      .max(MAX_CAPACITY)
      .optional(),
  },
  'Send an object with "rows", and nothing else but "dryRun", "allowRemovals", "allowRenames" and "capacity".',
);
export type RosterImport = z.infer<typeof rosterImportSchema>;

export const rosterProblemSchema = placeSchema.extend({
  /** Null when the fault is in the row as a whole. */
  column: rosterFieldSchema.nullable(),
  message: z.string(),
  /** Set where the way on may be an option, and not a change to the row. */
  cause: z
    .enum(['no_capacity', 'wrong_encoding', 'unknown_direction', 'two_runs', 'id_twice'])
    .optional(),
});
export type RosterProblem = z.infer<typeof rosterProblemSchema>;

/** An id that seems to have passed from one child to another. */
const renameSchema = z.object({ studentId: z.string(), from: z.string(), to: z.string() });
export type Rename = z.infer<typeof renameSchema>;

/** What a refused import adds to its error: the first of each list, and how many there are. */
export const importRefusalSchema = z
  .object({
    problems: z.array(rosterProblemSchema),
    problemCount: z.int(),
    renames: z.array(renameSchema),
    renameCount: z.int(),
  })
  .partial();
export type ImportRefusal = z.infer<typeof importRefusalSchema>;

const changeSchema = z.object({ field: rosterFieldSchema, from: z.string(), to: z.string() });
export type RosterChange = z.infer<typeof changeSchema>;

/** `bus` is the morning's, or for a child who only rides home, that one. */
const childSchema = z.object({ studentId: z.string(), name: z.string(), bus: z.string() });
const changedChildSchema = childSchema.extend({ changes: z.array(changeSchema) });

const skippedSchema = placeSchema.extend({
  studentId: z.string(),
  name: z.string(),
  reason: z.enum(['no_bus', 'not_riding', 'inactive', 'total']),
});
export type SkippedRow = z.infer<typeof skippedSchema>;

export const importReportSchema = z.object({
  dryRun: z.boolean(),
  /** Over a fifth of the school's children would leave. */
  needsAllowRemovals: z.boolean(),
  needsAllowRenames: z.boolean(),
  renames: z.array(renameSchema),
  children: z.object({
    total: z.int(),
    unchanged: z.int(),
    added: z.array(childSchema),
    moved: z.array(changedChildSchema),
    changed: z.array(changedChildSchema),
    removed: z.array(childSchema),
  }),
  /** How many children ride in each way. These add up to the total. */
  rides: z.object({
    sameBothWays: z.int(),
    otherBusHome: z.int(),
    otherStopHome: z.int(),
    toSchoolOnly: z.int(),
    homeOnly: z.int(),
  }),
  buses: z.object({
    total: z.int(),
    added: z.array(z.string()),
    changed: z.array(z.object({ bus: z.string(), changes: z.array(changeSchema) })),
    removed: z.array(z.string()),
  }),
  skipped: z.array(skippedSchema),
  warnings: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReportSchema>;
