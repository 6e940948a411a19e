import { z } from 'zod';
import { MAX_CAPACITY } from './bus';
import { rawText } from './fields';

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
  /** "AM" or "PM", where each ride has a row of its own. */
  direction: cell,
  /** The weekdays of the row's rides, such as "Mon-Wed, Fri". Empty means every day. */
  days: cell,
  /** The first and last day of the row's rides, as YYYY-MM-DD. */
  start_date: cell,
  end_date: cell,
  guardian_phone: cell,
  medical_note: cell,
  /** Who must meet the child at the drop: names, or "any adult". */
  met_by: cell,
});

const rosterCellsSchema = usualCellsSchema.extend(optionalCellsSchema.shape).extend({
  // Other ways for a row to say those things. They are read, and never written.
  /** A bus for the morning only. */
  am_bus: cell,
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

/** Of the answers that a school remembers. Past this, the oldest are asked again. */
export const MAX_IMPORT_ANSWERS = 5000;

/** What a school has said of its files: for each question's id, the value that was chosen. */
export const importAnswersSchema = z
  .record(rawText(300), rawText(300))
  .refine((answers) => Object.keys(answers).length <= MAX_IMPORT_ANSWERS, 'Too many answers.');
export type ImportAnswers = z.infer<typeof importAnswersSchema>;

/** All that reading a file needs to know of its school. */
export const importSetupSchema = z.object({
  schoolName: z.string(),
  timezone: z.string(),
  /** The numbers of its buses. */
  buses: z.array(z.string()),
  /** Those of buses that it no longer has, whose seats are still known. */
  formerBuses: z.array(z.string()),
  /** The optional fields that it has a value in for some child. */
  fieldsInUse: z.array(rosterFieldSchema),
  answers: z.record(z.string(), z.string()),
});
export type ImportSetup = z.infer<typeof importSetupSchema>;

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
    /** The fields that the rows' source has. Any other is left as it is stored. */
    fields: z.array(rosterFieldSchema).max(100).optional(),
    /** A new name for a known id needs `allowRenames`, even one that is much like the old. */
    strictNames: z.boolean().optional(),
    /** To remember, once the import is stored. */
    answers: importAnswersSchema.optional(),
    /** A preview's. The import is refused if the roster has changed since. */
    revision: rawText(100).optional(),
  },
  'Send an object with "rows", and nothing else but "dryRun", "allowRemovals", "allowRenames", "capacity", "fields", "strictNames", "answers" and "revision".',
);
export type RosterImport = z.infer<typeof rosterImportSchema>;

export const rosterProblemSchema = placeSchema.extend({
  /** Null when the fault is in the row as a whole. */
  column: rosterFieldSchema.nullable(),
  message: z.string(),
  /** Set where the way on may be an option, and not a change to the row. */
  cause: z.enum(['no_capacity', 'wrong_encoding', 'two_runs', 'id_twice']).optional(),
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
  reason: z.enum(['no_bus', 'not_riding', 'inactive', 'total', 'left_out', 'ended']),
});
export type SkippedRow = z.infer<typeof skippedSchema>;

export const importReportSchema = z.object({
  dryRun: z.boolean(),
  /** Of the roster that a preview was made against. Send it with the import. */
  revision: z.string().optional(),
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
  /** Notes, phone numbers and who meets the child, where the import would empty them. */
  lost: z.array(changedChildSchema),
  /** Children who rode in today, and whose ride home today the import would take away. */
  noRideHome: z.array(childSchema),
  /** Changes made by hand that the import would undo. `what` is a sentence. */
  undone: z.array(z.object({ name: z.string(), what: z.string() })),
  warnings: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReportSchema>;
