import { z } from 'zod';
import { MAX_CAPACITY } from './bus';
import { daySchema, idSchema, rawText, text } from './fields';
import { weekdaySchema } from './plan';
import { directionSchema } from './trip';

export const MAX_CELL_LENGTH = 200;
export const MAX_DRIVER_NOTE_LENGTH = 120;
export const MAX_STOP_ORDER = 9999;
export const MAX_RIDES_PER_CHILD = 20;
export const CHILDREN_PER_SEARCH = 50;

const optionalText = rawText(MAX_CELL_LENGTH).trim();
/** Of the record as it was read. A change is refused with `changed_meanwhile` if it is out of date. */
const revision = rawText(100);

export const officeRideSchema = z.object({
  direction: directionSchema,
  /** The number of one of the school's buses. */
  bus: text(MAX_CELL_LENGTH, 'Choose a bus.'),
  stopName: optionalText,
  /** With null, a stop that the bus has keeps its place, and a new one comes last. */
  stopOrder: z.int().min(0).max(MAX_STOP_ORDER).nullable(),
  /** Null is every day. */
  weekdays: z.array(weekdaySchema).min(1, 'Choose a day.').max(7).nullable(),
  firstDay: daySchema.nullable(),
  lastDay: daySchema.nullable(),
});
export type OfficeRide = z.infer<typeof officeRideSchema>;

export const newChildSchema = z.object({
  studentId: text(MAX_CELL_LENGTH, "Enter the child's student id."),
  name: text(MAX_CELL_LENGTH, "Enter the child's name."),
  classSection: optionalText,
  driverNote: rawText(MAX_DRIVER_NOTE_LENGTH).trim(),
  medicalNote: optionalText,
  guardianPhone: optionalText,
  /** Names with commas between them, "any adult", or empty if nobody need meet the child. */
  metBy: optionalText,
  rides: z.array(officeRideSchema).min(1, 'Give the child a ride.').max(MAX_RIDES_PER_CHILD),
  /** The id was a former child's under another name, and this is that child. */
  allowRenames: z.boolean().optional(),
});
export type NewChild = z.infer<typeof newChildSchema>;

export const childEditSchema = newChildSchema.omit({ allowRenames: true }).extend({ revision });
export type ChildEdit = z.infer<typeof childEditSchema>;

export const childRemovalSchema = z.object({ revision });
export type ChildRemoval = z.infer<typeof childRemovalSchema>;

export const officeChildSchema = z.object({
  id: idSchema,
  studentId: z.string(),
  name: z.string(),
  classSection: z.string(),
  driverNote: z.string(),
  medicalNote: z.string(),
  guardianPhone: z.string(),
  metBy: z.string(),
  rides: z.array(officeRideSchema),
  revision: z.string(),
});
export type OfficeChild = z.infer<typeof officeChildSchema>;

/** `q` finds a name or a student id. With none, it lists everyone, by name. */
export const officeChildSearchSchema = z.object({
  q: rawText(100).optional(),
  offset: z.coerce.number().int().min(0).max(1e6).optional(),
});
export type OfficeChildSearch = z.infer<typeof officeChildSearchSchema>;

export const officeChildrenSchema = z.object({
  children: z.array(officeChildSchema),
  total: z.int(),
});
export type OfficeChildren = z.infer<typeof officeChildrenSchema>;

/** `child` is null after a removal. The warnings are sentences, such as of a bus over capacity. */
export const childSavedSchema = z.object({
  child: officeChildSchema.nullable(),
  warnings: z.array(z.string()),
});
export type ChildSaved = z.infer<typeof childSavedSchema>;

export const newBusSchema = z.object({
  number: text(MAX_CELL_LENGTH, "Enter the bus's number."),
  routeName: optionalText,
  capacity: z.int(`Enter a whole number from 1 to ${MAX_CAPACITY}.`).min(1).max(MAX_CAPACITY),
  phone: rawText(40).trim(),
});
export type NewBus = z.infer<typeof newBusSchema>;

export const busEditSchema = newBusSchema.omit({ number: true }).extend({ revision });
export type BusEdit = z.infer<typeof busEditSchema>;

export const officeBusSchema = z.object({
  id: idSchema,
  number: z.string(),
  routeName: z.string(),
  capacity: z.int(),
  phone: z.string(),
  /** How many children have a ride on it, in its fuller direction. */
  studentCount: z.int(),
  revision: z.string(),
});
export type OfficeBus = z.infer<typeof officeBusSchema>;
