import { z } from 'zod';
import { refusalSchema } from './action';
import { busSchema, studentSchema } from './bus';
import { correctionSchema } from './correction';
import { daySchema, idSchema, instantSchema, text } from './fields';
import { flagSchema } from './flag';
import { markKindSchema, tallySchema } from './record';
import { listingSchema, rideSchema } from './ride';
import { clockedSchoolSchema } from './school';
import { directionSchema, tripSchema } from './trip';

/** A flag as the `concerns` field gives it. Apps in use reject any other kind. */
export const briefFlagSchema = z.object({
  kind: z.enum([
    'child_not_dropped',
    'no_bus_check',
    'late_action',
    'open_too_long',
    'phone_silent',
  ]),
  tripId: idSchema,
  direction: directionSchema,
  date: daySchema,
});
export type BriefFlag = z.infer<typeof briefFlagSchema>;

export const countedTripSchema = tripSchema.extend({
  ...tallySchema.shape,
  driverName: z.string().nullable(),
  busCheckedBy: z.string().nullable(),
});
export type CountedTrip = z.infer<typeof countedTripSchema>;

export const busOverviewSchema = busSchema.extend({
  /** Of its fuller direction. */
  studentCount: z.int(),
  hasDriverCode: z.boolean(),
  /** The school's, by which a stored list tells that it is from an earlier day. */
  utcOffsetMinutes: z.int(),
  /** The same trip as on the driver's board. */
  trip: countedTripSchema.nullable(),
  lastHeardAt: instantSchema.nullable(),
  /** Most urgent first. */
  flags: z.array(flagSchema),
  concerns: z.array(briefFlagSchema),
});
export type BusOverview = z.infer<typeof busOverviewSchema>;

export const busListSchema = z.array(busOverviewSchema);

export const refusedActionSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  direction: directionSchema,
  action: z.enum([...markKindSchema.options, 'undo']),
  reason: refusalSchema,
  at: instantSchema,
});
export type RefusedAction = z.infer<typeof refusedActionSchema>;

/** A guest has an entry of their own, under the name that the driver typed. */
export const rosterEntrySchema = studentSchema.extend({
  /** On the roster's `trips`, and what a transporter recorded today of a run with no trip. */
  rides: z.array(rideSchema),
  listing: listingSchema,
  /** The child whom a guest has been matched to. */
  matchedTo: z.object({ id: idSchema, name: z.string() }).optional(),
  /** False for a guest, and for a child whom the office has since moved or removed. */
  onList: z.boolean(),
  /** The marks on the bus's `trip`, which tell less than `rides`. */
  boardedAt: instantSchema.nullable(),
  droppedAt: instantSchema.nullable(),
  /** False for a child who was not a rider of that trip. */
  onTrip: z.boolean(),
  /** The child's boardings on the trips that `concerns` gives as `child_not_dropped`. */
  undropped: z.array(z.object({ tripId: idSchema, boardedAt: instantSchema })),
  /** The latest refused marks and undos, on `trips` and on those with late ones. */
  refused: z.array(refusedActionSchema),
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

export const rosterSchema = z.object({
  bus: busOverviewSchema,
  school: clockedSchoolSchema,
  /** The open trips and today's completed ones, oldest first. */
  trips: z.array(countedTripSchema),
  /** Both of the bus's lists, the riders of `trips`, and every child whom a flag names. */
  students: z.array(rosterEntrySchema),
  /** What transporters resolved or corrected lately, newest first. */
  corrections: z.array(correctionSchema),
  serverTime: instantSchema,
});
export type Roster = z.infer<typeof rosterSchema>;

export const MOST_CHILDREN_FOUND = 50;

export const childSearchSchema = z.object({ q: text(100, 'Type a name.') });
export type ChildSearch = z.infer<typeof childSearchSchema>;

export const foundChildSchema = studentSchema.extend({
  school: clockedSchoolSchema,
  /** The bus of their ride to school, else of their ride home, else the one they last rode. */
  bus: busSchema,
  listing: listingSchema,
  onRoster: z.boolean(),
  /** A ride that leaves them unaccounted for, else the latest of which anything is recorded. */
  ride: rideSchema.nullable(),
  /** The child's latest standing mark, which tells less than `ride`. */
  lastEvent: z
    .object({
      kind: markKindSchema,
      at: instantSchema,
      direction: directionSchema,
      busNumber: z.string(),
    })
    .nullable(),
});
export type FoundChild = z.infer<typeof foundChildSchema>;

/** `more` says that the list was cut short and a longer name would narrow it. */
export const foundChildrenSchema = z.object({
  children: z.array(foundChildSchema),
  more: z.boolean(),
});
export type FoundChildren = z.infer<typeof foundChildrenSchema>;
