import {
  allRecords,
  byStopThenName,
  cancelTrip,
  currentTrip,
  endTrip,
  recordsByChild,
  resumeTrip,
  schoolDay,
  settle,
  startTrip,
  type Settlement,
  type TripRuling,
} from '@school-transport/rules';
import type {
  Action,
  ActionResult,
  Board,
  ChildRecord,
  Student,
  Trip,
} from '@school-transport/types';
import { alerts } from '../../strings/alerts';
import { dayLists } from './day-lists';
import { isAboutChild, type ChildEntry, type Entry, type TripAction } from './entry';
import { needsReplay } from './queue';

/** One trip as this phone knows it. */
export interface Run {
  trip: Trip;
  /** The id that new taps name: that of an unsent Start, which they must follow, else the trip's. */
  sendAs: string;
  /** A snapshot has the riders and records of one trip. Its others cannot be shown. */
  isShowable: boolean;
  riders: Student[];
  /** By student id. */
  records: Map<string, ChildRecord[]>;
}

export function withChildren(list: Student[], more: readonly Student[]): Student[] {
  const listed = new Set(list.map(({ id }) => id));
  const added = more.filter(({ id }) => !listed.has(id));
  return added.length === 0 ? list : [...list, ...added].sort(byStopThenName);
}

/** A new scan has only today's list, so it lacks the name of a child who boarded and was moved since. */
function unlisted(id: string): Student {
  return {
    id,
    name: alerts.unknownChild,
    classSection: '',
    stopName: alerts.unknownStop,
    stopOrder: 0,
  };
}

/**
 * A snapshot with the queue run over it, through the same rules as the server will use. One more
 * entry costs only its own child's records, however long the queue is.
 */
export class Replay {
  /** What the rules made of each replayed action of a child's. */
  readonly results = new Map<string, ActionResult>();
  private readonly runs = new Map<string, Run>();
  private readonly aliases: Map<string, string>;

  constructor(
    readonly snapshot: Board,
    entries: readonly Entry[],
  ) {
    this.aliases = new Map(Object.entries(snapshot.tripAliases));
    for (const trip of snapshot.trips) {
      const isShown = trip.id === snapshot.trip?.id;
      const riders = isShown ? snapshot.students : [];
      const records = recordsByChild(isShown ? allRecords(snapshot) : []);
      this.runs.set(trip.id, { trip, sendAs: trip.id, isShowable: isShown, riders, records });
    }
    for (const entry of entries) if (needsReplay(entry, snapshot)) this.apply(entry);
  }

  get trips(): Trip[] {
    return [...this.runs.values()].map(({ trip }) => trip);
  }

  /** The trips that the board can show. */
  get showable(): Trip[] {
    return [...this.runs.values()].flatMap(({ trip, isShowable }) => (isShowable ? trip : []));
  }

  dayOf(at: number): string {
    return schoolDay(at, this.snapshot.school.utcOffsetMinutes);
  }

  runOf(tripId: string): Run | undefined {
    return this.runs.get(this.aliases.get(tripId) ?? tripId);
  }

  shownOn(day: string): Run | undefined {
    const trip = currentTrip(this.showable, day);
    return trip ? this.runs.get(trip.id) : undefined;
  }

  /** What the rules would make of an action about this child. It changes nothing. */
  settle(run: Run, studentId: string, action: Action): Settlement {
    const { trip, isShowable, riders, records } = run;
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

  /** What the rules would make of an End, Cancel or Resume. It changes nothing. */
  rule({ trip, records }: Run, action: Exclude<TripAction, { type: 'start' }>): TripRuling {
    const at = Date.parse(action.at);
    if (action.type === 'end') return endTrip(trip, action.busChecked, at);
    if (action.type === 'resume') return resumeTrip(trip, this.trips, at);
    return cancelTrip(trip, [...records.values()].flat(), at);
  }

  apply(entry: Entry): void {
    const run = this.runOf(entry.tripId);
    if (isAboutChild(entry)) {
      if (run) this.applyToChild(run, entry);
    } else if (entry.action.type === 'start') {
      if (!run) this.start(entry.action);
    } else if (run) {
      const ruling = this.rule(run, entry.action);
      if ('trip' in ruling) run.trip = ruling.trip;
    }
  }

  private applyToChild(run: Run, { studentId, action }: ChildEntry): void {
    const isBoarding = action.type === 'mark' && action.kind === 'boarded';
    if (isBoarding && !run.trip.endedAt && !run.riders.some(({ id }) => id === studentId)) {
      run.riders = [...run.riders, unlisted(studentId)];
    }
    const { results, records, guests } = this.settle(run, studentId, action);
    for (const result of results) this.results.set(result.id, result);
    run.records.set(studentId, records);
    if (guests.length > 0) run.riders = withChildren(run.riders, guests);
  }

  private start({ id, at, direction }: Extract<TripAction, { type: 'start' }>): void {
    const { bus } = this.snapshot;
    const tappedAt = Date.parse(at);
    // Only the server knows the session's id, and nothing on the phone reads it.
    const wanted = { id, busId: bus.id, date: this.dayOf(tappedAt), direction, sessionId: id };
    const trip = startTrip(this.trips, wanted, tappedAt);
    const run = this.runs.get(trip.id) ?? { isShowable: true, riders: [], records: new Map() };
    const riders = withChildren(dayLists(this.snapshot, trip.date)[direction], run.riders);
    const listed = trip.endedAt ? {} : { isShowable: true, riders };
    this.runs.set(trip.id, { ...run, trip, sendAs: id, ...listed });
    this.aliases.set(id, trip.id);
  }
}
