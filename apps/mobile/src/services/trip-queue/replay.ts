import {
  boardRecords,
  byStopThenName,
  currentTrip,
  decideTrip,
  justEndedTrip,
  schoolDay,
  settle,
  type Settlement,
  type TripChange,
  type TripDecision,
} from '@school-transport/rules';
import type {
  Action,
  ActionResult,
  Board,
  ChildRecord,
  Student,
  Trip,
} from '@school-transport/types';
import { groupBy } from 'es-toolkit';
import { dayLists } from './day-lists';
import { isAboutChild, type ChildEntry, type Entry, type TripAction } from './entry';
import { needsReplay } from './queue';

/** One trip as this phone knows it. */
export interface ReplayedTrip {
  trip: Trip;
  /** The id that new taps name: that of an unsent Start, which they must follow, else the trip's. */
  sendAs: string;
  /** A snapshot has the riders of only one trip, so its other trips cannot be shown. */
  isShowable: boolean;
  riders: Student[];
  /** By student id. */
  records: Map<string, ChildRecord[]>;
}

function withChildren(list: Student[], more: readonly Student[]): Student[] {
  const listed = new Set(list.map(({ id }) => id));
  const added = more.filter(({ id }) => !listed.has(id));
  return added.length === 0 ? list : [...list, ...added].sort(byStopThenName);
}

/** A new scan has only today's list, so it lacks the name of a child who boarded and was moved since. */
export type Unlisted = () => Pick<Student, 'name' | 'stopName'>;

function ridersIn({ trip, students, justEnded }: Board, tripId: string): Student[] | undefined {
  if (tripId === trip?.id) return students;
  return tripId === justEnded?.tripId ? justEnded.riders : undefined;
}

function recordsByChild(records: ChildRecord[]): ReplayedTrip['records'] {
  return new Map(Object.entries(groupBy(records, ({ studentId }) => studentId)));
}

export function recordsOf({ records }: ReplayedTrip): ChildRecord[] {
  return [...records.values()].flat();
}

/**
 * A snapshot with the queue applied to it, through the same rules as the server will use. One more
 * entry costs only its own child's records, however long the queue is.
 */
export class Replay {
  /** What the rules made of each replayed action of a child's. */
  readonly results = new Map<string, ActionResult>();
  private readonly byId = new Map<string, ReplayedTrip>();
  private readonly aliases: Map<string, string>;

  constructor(
    readonly snapshot: Board,
    entries: readonly Entry[],
    private readonly unlisted: Unlisted = () => ({ name: '?', stopName: '?' }),
  ) {
    this.aliases = new Map(Object.entries(snapshot.tripAliases));
    const stored = boardRecords(snapshot);
    for (const trip of snapshot.trips) {
      const riders = ridersIn(snapshot, trip.id);
      const records = recordsByChild(stored.filter(({ tripId }) => tripId === trip.id));
      this.byId.set(trip.id, {
        trip,
        sendAs: trip.id,
        isShowable: !!riders,
        riders: riders ?? [],
        records,
      });
    }
    for (const entry of entries) if (needsReplay(entry, snapshot)) this.apply(entry);
  }

  get trips(): Trip[] {
    return [...this.byId.values()].map(({ trip }) => trip);
  }

  /** The trips that the board can show. */
  get showable(): Trip[] {
    return [...this.byId.values()].flatMap(({ trip, isShowable }) => (isShowable ? trip : []));
  }

  dayOf(at: number): string {
    return schoolDay(at, this.snapshot.school.utcOffsetMinutes);
  }

  find(tripId: string): ReplayedTrip | undefined {
    return this.byId.get(this.aliases.get(tripId) ?? tripId);
  }

  shownAt(now: number): ReplayedTrip | undefined {
    const { showable } = this;
    const today = this.dayOf(now);
    const trip = currentTrip(showable, today) ?? justEndedTrip(showable, today, now);
    return trip ? this.byId.get(trip.id) : undefined;
  }

  /** What the rules would make of an action about this child. It changes nothing. */
  settle(replayed: ReplayedTrip, studentId: string, action: Action): Settlement {
    const { trip, isShowable, riders, records } = replayed;
    const isRider = isShowable
      ? riders.some(({ id }) => id === studentId)
      : action.type !== 'guest';
    const undone = action.type === 'undo' && this.results.get(action.markId);
    const ledger = {
      trip,
      riderIds: isRider ? [studentId] : [],
      records: records.get(studentId) ?? [],
      results: undone ? [undone] : [],
    };
    return settle(ledger, [action], Infinity);
  }

  /** What the rules would make of a Start, an End or the like. It changes nothing. */
  decide(replayed: ReplayedTrip | undefined, action: TripAction): TripDecision {
    if (action.type === 'help') return {};
    const { id, at } = action;
    const now = Date.parse(at);
    // Only the server knows who tapped what, and what the bus has sent lately.
    const unknown = { otherPhonesRecords: [], openings: [] };
    const named = replayed && { trip: replayed.trip, records: recordsOf(replayed), ...unknown };
    const facts = { now, trips: this.trips, named, recentOpenings: 0, newId: () => id };
    if (action.type !== 'start') return decideTrip(facts, action);
    const where = { busId: this.snapshot.bus.id, date: this.dayOf(now), sessionId: id };
    return decideTrip(facts, { ...action, ...where });
  }

  apply(entry: Entry): void {
    const replayed = this.find(entry.tripId);
    if (isAboutChild(entry)) return replayed && this.applyToChild(replayed, entry);
    const { change } = this.decide(replayed, entry.action);
    if (change) this.store(change, entry.action);
  }

  private applyToChild(replayed: ReplayedTrip, { studentId, action }: ChildEntry): void {
    const isBoarding = action.type === 'mark' && action.kind === 'boarded';
    if (
      isBoarding &&
      !replayed.trip.endedAt &&
      !replayed.riders.some(({ id }) => id === studentId)
    ) {
      replayed.riders = [
        ...replayed.riders,
        { id: studentId, classSection: '', stopOrder: 0, ...this.unlisted() },
      ];
    }
    const { results, records, guests } = this.settle(replayed, studentId, action);
    for (const result of results) this.results.set(result.id, result);
    replayed.records.set(studentId, records);
    if (guests.length > 0) replayed.riders = withChildren(replayed.riders, guests);
  }

  private store({ event, trip, undone = [] }: TripChange, { id, type }: TripAction): void {
    const blank = { sendAs: id, isShowable: true, riders: [], records: new Map() };
    const replayed: ReplayedTrip = Object.assign(this.byId.get(trip.id) ?? blank, { trip });
    this.byId.set(trip.id, replayed);
    if (type === 'start') {
      replayed.sendAs = id;
      this.aliases.set(id, trip.id);
    }
    if (event === 'switched') {
      const undo = (it: ChildRecord): ChildRecord =>
        undone.includes(it.id) ? { ...it, undone: true } : it;
      replayed.records = recordsByChild(recordsOf(replayed).map(undo));
      replayed.riders = replayed.riders.filter((rider) => replayed.records.has(rider.id));
    }
    if (event === 'started' || event === 'joined' || event === 'switched') {
      replayed.isShowable = true;
      replayed.riders = withChildren(
        dayLists(this.snapshot, trip.date)[trip.direction],
        replayed.riders,
      );
    }
  }
}
