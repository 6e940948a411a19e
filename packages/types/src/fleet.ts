import { z } from 'zod';
import { refusalSchema } from './action';
import { busSchema, studentSchema } from './bus';
import { correctionSchema } from './correction';
import { idSchema, instantSchema, orUnknown, text } from './fields';
import { flagSchema, levelCountsSchema } from './flag';
import { flagKindSchema } from './flag-kinds';
import { markKindSchema, tallySchema } from './record';
import { listingSchema, rideSchema, whereaboutsSchema } from './ride';
import { clockedSchoolSchema } from './school';
import { directionSchema, tripSchema } from './trip';

const countedTripSchema = tripSchema.extend({
  ...tallySchema.shape,
  driverName: z.string().nullable(),
  busCheckedBy: z.string().nullable(),
});
export type CountedTrip = z.infer<typeof countedTripSchema>;

const busOverviewSchema = busSchema.extend({
  /** Of its fuller direction. */
  studentCount: z.int(),
  hasDriverCode: z.boolean(),
  /** The school's, by which a stored list tells that it is from an earlier day. */
  utcOffsetMinutes: z.int(),
  /** The same trip as on the driver's board. */
  trip: countedTripSchema.nullable(),
  lastHeardAt: instantSchema.nullable(),
  /** Its open flags, and the kind of the most urgent. */
  levels: levelCountsSchema,
  firstFlag: orUnknown(flagKindSchema).nullable(),
});
export type BusOverview = z.infer<typeof busOverviewSchema>;

export const busListSchema = z.array(busOverviewSchema);

const refusedActionSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  direction: directionSchema,
  action: orUnknown(z.enum([...markKindSchema.options, 'undo'])),
  reason: refusalSchema,
  at: instantSchema,
});
export type RefusedAction = z.infer<typeof refusedActionSchema>;

/** A guest has an entry of their own, under the name that the driver typed. */
const rosterEntrySchema = studentSchema.extend({
  /** On the roster's `trips`, and what a transporter recorded today of a run with no trip. */
  rides: z.array(rideSchema),
  listing: listingSchema,
  /** The child whom a guest has been matched to. */
  matchedTo: z.object({ id: idSchema, name: z.string() }).optional(),
  /** False for a guest, and for a child whom the office has since moved or removed. */
  onList: z.boolean(),
  whereabouts: whereaboutsSchema,
  guardianPhone: z.string().optional(),
  /** The latest refused marks and undos, on `trips`. */
  refused: z.array(refusedActionSchema),
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

export const rosterSchema = z.object({
  bus: busOverviewSchema,
  school: clockedSchoolSchema,
  /** The open trips and today's completed ones, oldest first. */
  trips: z.array(
    /** One with nobody `stillAboard` can be voided. */
    countedTripSchema.extend({ stillAboard: z.int() }),
  ),
  /** The first page of its open flags. */
  flags: z.array(flagSchema),
  /** Both of the bus's lists, and everyone else with a ride on it today or on an open trip. */
  students: z.array(rosterEntrySchema),
  /** What transporters resolved or corrected lately, newest first. */
  corrections: z.array(correctionSchema),
  serverTime: instantSchema,
});
export type Roster = z.infer<typeof rosterSchema>;

export const MOST_CHILDREN_FOUND = 50;

export const childSearchSchema = z.object({ q: text(100, 'Type a name.') });
export type ChildSearch = z.infer<typeof childSearchSchema>;

const foundChildSchema = studentSchema.extend({
  school: clockedSchoolSchema,
  /** The bus of their ride to school, else of their ride home, else the one they last rode. */
  bus: busSchema,
  listing: listingSchema,
  onRoster: z.boolean(),
  /** A ride that leaves them unaccounted for, else the latest of which anything is recorded. */
  ride: rideSchema.nullable(),
  whereabouts: whereaboutsSchema,
});
export type FoundChild = z.infer<typeof foundChildSchema>;

/** `more` says that the list was cut short and a longer name would narrow it. */
export const foundChildrenSchema = z.object({
  children: z.array(foundChildSchema),
  more: z.boolean(),
});
export type FoundChildren = z.infer<typeof foundChildrenSchema>;
