import {
  flagKindSchema,
  type Flag,
  type FlaggedChild,
  type FlagKind,
  type Run,
  type Tapped,
} from '@school-transport/types';
import { groupBy } from '../group-by';
import { isForgotten } from '../trip-times';
import { byBusNumber, byName } from '../names';
import { decidingRecord } from '../records';
import { MINUTE_MS, toInstant } from '../time';
import { isLateAction, isRecorded, refOf, type ChildDay, type DayRide } from './child-days';
import type { RefusalFacts, SchoolFacts, TripFacts } from './facts';
import { findingsFor } from './findings';
import { awaitsRideHome, disputesOf, type Closed } from './gaps';
import { DIRECTIONS, forgottenAt, runOfTrip, type Runs } from './runs';

export const SILENT_AFTER_MS = 10 * MINUTE_MS;

/** Twice a full bus. Counting the late marks counts them all, however many are named. */
const MOST_NAMED_LATE = 200;

/** A flag, with what resolving it needs. */
export interface OpenFlag {
  flag: Flag;
  trip?: TripFacts;
  /** Of a flag that is resolved by child. */
  rides: DayRide[];
}

export interface FlagSources {
  facts: SchoolFacts;
  runs: Runs;
  days: ChildDay[];
  closed: Closed;
}

export function lateActions({ refusals }: TripFacts): RefusalFacts[] {
  return refusals.filter(isLateAction);
}

export function tappedOf({ action }: RefusalFacts): Tapped {
  return action === 'guest' ? 'boarded' : action;
}

export function guestSubject({ run, rider }: DayRide): string {
  return `guest ${run.tripId} ${rider?.id}`;
}

function flaggedChild(ride: DayRide, taps: RefusalFacts[]): FlaggedChild {
  const deciding = decidingRecord(ride.standing);
  return {
    ...ride.child,
    status: ride.state.status,
    at: deciding && !deciding.untimed ? deciding.markedAt : null,
    ...(taps.length > 0 && { tapped: [...new Set(taps.map(tappedOf))] }),
  };
}

class FlagList {
  private readonly byId = new Map<string, OpenFlag>();

  /** `instance` tells this raising of the flag from an earlier one that was resolved. */
  raise(kind: FlagKind, run: Run, since: number, trip?: TripFacts, instance = ''): OpenFlag {
    const id = flagId(kind, run, instance);
    const known = this.byId.get(id);
    if (known) {
      known.flag.since = toInstant(Math.min(since, Date.parse(known.flag.since)));
      return known;
    }
    const flag: Flag = {
      ...run,
      id,
      kind,
      since: toInstant(since),
      driverName: trip?.driverName ?? null,
      children: [],
      byChild: false,
      findings: kind === 'open_too_long' ? [] : findingsFor(kind, run.direction, trip),
    };
    const open = { flag, trip, rides: [] };
    this.byId.set(id, open);
    return open;
  }

  raiseFor(ride: DayRide, kind: FlagKind, since: number): void {
    const { flag, rides } = this.raise(kind, ride.run, since, ride.trip);
    if (!flag.byChild) flag.findings = findingsFor(kind, flag.direction, ride.trip);
    flag.byChild = true;
    flag.children.push(flaggedChild(ride, disputesOf(ride)));
    rides.push(ride);
  }

  sorted(): OpenFlag[] {
    const rank = ({ kind }: Flag): number => flagKindSchema.options.indexOf(kind);
    for (const { flag } of this.byId.values()) flag.children.sort(byName);
    return [...this.byId.values()].sort(
      ({ flag: a }, { flag: b }) =>
        rank(a) - rank(b) ||
        b.date.localeCompare(a.date) ||
        byBusNumber({ number: a.busNumber }, { number: b.busNumber }) ||
        a.id.localeCompare(b.id),
    );
  }
}

function flagId(kind: FlagKind, { tripId, busId, date, direction }: Run, instance = ''): string {
  return `${kind} ${tripId ?? [busId, date, direction].join(' ')} ${instance}`.trim();
}

function flagRide(list: FlagList, ride: DayRide, { facts, runs, closed }: FlagSources): void {
  const { gap, trip, state, standing, child } = ride;
  if (gap) list.raiseFor(ride, gap.kind, gap.since);
  if (!trip) return;
  const isAboard = state.status === 'on_bus' && trip.direction === 'from_school';
  if (!gap && isAboard && !ride.resolved && isForgotten(trip, facts.now)) {
    list.raiseFor(ride, 'open_too_long', forgottenAt(trip));
  }
  if (!child.guest || !isRecorded(ride) || closed.has(guestSubject(ride))) return;
  const since = standing.boarding && Date.parse(standing.boarding.markedAt);
  if (runs.isFresh(trip.date, since)) list.raiseFor(ride, 'guest_unmatched', since);
}

function flagTrip(list: FlagList, trip: TripFacts, { facts, runs, closed }: FlagSources): void {
  const { state, endedAt, startedAt } = trip;
  const run = runOfTrip(trip);
  if (state === 'completed' && endedAt && !trip.busCheckedAt && !trip.predatesFlags) {
    const isOpen = !closed.has(flagId('no_bus_check', run, endedAt));
    if (isOpen) list.raise('no_bus_check', run, Date.parse(endedAt), trip, endedAt);
  }
  if (state !== 'in_progress') return;
  if (isForgotten(trip, facts.now)) list.raise('open_too_long', run, forgottenAt(trip), trip);
  const heardAt = runs.buses.get(trip.busId)?.lastHeardAt ?? startedAt;
  const silentAt = Math.max(Date.parse(startedAt), Date.parse(heardAt)) + SILENT_AFTER_MS;
  if (silentAt <= facts.now) list.raise('phone_silent', run, silentAt, trip);
}

function flagLateActions(list: FlagList, { facts, days }: FlagSources): void {
  const trips = facts.trips.filter((trip) => lateActions(trip).length > 0);
  if (trips.length === 0) return;
  const students = new Map(facts.children.map((child) => [child.id, refOf(child)]));
  const rides = new Map(
    days.flatMap((day) => day.rides.map((ride) => [`${ride.run.tripId}${ride.rider?.id}`, ride])),
  );
  for (const trip of trips) {
    const late = lateActions(trip);
    const since = Date.parse((late[0] as RefusalFacts).receivedAt);
    // Reopening an earlier resolution adds taps, and not at the end.
    const instance = `${late.length} ${late.at(-1)?.id}`;
    const { flag } = list.raise('late_action', runOfTrip(trip), since, trip, instance);
    flag.driverName = late.find(({ markedBy }) => markedBy)?.markedBy ?? flag.driverName;
    for (const [id, taps] of groupBy(late, ({ studentId = '' }) => studentId)) {
      if (flag.children.length === MOST_NAMED_LATE) break;
      const ride = rides.get(trip.id + id);
      const name = taps.find(({ guestName }) => guestName)?.guestName;
      const child = name ? { id, name, classSection: '', guest: true } : students.get(id);
      const tapped = [...new Set(taps.map(tappedOf))];
      if (ride) flag.children.push(flaggedChild(ride, taps));
      else if (child) flag.children.push({ ...child, status: 'not_marked', at: null, tapped });
    }
  }
}

function flagOverdueBuses(list: FlagList, { facts, runs, days, closed }: FlagSources): void {
  const awaited = new Set(
    days
      .filter((day) => day.student?.onRoster && awaitsRideHome(day, facts.now))
      .map(({ date, student }) => date + student?.seats.from_school?.busId),
  );
  for (const date of [runs.yesterday, runs.today]) {
    for (const direction of DIRECTIONS) {
      for (const bus of facts.buses) {
        const since = runs.overdueSince(bus, date, direction, awaited.has(date + bus.id));
        if (!runs.isFresh(date, since)) continue;
        const run = runs.runOf(bus.id, date, direction);
        if (!closed.has(flagId('bus_not_started', run))) list.raise('bus_not_started', run, since);
      }
    }
  }
}

/** Every reason for a transporter to act, most urgent first. */
export function openFlags(sources: FlagSources): OpenFlag[] {
  const list = new FlagList();
  for (const day of sources.days) for (const ride of day.rides) flagRide(list, ride, sources);
  for (const trip of sources.facts.trips) flagTrip(list, trip, sources);
  flagLateActions(list, sources);
  flagOverdueBuses(list, sources);
  return list.sorted();
}
