import { z } from 'zod';

/* What the app stored in format 1, turned into today's shapes. The caller checks the result. */

const boardSchema = z.looseObject({ students: z.unknown(), trip: z.looseObject({}).nullable() });
const entrySchema = z.looseObject({ status: z.string() });

/** It had one list and one trip. The first read after a launch is whole, and replaces both. */
export function boardFromFormat1(stored: unknown): unknown {
  const board = boardSchema.parse(stored);
  const trip = board.trip && { ...board.trip, resumedAt: null };
  return {
    ...board,
    trip,
    trips: trip ? [trip] : [],
    otherTrips: { marks: [], explanations: [], guests: [] },
    tripAliases: {},
    lists: { to_school: board.students, from_school: board.students },
    explanations: [],
    otherPhonesHeardAt: [],
  };
}

export function entryFromFormat1(stored: unknown): unknown {
  const entry = entrySchema.parse(stored);
  return entry.status === 'left' ? { ...entry, status: 'before_scan' } : entry;
}
