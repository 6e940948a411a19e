import type { Concern, ConcernKind, RosterEntry, Tally, Trip } from '@school-transport/types';
import { gapCounts } from './counts';
import { isForgotten } from './lifecycle';
import { LATE_REFUSALS } from './refusals';
import { DAY_MS, MINUTE_MS } from './time';

export const SILENT_AFTER_MS = 10 * MINUTE_MS;

/**
 * How long a trip is watched after its end, and after each late action. It is not "until
 * midnight", or an evening's concern would be gone before anyone was at a desk.
 */
export const WATCHED_FOR_MS = DAY_MS;

export interface TripFacts extends Trip, Tally {
  /** An action was refused because the trip had been ended or cancelled. */
  hasLateAction: boolean;
}

/** Why a transporter should look at this trip; nothing when all is well. */
export function concernsOf(trip: TripFacts, lastHeardAt: string | null, now: number): Concern[] {
  const ended = trip.state === 'completed';
  const heard = Math.max(Date.parse(trip.startedAt), lastHeardAt ? Date.parse(lastHeardAt) : 0);
  const checks: [ConcernKind, boolean][] = [
    ['child_not_dropped', ended && gapCounts(trip.direction, trip).stillOnBus > 0],
    ['no_bus_check', ended && trip.busCheckedAt === null],
    ['late_action', trip.hasLateAction],
    ['open_too_long', isForgotten(trip, now)],
    ['phone_silent', trip.state === 'in_progress' && now - heard >= SILENT_AFTER_MS],
  ];
  return checks
    .filter(([, holds]) => holds)
    .map(([kind]) => ({ kind, tripId: trip.id, direction: trip.direction, date: trip.date }));
}

/** The children whom a concern is about; none if it is about the whole bus. */
export function childrenConcerned(
  { kind, tripId }: Concern,
  children: readonly RosterEntry[],
): RosterEntry[] {
  const ofTrip = (event: { tripId: string }): boolean => event.tripId === tripId;
  if (kind === 'child_not_dropped')
    return children.filter(({ undropped }) => undropped.some(ofTrip));
  if (kind !== 'late_action') return [];
  return children.filter(({ refused }) =>
    refused.some((action) => ofTrip(action) && LATE_REFUSALS.includes(action.reason)),
  );
}
