import type { Direction, RiderPlan } from '@school-transport/types';
import { isEqual, omit } from 'es-toolkit';
import {
  busList,
  hasPlannedStop,
  inRouteOrder,
  rideOn,
  riderPlan,
  type ListEntry,
  type Schedule,
} from './ride-on';

interface TripKey {
  busId: string;
  date: string;
  direction: Direction;
}

/** The first and last moment at which the bus's list counts for a trip. */
export interface Span {
  from: number;
  to: number;
}

/** How old the list was from which a driver started a trip. */
export interface ListAge {
  tappedAt: number;
  /** When the phone's list went out of date, if it has. */
  outdatedAt?: number;
  scannedAt: number;
}

/** A Start's trip has everyone listed since then. No phone holds a list from before its scan. */
export function listedSince({ tappedAt, outdatedAt = Infinity, scannedAt }: ListAge): number {
  return Math.max(scannedAt - 1, Math.min(tappedAt, outdatedAt - 1));
}

/** A boarding cancels the day's Absent. */
export function afterRideIn(plan: RiderPlan | undefined): RiderPlan | undefined {
  if (plan?.reason !== 'absent') return plan;
  return Object.keys(plan).length > 1 ? omit(plan, ['reason']) : undefined;
}

/** The child's place on the list at the latest moment of the span that had them. */
function lastEntry(schedule: Schedule, trip: TripKey, { from, to }: Span): ListEntry | undefined {
  const beforeChanges = [...schedule.rides, ...schedule.plans]
    .flatMap(({ madeAt, endedAt }) => [madeAt, endedAt])
    .flatMap((at) => (at ? Date.parse(at) - 1 : []))
    .filter((at) => from <= at && at < to)
    .sort((a, b) => b - a);
  for (const at of [to, ...beforeChanges]) {
    const [entry] = busList([schedule], trip.busId, { ...trip, at });
    if (entry) return entry;
  }
  return undefined;
}

/** A visitor whose plan was ended stays on the trip, and their row says where they belong. */
function planAt(
  schedule: Schedule,
  trip: TripKey,
  at: number,
  had?: RiderPlan,
): RiderPlan | undefined {
  const ride = rideOn(schedule, { ...trip, at });
  const plan = riderPlan(ride, trip.busId);
  const wasPlanned = had?.fromBus !== undefined || had?.toBus !== undefined;
  const other = ride.stop?.busId === trip.busId ? null : ride.stop;
  return wasPlanned && other ? { ...plan, toBus: other.busNumber } : plan;
}

export interface RiderSources {
  schedules: readonly Schedule[];
  /** Those on the trip so far, without guests. */
  riders: readonly ListEntry[];
  rodeInIds: readonly string[];
}

/**
 * The riders to add to a trip, and those whose plan has changed. Nobody is taken off, and only a
 * plan changes a rider's stop.
 */
export function changedRiders(trip: TripKey, span: Span, sources: RiderSources): ListEntry[] {
  const riders = new Map(sources.riders.map((rider) => [rider.studentId, rider]));
  return sources.schedules.flatMap((schedule) => {
    const { studentId } = schedule;
    const rider = riders.get(studentId);
    const listed = lastEntry(schedule, trip, span);
    const known = rider ?? listed;
    if (!known) return [];
    const planned = planAt(schedule, trip, span.to, known.plan);
    const rodeIn = trip.direction === 'from_school' && sources.rodeInIds.includes(studentId);
    const plan = rodeIn ? afterRideIn(planned) : planned;
    const followsPlan = hasPlannedStop({ plan }) || hasPlannedStop(known);
    const { stopName, stopOrder } = (followsPlan && listed) || known;
    const isSame = rider?.stopName === stopName && isEqual(rider.plan, plan);
    return isSame
      ? []
      : inRouteOrder(
          { studentId, stopName, stopOrder, plan },
          sources.schedules,
          trip.busId,
          trip.direction,
        );
  });
}

/** A trip is open on the server until its End arrives. These were listed only after it had ended. */
export function newcomers(trip: TripKey, ran: Span, schedules: readonly Schedule[]): string[] {
  return schedules
    .filter((schedule) => !lastEntry(schedule, trip, { ...ran, from: ran.from - 1 }))
    .filter((schedule) => lastEntry(schedule, trip, { from: ran.to, to: Infinity }))
    .map(({ studentId }) => studentId);
}
