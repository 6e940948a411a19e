import type { Concern, ConcernKind, Tally, Trip } from '@school-transport/types';
import { isForgotten } from './lifecycle';
import { MINUTE_MS } from './time';

export const SILENT_AFTER_MS = 10 * MINUTE_MS;

export interface TripFacts extends Trip, Tally {
  /** An action was refused because the trip had been ended or cancelled. */
  hasLateAction: boolean;
}

/** Why a transporter should look at this trip; nothing when all is well. */
export function concernsOf(trip: TripFacts, lastHeardAt: string | null, now: number): Concern[] {
  const ended = trip.state === 'completed';
  const heard = Math.max(Date.parse(trip.startedAt), lastHeardAt ? Date.parse(lastHeardAt) : 0);
  const checks: [ConcernKind, boolean][] = [
    ['child_not_dropped', ended && trip.direction === 'from_school' && trip.dropped < trip.boarded],
    ['no_bus_check', ended && trip.busCheckedAt === null],
    ['late_action', trip.hasLateAction],
    ['open_too_long', isForgotten(trip, now)],
    ['phone_silent', trip.state === 'in_progress' && now - heard >= SILENT_AFTER_MS],
  ];
  return checks
    .filter(([, holds]) => holds)
    .map(([kind]) => ({ kind, tripId: trip.id, direction: trip.direction, date: trip.date }));
}
