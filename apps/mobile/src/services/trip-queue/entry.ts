import {
  actionSchema,
  directionSchema,
  idSchema,
  instantSchema,
  outcomeSchema,
  refusalSchema,
  typedNameSchema,
  type Action,
} from '@school-transport/types';
import { z } from 'zod';

const tap = z.object({ id: idSchema, at: instantSchema, driverName: typedNameSchema.optional() });

/** A tap that is about no one child. A Start's id is the trip's. */
const tripActionSchema = z.discriminatedUnion('type', [
  tap.extend({
    type: z.literal('start'),
    direction: directionSchema,
    listVersion: z.int().optional(),
  }),
  tap.extend({ type: z.literal('end'), busChecked: z.boolean() }),
  tap.extend({ type: z.literal('cancel') }),
  tap.extend({ type: z.literal('resume') }),
  tap.extend({ type: z.literal('switch'), direction: directionSchema }),
  tap.extend({ type: z.literal('still_driving') }),
  tap.extend({ type: z.literal('help') }),
]);
export type TripAction = z.infer<typeof tripActionSchema>;

/** Kept with a tap made while the phone's clock was unchecked, until the server gives the time. */
const clockDoubtSchema = z.object({
  /** When the server last gave the time. The tap was later. */
  after: z.number(),
  /** How often since then the clock is known to have been wrong. */
  resets: z.int(),
  /** The days on which it may have been, if the server's time did not settle it. */
  days: z.array(z.string()).optional(),
});
export type ClockDoubt = z.infer<typeof clockDoubtSchema>;

const common = z.object({
  /** Its place in the queue. Order never comes from a clock. */
  seq: z.int(),
  busId: z.string(),
  /** Empty for a call for help with no trip. */
  tripId: z.string(),
  /** When it joined the queue, or joined it again, on the server's clock. */
  queuedAt: z.number(),
  /**
   * `held` waited too long, and `before_scan` was unsent when the bus was scanned again. Neither is
   * sent until the driver says so.
   */
  status: z.enum(['waiting', 'held', 'before_scan', ...outcomeSchema.options]),
  /** While it has this, its time may be wrong and it is not sent. */
  doubt: clockDoubtSchema.optional(),
  /** The first board version that holds its outcome. */
  version: z.int().optional(),
  /** Why a rule refused it, or the server's code if its whole request was refused. */
  reason: refusalSchema.optional(),
  code: z.string().optional(),
});

const childEntrySchema = common.extend({ studentId: z.string(), action: actionSchema });
const tripEntrySchema = common.extend({
  studentId: z.undefined().optional(),
  action: tripActionSchema,
});

/** One tap as the phone stores it: ids and times, and no child's name but a guest's. */
export const entrySchema = z.union([childEntrySchema, tripEntrySchema]);

export type ChildEntry = z.infer<typeof childEntrySchema>;
export type TripEntry = z.infer<typeof tripEntrySchema>;
export type Entry = ChildEntry | TripEntry;

/** What may change of an entry once it is stored. */
export type Patch = Partial<z.infer<typeof common>>;

/** What an entry is made from. */
export type Draft = { tripId: string; doubt?: ClockDoubt } & (
  { studentId: string; action: Action } | { studentId?: undefined; action: TripAction }
);

export function isAboutChild(entry: Entry): entry is ChildEntry {
  return entry.studentId !== undefined;
}

export function isUnsent({ status }: Entry): boolean {
  return status === 'waiting' || status === 'held' || status === 'before_scan';
}

export function isAccepted({ status }: Entry): boolean {
  return status === 'applied' || status === 'duplicate';
}

export function isUnsentStart(entry: Entry): boolean {
  return entry.action.type === 'start' && isUnsent(entry);
}

export function isHelp({ action }: Entry): boolean {
  return action.type === 'help';
}
