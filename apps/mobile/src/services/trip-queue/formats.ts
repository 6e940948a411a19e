import {
  DAYS_HELD,
  listedOnDays,
  noLists,
  packLists,
  USUAL_MINUTES,
} from '@school-transport/rules';
import { directionSchema, studentSchema } from '@school-transport/types';
import { range } from 'es-toolkit';
import { z } from 'zod';

/* What earlier releases stored, turned into today's shapes. The caller checks the result. */

const boardSchema = z.looseObject({ students: z.unknown(), trip: z.looseObject({}).nullable() });
const entrySchema = z.looseObject({ status: z.string() });

/** It had one list and one trip. The first read after a launch is whole, and replaces both. */
function boardFromFormat1(stored: unknown): unknown {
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

const secondBoardSchema = z.looseObject({
  school: z.looseObject({ today: z.string() }),
  students: z.array(studentSchema),
  lists: z.record(directionSchema, z.array(studentSchema)),
  otherPhonesHeardAt: z.array(z.string()),
});

/** It had the same two lists for every day. */
function boardFromFormat2(stored: unknown): unknown {
  const board = secondBoardSchema.parse(stored);
  const { students, school, lists } = board;
  const listed = directionSchema.options.flatMap((way) =>
    listedOnDays(lists[way], way, range(DAYS_HELD)),
  );
  return {
    ...board,
    lists: packLists({ students, lists: noLists(school.today) }, listed),
    otherPhones: board.otherPhonesHeardAt.map((heardAt) => ({ heardAt, left: false, held: [] })),
    usualMinutes: USUAL_MINUTES,
  };
}

export function upgradeBoard(stored: unknown, format: number): unknown {
  return boardFromFormat2(format === 1 ? boardFromFormat1(stored) : stored);
}

/** Taps that those releases had given up on after a week can be sent again. */
export function upgradeEntry(stored: unknown): unknown {
  const entry = entrySchema.parse(stored);
  return ['left', 'expired'].includes(entry.status) ? { ...entry, status: 'before_scan' } : entry;
}

export function upgradeClock(offset: unknown): unknown {
  return { offset, resets: 0 };
}
