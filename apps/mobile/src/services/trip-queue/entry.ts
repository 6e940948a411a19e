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

/** A tap that moves a trip on. A Start's id is the trip's. */
const tripActionSchema = z.discriminatedUnion('type', [
  tap.extend({
    type: z.literal('start'),
    direction: directionSchema,
    listVersion: z.int().optional(),
  }),
  tap.extend({ type: z.literal('end'), busChecked: z.boolean() }),
  tap.extend({ type: z.literal('cancel') }),
  tap.extend({ type: z.literal('resume') }),
]);
export type TripAction = z.infer<typeof tripActionSchema>;

const common = z.object({
  /** Its place in the queue. Order never comes from a clock. */
  seq: z.int(),
  busId: z.string(),
  tripId: z.string(),
  /** When it joined the queue, or joined it again, on the server's clock. */
  queuedAt: z.number(),
  /**
   * `held` waited too long, and `before_scan` was unsent when the bus was scanned again: both need
   * the driver's word. `expired` was over a week old at a scan, and stays only to be told of.
   */
  status: z.enum(['waiting', 'held', 'before_scan', 'expired', ...outcomeSchema.options]),
  /** The first board version that holds its outcome. */
  version: z.int().optional(),
  /** Why a rule refused it, or the server's code and message if its whole request was refused. */
  reason: refusalSchema.optional(),
  code: z.string().optional(),
  message: z.string().optional(),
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
export type Draft = { tripId: string } & (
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
