import {
  childStatusSchema,
  recordKindSchema,
  type ChildState,
  type ChildStatus,
  type Direction,
  type RecordKind,
  type Tally,
  type Trip,
} from '@school-transport/types';
import { childState, hasBoarded } from '../child-state';
import { tally } from '../counts';
import { groupBy } from '../group-by';
import { isForgotten } from '../trip-times';
import type { Runs } from './runs';

// A city's day is too large to read whole at each glance. Nearly every child's day is ordinary, so
// a brief of each trip is enough to choose the few whom the rules must see.

/** A trip as it is stored, with no names and no times. */
export interface BareTrip {
  riderIds: string[];
  guestIds: string[];
  /** The riders who have a standing record of each kind. */
  standing: Partial<Record<RecordKind, string[]>>;
  /** The children who are a guest of it, or whom a refusal that awaits review names. */
  namedIds: string[];
  /** It has a guest, or such a refusal, even one that names nobody. */
  hasMore: boolean;
  /** Of a trip from school that has ended: whom the roster now gives its bus. */
  listedIds: string[];
}

export interface TripBrief extends Pick<BareTrip, 'namedIds' | 'listedIds' | 'hasMore'> {
  tally: Tally;
  /** The riders, but for guests. */
  byStatus: Map<ChildStatus, string[]>;
}

const KINDS = recordKindSchema.options;

export function briefOf(
  trip: Trip,
  { riderIds, guestIds, standing, ...rest }: BareTrip,
): TripBrief {
  // A rider's standing records, as a bit for each kind.
  const kindsOf = new Map<string, number>();
  KINDS.forEach((kind, bit) => {
    for (const id of standing[kind] ?? []) kindsOf.set(id, (kindsOf.get(id) ?? 0) | (1 << bit));
  });
  const states = new Map<number, ChildState>();
  const stateOf = (id: string): ChildState => {
    const bits = kindsOf.get(id) ?? 0;
    let state = states.get(bits);
    if (!state) {
      const kinds = KINDS.filter((_, bit) => bits & (1 << bit));
      state = childState(
        trip,
        kinds.map((kind) => ({ kind, markedAt: '', undone: false })),
      );
      states.set(bits, state);
    }
    return state;
  };
  const everyone = [...riderIds, ...guestIds.filter((id) => kindsOf.has(id))];
  const byStatus = groupBy(riderIds, (id) => stateOf(id).status);
  return { ...rest, tally: tally(everyone.map(stateOf)), byStatus };
}

/** Whether a ride with this status can be flagged, whatever else the child did that day. */
const MAY_BE_FLAGGED: Record<ChildStatus, boolean> = {
  not_marked: false,
  absent: false,
  collected: false,
  staying: false,
  other_bus: true,
  on_bus: false,
  boarded: false,
  not_dropped: true,
  transferred: true,
  returned: true,
  dropped: false,
};

// A child's day is a set of these bits. Children with the same set are in the same groups of Today.
const UNUSUAL = 1;
const DUE_HOME = 2;
const RODE_IN = 4;
const RECORDED_HOME = 8;
const STATUSES = childStatusSchema.options;

function bitsOf(direction: Direction, status: ChildStatus, isLeftOpen: boolean): number {
  if (status === 'not_marked') return 0;
  const isHome = direction === 'from_school';
  const isStranded = status === 'on_bus' && isLeftOpen && isHome;
  const hasRiddenIn = !isHome && hasBoarded(status) && (status !== 'on_bus' || isLeftOpen);
  return (
    (16 << (STATUSES.indexOf(status) + (isHome ? STATUSES.length : 0))) |
    (MAY_BE_FLAGGED[status] || isStranded ? UNUSUAL : 0) |
    (hasRiddenIn ? RODE_IN : 0) |
    (isHome ? RECORDED_HOME : 0)
  );
}

/** One child's day, with all that they rode. */
export interface WantedDay {
  date: string;
  childId: string;
  standsFor?: number;
}

export interface NotableSources {
  /** All of today's trips, and every earlier one that may have a flag. */
  briefs: Map<Trip, TripBrief>;
  /** Whom corrections of those days name. */
  corrected: WantedDay[];
  /** Whom the roster gives the buses that are overdue from school, or gave them while they were. */
  stranded: WantedDay[];
}

function bitsByDay(runs: Runs, sources: NotableSources): Map<string, Map<string, number>> {
  const days = new Map<string, Map<string, number>>();
  const add = (date: string, childIds: string[], bits: number): void => {
    if (bits === 0) return;
    const day = days.get(date) ?? new Map<string, number>();
    days.set(date, day);
    for (const id of childIds) day.set(id, (day.get(id) ?? 0) | bits);
  };
  for (const [trip, { tally, byStatus, namedIds, listedIds }] of sources.briefs) {
    const { busId, date, direction, state } = trip;
    const hasLeft = tally.dropped > 0 && state === 'in_progress';
    const mayBeDue = direction === 'from_school' && state !== 'void';
    const isDue = mayBeDue && (hasLeft || runs.isFresh(date, runs.homeRunDueSince(busId, date)));
    for (const [status, ids] of byStatus) {
      const due = isDue && status === 'not_marked' ? DUE_HOME : 0;
      const overnight = status === 'on_bus' && runs.isOvernight(trip) ? UNUSUAL : 0;
      add(date, ids, bitsOf(direction, status, isForgotten(trip, runs.now)) | due | overnight);
    }
    add(date, namedIds, UNUSUAL);
    add(date, listedIds, isDue ? DUE_HOME : 0);
  }
  for (const { date, childId } of sources.corrected) add(date, [childId], UNUSUAL);
  for (const { date, childId } of sources.stranded) add(date, [childId], DUE_HOME);
  return days;
}

/**
 * Every child of the school who may be flagged, and one to stand for each kind of ordinary child
 * today. It may name too many, but never too few.
 */
export function notableDays(runs: Runs, sources: NotableSources): WantedDay[] {
  const wanted: WantedDay[] = [];
  for (const [date, day] of bitsByDay(runs, sources)) {
    const ordinary = new Map<number, Required<WantedDay>>();
    day.forEach((bits, childId) => {
      // Either of yesterday's trips may be settled and unread, so there the other's sign is enough.
      const signs = bits & (RODE_IN | DUE_HOME);
      const isDue = date === runs.yesterday ? signs !== 0 : signs === (RODE_IN | DUE_HOME);
      const mayBeMissed = isDue && !(bits & RECORDED_HOME);
      if (bits & UNUSUAL || mayBeMissed) wanted.push({ date, childId });
      else if (date === runs.today) {
        const alike = ordinary.get(bits);
        if (alike) alike.standsFor++;
        else ordinary.set(bits, { date, childId, standsFor: 1 });
      }
    });
    wanted.push(...ordinary.values());
  }
  return wanted;
}
