import { z } from 'zod';

export const MAX_ROSTER_ROWS = 100_000;
export const MAX_ROSTER_FILE_BYTES = 20 * 1024 * 1024;

/** Any text passes here, so that the roster's rules can report every faulty cell at once. */
const cell = z.union([z.string(), z.number()], 'Send text or a number.').nullish();

const rosterCellsSchema = z.object({
  student_id: cell,
  name: cell,
  class: cell,
  bus: cell,
  route: cell,
  capacity: cell,
  stop: cell,
  stop_order: cell,
});

export const rosterFieldSchema = rosterCellsSchema.keyof();
export type RosterField = z.infer<typeof rosterFieldSchema>;
export const ROSTER_FIELDS = rosterFieldSchema.options;

export const rosterRowSchema = rosterCellsSchema.extend({
  /** What to call this row in a report. By default its place in the list, from 1. */
  line: z.int().positive().optional(),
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
  },
  'Send an object with "rows", and nothing else but "dryRun" and "allowRemovals".',
);
export type RosterImport = z.infer<typeof rosterImportSchema>;

export const rosterProblemSchema = z.object({
  line: z.int(),
  /** Null when the fault is in the row as a whole. */
  column: rosterFieldSchema.nullable(),
  message: z.string(),
});
export type RosterProblem = z.infer<typeof rosterProblemSchema>;

const changeSchema = z.object({ field: rosterFieldSchema, from: z.string(), to: z.string() });
export type RosterChange = z.infer<typeof changeSchema>;

const childSchema = z.object({ studentId: z.string(), name: z.string(), bus: z.string() });
const changedChildSchema = childSchema.extend({ changes: z.array(changeSchema) });

export const importReportSchema = z.object({
  dryRun: z.boolean(),
  /** Over a fifth of the school's children would leave. */
  needsAllowRemovals: z.boolean(),
  children: z.object({
    total: z.int(),
    unchanged: z.int(),
    added: z.array(childSchema),
    moved: z.array(changedChildSchema),
    changed: z.array(changedChildSchema),
    removed: z.array(childSchema),
  }),
  buses: z.object({
    total: z.int(),
    added: z.array(z.string()),
    changed: z.array(z.object({ bus: z.string(), changes: z.array(changeSchema) })),
    removed: z.array(z.string()),
  }),
  /** Rows without a bus. */
  skipped: z.array(z.object({ line: z.int(), studentId: z.string(), name: z.string() })),
  warnings: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReportSchema>;
