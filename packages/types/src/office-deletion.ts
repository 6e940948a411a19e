import { z } from 'zod';
import { daySchema, text } from './fields';

/** Without it, the reply only says what would be deleted. */
const confirm = z.boolean().optional();

export const eraseSchema = z.object({ studentId: text(200), confirm });
export type Erase = z.infer<typeof eraseSchema>;

export const purgeSchema = z.object({
  before: daySchema.refine((day) => day >= '1970', 'This date is out of range.'),
  confirm,
});
export type Purge = z.infer<typeof purgeSchema>;

/** Something typed that holds part of a name. It may be about someone else, so a person judges. */
const mentionSchema = z.object({ id: z.string(), place: z.string(), text: z.string() });
export type Mention = z.infer<typeof mentionSchema>;

export const mentionSearchSchema = z.object({
  name: text(200),
  /** The ids of the mentions to take the name out of. */
  clear: z.array(text(20)).max(1000).optional(),
});
export type MentionSearch = z.infer<typeof mentionSearchSchema>;

export const mentionsSchema = z.object({ cleared: z.int(), mentions: z.array(mentionSchema) });
export type Mentions = z.infer<typeof mentionsSchema>;

const deletionSchema = z.object({
  deleted: z.boolean(),
  trips: z.int(),
  /** Marks, explanations, undos and refused taps. */
  records: z.int(),
  corrections: z.int(),
  /** Notes, feedback and guests' names that stay, with a deleted child's name taken out. */
  mentions: z.int(),
});

/** `trips` are those that the child is taken off. */
export const erasureSchema = deletionSchema.extend({
  child: z.object({
    studentId: z.string(),
    name: z.string(),
    onRoster: z.boolean(),
    /** They have an open flag, which goes with them: nobody will be looking for them. */
    flagged: z.boolean(),
  }),
  possibleMentions: z.array(mentionSchema),
});
export type Erasure = z.infer<typeof erasureSchema>;

export const purgeReportSchema = deletionSchema.extend({
  /** Children who have left the roster and are on no later trip. */
  formerChildren: z.int(),
  /** From before the date, and kept. */
  runningTrips: z.int(),
  /** The days that are kept because they have an open flag. */
  flaggedDays: z.array(daySchema),
  /** Only a part was deleted in the time that one request has. Send it again. */
  unfinished: z.boolean(),
});
export type PurgeReport = z.infer<typeof purgeReportSchema>;
